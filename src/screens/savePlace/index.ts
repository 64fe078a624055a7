export { SavePlaceScreen } from './SavePlaceScreen';
