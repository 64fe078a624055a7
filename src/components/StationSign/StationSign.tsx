import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** Each stripe's top and height, on a sign that is stretched from 100 by 100. */
const STRIPES = {
  top: { transform: 'translate(0 0)', height: 13 },
  rule: { transform: 'translate(0 13)', height: 3 },
  bottom: { transform: 'translate(0 87)', height: 13 },
};

export function StationSign({ name, otherName, lineColor }: StationSignProps): ReactElement {
  const styles = useStyles();
  const { background, text, stripe, capitals } = useSignStyle();
  const paint = (color: string): string => (color === 'line' ? lineColor : color);
  const lettering = { color: readableOn(paint(background), text) };

  return (
    <View style={[styles.sign, stripe && styles[stripe.place]]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Rect width={100} height={100} fill={paint(background)} />
          {stripe && <Rect width={100} fill={paint(stripe.color)} {...STRIPES[stripe.place]} />}
        </Svg>
      </View>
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

const useStyles = themedStyles(colors => ({
  sign: {
    flex: 1,
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
  top: { paddingTop: 12 },
  rule: { paddingTop: 13 },
  bottom: { paddingBottom: 13 },
  capitals: { textTransform: 'uppercase' },
}));
