export { StationSign } from './StationSign';
