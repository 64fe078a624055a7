import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { requiredContext } from '../../context/requiredContext';
import { radius, themedStyles, TOUCH_TARGET } from '../../theme';
import { boundsOf, toPosition, type Bounds, type Point } from '../../transit/geo';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { SNAP } from './useMapLayout';

export const [FocusContext, useSetFocus] = requiredContext<(area: Bounds) => void>('Focus');

/** For a control in the sheet: frames an area on the map, and moves the sheet off the map. */
export function useShowOnMap(): (area: Bounds) => void {
  const sheet = useBottomSheet();
  const setFocus = useSetFocus();
  return area => {
    setFocus(area);
    if (sheet.animatedIndex.get() > SNAP.halfway) {
      sheet.snapToIndex(SNAP.halfway);
    }
  };
}

export interface ShowOnMapProps extends PropsWithChildren {
  /** Such as "the walk to Mill". */
  subject: string;
  path: Point[];
}

/** A tap on the card inside shows a path on the map. */
export function ShowOnMap({ subject, path, children }: ShowOnMapProps): ReactElement {
  const styles = useStyles();
  const showOnMap = useShowOnMap();
  const show = (): void => showOnMap(boundsOf(path.map(toPosition)));

  // A screen reader would read a card that is a button in one breath, so only the corner is one.
  return (
    <Tappable accessible={false} focusable={false} role="none" onPress={show}>
      {children}
      <Tappable aria-label={`Show ${subject} on the map`} style={styles.corner} onPress={show}>
        <View style={styles.badge}>
          <Icon name="map-search-outline" size={15} color="secondary" />
        </View>
      </Tappable>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  corner: {
    position: 'absolute',
    top: 4 - TOUCH_TARGET / 2,
    right: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
