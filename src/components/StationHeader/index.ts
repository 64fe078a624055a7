export { StationHeader, spokenStation, WalkTime } from './StationHeader';
