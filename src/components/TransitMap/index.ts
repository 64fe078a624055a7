export { StreetMapOffer } from './StreetMapOffer';
export { TransitMap } from './TransitMap';
