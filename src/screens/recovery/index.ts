export { DamageNotice } from './DamageNotice';
export { NeedsNewerApp } from './NeedsNewerApp';
export { UnreadablePackage } from './UnreadablePackage';
