import type { ReactElement } from 'react';
import { G, Text } from 'react-native-svg';
import type { Label } from '../../map/Labeller';
import { LABEL_STYLES } from '../../map/layerStyles';
import { textStyles, useColors } from '../../theme';

export function BaseLabel({ text, kind, x, y, angle }: Label): ReactElement {
  const colors = useColors();
  const { color, halo, fontSize } = LABEL_STYLES[kind];
  const { fontFamily } = textStyles.tag;
  const lettering = { fontFamily, fontSize, textAnchor: 'middle', dy: fontSize * 0.34 } as const;
  const degrees = (angle * 180) / Math.PI;
  return (
    <G transform={`translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${degrees.toFixed(1)})`}>
      {/* The library has no `paint-order`, so the halo is a copy underneath. */}
      <Text
        {...lettering}
        fill="none"
        stroke={colors[halo]}
        strokeWidth={2.5}
        strokeLinejoin="round">
        {text}
      </Text>
      <Text {...lettering} testID="map-label" fill={colors[color]}>
        {text}
      </Text>
    </G>
  );
}
