export { LineBadge } from './LineBadge';
export { LineBadges } from './LineBadges';
export { LineLabel } from './LineLabel';
