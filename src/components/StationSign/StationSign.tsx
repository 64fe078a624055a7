import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useSignStyle } from '../../context/SignStyleContext';
import { readableOn, themedStyles } from '../../theme';
import { AppText } from '../AppText';

export interface StationSignProps {
  name: string;
  otherName?: string;
  /** For cities that paint part of the sign in the colour of the station's line. */
  lineColor: string;
}

export function StationSign({ name, otherName, lineColor }: StationSignProps): ReactElement {
  const styles = useStyles();
  const { background, text, stripe, capitals } = useSignStyle();
  const paint = (color: string): string => (color === 'line' ? lineColor : color);
  const lettering = { color: readableOn(paint(background), text) };

  return (
    <View style={[styles.sign, stripe && styles[stripe.place]]}>
      <Panel color={paint(background)} style={StyleSheet.absoluteFill} />
      {stripe && (
        <Panel color={paint(stripe.color)} style={[styles.stripe, stripes[stripe.place]]} />
      )}
      <AppText variant="heading" style={[lettering, capitals && styles.capitals]}>
        {name}
      </AppText>
      {otherName ? (
        <AppText variant="control" style={lettering}>
          {otherName}
        </AppText>
      ) : null}
    </View>
  );
}

function Panel({ color, style }: { color: string; style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Rect width={1} height={1} fill={color} />
      </Svg>
    </View>
  );
}

// Stripes have a fixed height, so that they do not grow into a name that takes several lines.
const stripes = StyleSheet.create({
  top: { top: 0, height: 6 },
  rule: { top: 6, height: 1.5 },
  bottom: { bottom: 0, height: 6 },
});

const useStyles = themedStyles(colors => ({
  sign: {
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', left: 0, right: 0 },
  top: { paddingTop: 12 },
  rule: { paddingTop: 13 },
  bottom: { paddingBottom: 13 },
  capitals: { textTransform: 'uppercase' },
}));
