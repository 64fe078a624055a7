export { GroupLabel } from './GroupLabel';
