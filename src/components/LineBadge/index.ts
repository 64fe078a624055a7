export { LineBadge, MAX_SHORT_NAME } from './LineBadge';
export { LineBadges } from './LineBadges';
export { LinePicker } from './LinePicker';
export { LineLabel } from './LineLabel';
export { RideLines } from './RideLines';
