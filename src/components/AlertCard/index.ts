export { AlertCard } from './AlertCard';
export { OutdatedNotice } from './OutdatedNotice';
