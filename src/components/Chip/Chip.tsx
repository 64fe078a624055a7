import type { ReactElement } from 'react';
import { radius, themedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable, type TappableProps } from '../Tappable';

export interface ChipProps extends Pick<TappableProps, 'style'> {
  label: string;
  icon?: IconName;
  /** `radio` is one of a group; `switch` turns on and off by itself. */
  role: 'radio' | 'switch';
  isOn: boolean;
  onPress: () => void;
}

/** A chip keeps its size when chosen, so the chips beside it never move. */
export function Chip({ label, icon, role, isOn, onPress, style }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isOn ? 'accentText' : 'secondary';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.chip, role === 'switch' && styles.withMark, isOn && styles.on, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="control" color={color}>
        {label}
      </AppText>
      {role === 'switch' && (
        <Icon name={isOn ? 'check-circle' : 'circle-outline'} size={14} color={color} />
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexGrow: 1,
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  withMark: { paddingRight: 6 },
  on: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
