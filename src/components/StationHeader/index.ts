export { StationHeader, spokenStation } from './StationHeader';
