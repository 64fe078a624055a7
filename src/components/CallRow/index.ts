export { CallRow } from './CallRow';
