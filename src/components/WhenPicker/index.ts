export { WhenPicker } from './WhenPicker';
