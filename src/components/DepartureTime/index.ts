export { ClockTime } from './ClockTime';
export { Countdown } from './Countdown';
export { SourceTag } from './SourceTag';
