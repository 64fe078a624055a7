export { PinsScreen } from './PinsScreen';
