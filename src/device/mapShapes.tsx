import { useMemo, type ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker, Polyline } from 'react-native-maps';
import {
  MAP_DASHED_PATH_WIDTH,
  MAP_PATH_WIDTH,
  MAP_RING_WIDTH,
  type MapMarker,
  type MapPath,
} from '../services/StreetMap';

const DASH_POINTS = 5;
const CENTRE = { x: 0.5, y: 0.5 };

interface PathLineProps {
  path: MapPath;
  metresPerPoint: number;
}

export function PathLine({ path, metresPerPoint }: PathLineProps): ReactElement {
  const coordinates = useMemo(
    () => path.points.map(([latitude, longitude]) => ({ latitude, longitude })),
    [path.points],
  );
  // Google measures dashes in metres on the ground on iOS, and in pixels on Android.
  const dash = DASH_POINTS * (Platform.OS === 'ios' ? metresPerPoint : PixelRatio.get());

  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={path.color}
      strokeWidth={path.isDashed ? MAP_DASHED_PATH_WIDTH : MAP_PATH_WIDTH}
      lineDashPattern={path.isDashed ? [dash, dash] : undefined}
      lineCap="round"
      lineJoin="round"
    />
  );
}

export function MarkerDisc({ marker }: { marker: MapMarker }): ReactElement {
  const { position, radius, fill, ring } = marker;
  const disc = {
    width: 2 * radius + MAP_RING_WIDTH,
    height: 2 * radius + MAP_RING_WIDTH,
    borderRadius: radius + MAP_RING_WIDTH,
    borderWidth: MAP_RING_WIDTH,
    borderColor: ring,
    backgroundColor: fill,
  };

  // iOS would redraw a tracked marker on every frame, so there a new look makes a new marker.
  return (
    <Marker
      key={`${radius} ${fill} ${ring}`}
      tracksViewChanges={Platform.OS === 'android'}
      coordinate={{ latitude: position.lat, longitude: position.lon }}
      anchor={CENTRE}>
      <View style={disc} />
    </Marker>
  );
}
