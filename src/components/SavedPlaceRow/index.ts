export { iconForLabel, SavedPlaceRow } from './SavedPlaceRow';
