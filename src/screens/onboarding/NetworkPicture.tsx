import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { MODE_COLORS, radius, themedStyles, useColors } from '../../theme';

const LINES = [
  { color: MODE_COLORS.subway, path: 'M-10 70H90L150 130H250L290 170H370' },
  { color: MODE_COLORS.tram, path: 'M215 -40V175L175 215V300' },
  { color: MODE_COLORS.regionalRail, path: 'M-10 215H40L90 165V70L130 30H370' },
];

const STATIONS = [
  [38, 70],
  [90, 70],
  [215, 30],
  [300, 30],
  [215, 130],
  [322, 170],
  [175, 235],
  [90, 150],
] as const;

export function NetworkPicture(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[useStyles().panel, { height: useWindowDimensions().height * 0.32 }]}>
      <Svg width="100%" height="100%" viewBox="0 0 354 270" preserveAspectRatio="xMidYMid slice">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {LINES.map(({ color, path }) => (
            <Path key={color} d={path} stroke={color} strokeWidth={9} />
          ))}
          <Path d="M145 180L90 150" stroke={colors.accent} strokeWidth={4} strokeDasharray="1 9" />
        </G>
        {STATIONS.map(([x, y]) => (
          <Circle
            key={`${x} ${y}`}
            cx={x}
            cy={y}
            r={9}
            fill={colors.card}
            stroke={colors.text}
            strokeWidth={4}
          />
        ))}
        <Circle cx={145} cy={180} r={26} fill={colors.accent} opacity={0.2} />
        <Circle
          cx={145}
          cy={180}
          r={11}
          fill={colors.accent}
          stroke={colors.card}
          strokeWidth={4}
        />
      </Svg>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  panel: {
    marginVertical: 12,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
}));
