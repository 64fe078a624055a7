import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSignStyle } from '../../context/SignStyleContext';
import {
  lineColor,
  badgeFill,
  radius,
  readableOn,
  useColors,
  useTextScale,
  visibleOn,
  WHITE,
} from '../../theme';
import { lineName } from '../../transit/timetable/lineName';
import type { Route } from '../../transit/timetable/types';
import { AppText } from '../AppText';

const SIZE = 26;

/** A line's name on its colour, in the shape that the city uses. Buses are plain boxes everywhere. */
export function LineBadge({ route }: { route: Route }): ReactElement {
  const cityShape = useSignStyle().badge;
  const shape = route.vehicle === 'bus' ? 'rounded' : cityShape;
  const borderColor = visibleOn(useColors().card, lineColor(route));
  const backgroundColor = shape === 'ring' ? WHITE : badgeFill(lineColor(route));
  const name = lineName(route);
  // It grows with its text, so that a circle stays round.
  const size = SIZE * useTextScale();
  return (
    <View
      style={[
        styles.badge,
        name.length > 1 && styles.wide,
        styles[shape],
        { minWidth: size, minHeight: size, backgroundColor, borderColor },
      ]}>
      <AppText variant="badge" style={[styles.name, { color: readableOn(backgroundColor) }]}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 1,
    borderWidth: 1,
  },
  name: { flexShrink: 1, textAlign: 'center' },
  wide: { paddingHorizontal: 6 },
  circle: { borderRadius: radius.sheet },
  ring: { borderWidth: 3, borderRadius: radius.sheet },
  pill: { paddingHorizontal: 10, borderRadius: radius.sheet },
  rounded: { borderRadius: 7 },
  square: { borderRadius: 2 },
});
