export { MapWithSheet } from './MapWithSheet';
