import type { Mode, ModeFilter } from '../../transit/modes';
import type { IconName } from './Icon';

export const MODE_ICONS: Record<Mode | ModeFilter, IconName> = {
  all: 'view-grid-outline',
  subway: 'subway-variant',
  regionalRail: 'train',
  tram: 'tram',
  bus: 'bus',
  ferry: 'ferry',
  cableCar: 'gondola',
};
