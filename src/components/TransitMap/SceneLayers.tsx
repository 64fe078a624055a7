import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { SceneDrawing } from '../../map/drawScene';
import { MAP_DASHED_PATH_WIDTH, MAP_PATH_WIDTH, MAP_RING_WIDTH } from '../../services/StreetMap';
import { useColors } from '../../theme';

/** A rim in the colour of cards lifts a ride off the streets. */
const RIM_WIDTH = 1.5;
const DOTS = [0.1, 7];

export function SceneLayers({ paths, markers }: SceneDrawing): ReactElement {
  const colors = useColors();
  const rides = paths.filter(path => !path.isDashed).map(path => path.outline);
  return (
    <>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={rides.join('')}
          stroke={colors.card}
          strokeWidth={MAP_PATH_WIDTH + 2 * RIM_WIDTH}
        />
        {paths.map(({ outline, color, isDashed }, index) => (
          <Path
            key={index}
            testID="map-path"
            d={outline}
            stroke={color}
            strokeWidth={isDashed ? MAP_DASHED_PATH_WIDTH : MAP_PATH_WIDTH}
            strokeDasharray={isDashed ? DOTS : undefined}
          />
        ))}
      </G>
      {markers.map(({ x, y, radius, fill, ring }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={radius}
          fill={fill}
          stroke={ring}
          strokeWidth={MAP_RING_WIDTH}
        />
      ))}
    </>
  );
}
