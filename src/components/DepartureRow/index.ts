export { DepartureRow } from './DepartureRow';
