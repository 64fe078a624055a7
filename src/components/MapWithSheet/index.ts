export { MapWithSheet } from './MapWithSheet';
export { ShowOnMap, useShowOnMap } from './ShowOnMap';
