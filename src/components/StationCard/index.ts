export { NearestStation } from './NearestStation';
export { StationCard } from './StationCard';
