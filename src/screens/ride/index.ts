export { RideScreen } from './RideScreen';
