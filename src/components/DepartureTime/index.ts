export { DepartureTime } from './DepartureTime';
export { SourceTag } from './SourceTag';
