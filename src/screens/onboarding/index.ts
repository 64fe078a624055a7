export { FirstRun } from './FirstRun';
export { UnreadablePackage } from './UnreadablePackage';
