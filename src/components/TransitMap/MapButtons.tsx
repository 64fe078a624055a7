import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Tappable } from '../Tappable';

export interface MapButtonsProps {
  /** They stand in a column below this, or side by side where that is too short. */
  top: number;
  /** Absent while the whole scene is in view. */
  onReframe?: () => void;
  /** Absent on Google's map, which has its own ways to zoom. */
  onZoom?: (factor: number) => void;
}

const ZOOMS = [
  { label: 'Zoom in', icon: 'plus', factor: 2 },
  { label: 'Zoom out', icon: 'minus', factor: 0.5 },
] as const;

/** For a rider with one hand free. */
export function MapButtons({ top, onReframe, onZoom }: MapButtonsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.buttons, { top }]}>
      {onZoom && (
        <View style={styles.pill}>
          {ZOOMS.map(({ label, icon, factor }) => (
            <Tappable
              key={label}
              repeats
              aria-label={label}
              style={styles.zoom}
              onPress={() => onZoom(factor)}>
              <Icon name={icon} color="text" />
            </Tappable>
          ))}
        </View>
      )}
      {onReframe && (
        <IconButton icon="fit-to-screen-outline" label="Reset the map" onPress={onReframe} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  buttons: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: radius.sheet + 24,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    gap: 8,
    pointerEvents: 'box-none',
  },
  pill: {
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.divider}, 0 2px 6px ${colors.shadow}`,
  },
  zoom: { alignItems: 'center', justifyContent: 'center' },
}));
