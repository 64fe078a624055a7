export { NearerCityNotice } from './NearerCityNotice';
