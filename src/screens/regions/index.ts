export { RegionList } from './RegionList';
export { RegionsScreen } from './RegionsScreen';
