import type { ReactElement } from 'react';
import { radius, themedStyles } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Tappable, type TappableProps } from '../Tappable';

export interface IconButtonProps extends Pick<TappableProps, 'disabled' | 'repeats'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
  /** Without its disc, for the end of a row. */
  isBare?: boolean;
}

export function IconButton({
  icon,
  label,
  isActive = false,
  isBare = false,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const disc = [styles.disc, isActive && styles.active];
  const idleColor = isBare ? 'caption' : 'text';
  return (
    <Tappable aria-label={label} style={[styles.button, !isBare && disc]} {...rest}>
      <Icon name={icon} color={isActive ? 'accentText' : idleColor} />
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
