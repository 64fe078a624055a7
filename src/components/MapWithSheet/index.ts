export { MapWithSheet } from './MapWithSheet';
export { ShowOnMap } from './ShowOnMap';
