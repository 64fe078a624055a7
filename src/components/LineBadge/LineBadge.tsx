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

export interface LineBadgeProps {
  route: Route;
  size?: keyof typeof SIZES;
  /** Leaves out a closing "Line" or "Branch", where many badges stand together. */
  isBrief?: boolean;
}

/** A name of more letters than this is a word, where a shorter one is a number or a code. */
export const MAX_SHORT_NAME = 5;

const SIZES = { regular: 26, small: 19 };

/** A line's name on its colour, in the shape that the city uses. Buses are plain boxes everywhere. */
export function LineBadge({
  route,
  size = 'regular',
  isBrief = false,
}: LineBadgeProps): ReactElement {
  const cityShape = useSignStyle().badge;
  const shape = route.vehicle === 'bus' ? 'rounded' : cityShape;
  const borderColor = visibleOn(useColors().card, lineColor(route));
  const backgroundColor = shape === 'ring' ? WHITE : badgeFill(lineColor(route));
  const name = isBrief ? lineName(route).replace(/ (line|branch)$/i, '') : lineName(route);
  // It grows with its text, so that a circle stays round.
  const side = SIZES[size] * useTextScale();
  return (
    <View
      style={[
        styles.badge,
        name.length > 1 && styles.wide,
        styles[shape],
        { minWidth: side, minHeight: side, backgroundColor, borderColor },
      ]}>
      <AppText
        variant={size === 'small' ? 'tag' : 'badge'}
        style={[styles.name, { color: readableOn(backgroundColor) }]}>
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
