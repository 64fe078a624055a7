export { StopScreen } from './StopScreen';
