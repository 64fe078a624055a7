export { ModeSwitches } from './ModeSwitches';
