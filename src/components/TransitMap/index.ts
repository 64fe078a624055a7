export { NAME_HEADROOM } from './placeNames';
export { StreetMapOffer } from './StreetMapOffer';
export { TransitMap } from './TransitMap';
