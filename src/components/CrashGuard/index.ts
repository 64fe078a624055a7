export { CrashGuard } from './CrashGuard';
