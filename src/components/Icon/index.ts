export { Icon, type IconName } from './Icon';
export * from './modeIcons';
