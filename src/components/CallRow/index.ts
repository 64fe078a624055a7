export { CallRow, type CallRowProps } from './CallRow';
