import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSignStyle } from '../../context/SignStyleContext';
import { lineColor } from '../../lib/lines';
import { radius, readableOn, WHITE } from '../../theme';
import { lineName } from '../../transit/timetable/lineName';
import type { Route } from '../../transit/timetable/types';
import { AppText } from '../AppText';

/** A line's name on its colour, in the shape that the city uses. Buses are plain boxes everywhere. */
export function LineBadge({ route }: { route: Route }): ReactElement {
  const cityShape = useSignStyle().badge;
  const shape = route.vehicle === 'bus' ? 'rounded' : cityShape;
  const borderColor = lineColor(route);
  const backgroundColor = shape === 'ring' ? WHITE : borderColor;
  const name = lineName(route);
  return (
    <View
      style={[
        styles.badge,
        styles[shape],
        name.length > 1 && styles.wide,
        { backgroundColor, borderColor },
      ]}>
      <AppText variant="badge" numberOfLines={1} style={{ color: readableOn(backgroundColor) }}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
  },
  wide: { paddingHorizontal: 4 },
  circle: { borderRadius: radius.pill },
  ring: { borderRadius: radius.pill },
  pill: { minWidth: 36, borderRadius: radius.pill },
  rounded: { borderRadius: 7 },
  square: { borderRadius: 2 },
});
