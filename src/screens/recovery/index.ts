export { DamageNotice } from './DamageNotice';
export { NeedsNewerApp } from './NeedsNewerApp';
