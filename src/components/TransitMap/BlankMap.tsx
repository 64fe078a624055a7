import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path, Polyline, Text } from 'react-native-svg';
import { useUnits } from '../../context/UnitsContext';
import {
  MAP_DASHED_PATH_WIDTH,
  MAP_PATH_WIDTH,
  MAP_RING_WIDTH,
  type MapPadding,
  type MapScene,
} from '../../services/StreetMap';
import { textStyles, useColors } from '../../theme';
import { toPosition } from '../../transit/geo';
import type { Place } from '../../transit/timetable/types';
import { distanceText } from '../../wording/distances';
import { MapName } from './MapName';
import { NAME_HEADROOM, placeNames } from './placeNames';
import { fitInto, withoutHiddenBends, type Frame } from './projection';

export interface BlankMapProps {
  scene: MapScene;
  /** Named on the blank base, which has nothing else to go by. The first matter most. */
  landmarks?: Place[];
  frame: Frame;
  padding: MapPadding;
}

const SCALE_METRES = [100_000, 50_000, 20_000, 10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20];
const MAX_SCALE_WIDTH = 80;

// How far a name may reach into the padding.
const ROOM_AT_SIDES = 18;
const ROOM_OVER_SCALE = 12;

/** The paths and stops with nothing under them. It needs no network and tells nobody anything. */
export const BlankMap = memo(function Drawing({
  scene,
  landmarks = [],
  frame,
  padding,
}: BlankMapProps): ReactElement {
  const colors = useColors();
  const { place, pointsPerMetre } = fitInto(frame, padding, scene.bounds);
  const units = useUnits();
  const scaleMetres = SCALE_METRES.find(metres => metres * pointsPerMetre <= MAX_SCALE_WIDTH) ?? 10;
  const scaleWidth = scaleMetres * pointsPerMetre;
  const paths = scene.paths.map(path => ({
    ...path,
    spots: withoutHiddenBends(
      path.points.map(point => place(toPosition(point))),
      frame,
    ),
  }));
  const names = placeNames(
    landmarks.map(landmark => ({ name: landmark.name, ...place(landmark) })),
    paths.map(path => path.spots),
    {
      x: padding.left - ROOM_AT_SIDES,
      y: padding.top - NAME_HEADROOM,
      width: frame.width - padding.left - padding.right + 2 * ROOM_AT_SIDES,
      height: frame.height - padding.top - padding.bottom + NAME_HEADROOM + ROOM_OVER_SCALE,
    },
  );

  return (
    <>
      <Svg {...frame}>
        {paths.map(({ spots, color, isDashed }, index) => (
          <Polyline
            key={index}
            testID="map-path"
            points={spots.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={isDashed ? MAP_DASHED_PATH_WIDTH : MAP_PATH_WIDTH}
            strokeDasharray={isDashed ? '2 6' : undefined}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {scene.markers.map(({ position, radius, fill, ring }, index) => {
          const { x, y } = place(position);
          return (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={radius}
              fill={fill}
              stroke={ring}
              strokeWidth={MAP_RING_WIDTH}
            />
          );
        })}
        <G transform={`translate(18 ${frame.height - padding.bottom + 22})`}>
          <Path d={`M0 -4V0H${scaleWidth}V-4`} fill="none" stroke={colors.faint} />
          <Text
            transform={`translate(${scaleWidth + 6} 1)`}
            fill={colors.secondary}
            fontFamily={textStyles.fact.fontFamily}
            fontSize={10}>
            {distanceText(scaleMetres, units)}
          </Text>
        </G>
      </Svg>
      {names.map((name, index) => (
        <MapName key={index} {...name} />
      ))}
    </>
  );
});
