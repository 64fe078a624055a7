import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useColors, type ColorName } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'secondary' }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
