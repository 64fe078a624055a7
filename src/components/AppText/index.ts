export { MAX_TEXT_SCALE, AppText } from './AppText';
