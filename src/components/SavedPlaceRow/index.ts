export { iconForNickname, SavedPlaceRow } from './SavedPlaceRow';
