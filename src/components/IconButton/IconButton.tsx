import type { ReactElement } from 'react';
import { radius, themedStyles } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Tappable, type TappableProps } from '../Tappable';

export interface IconButtonProps extends Pick<TappableProps, 'disabled' | 'repeats'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
}

export function IconButton({
  icon,
  label,
  isActive = false,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.button, isActive && styles.active]} {...rest}>
      <Icon name={icon} color={isActive ? 'accentText' : 'text'} />
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
