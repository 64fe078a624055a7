export { Icon, type IconName } from './Icon';
export { MODE_ICONS } from './modeIcons';
