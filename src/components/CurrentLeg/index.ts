export { CurrentLeg } from './CurrentLeg';
