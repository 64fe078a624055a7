export { TripScreen } from './TripScreen';
