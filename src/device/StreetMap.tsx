import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera, type Region } from 'react-native-maps';
import type { StreetMapProps } from '../services/StreetMap';
import { METRES_PER_DEGREE, type Bounds } from '../transit/geo';
import { hasMapsKey } from './config';
import { MarkerDisc, PathLine } from './mapShapes';

/** The view of a few blocks that the map holds until the scene has been fitted. */
const FIRST_ZOOM = 14;
const FIRST_METRES_PER_POINT = 7;

function cameraOver({ south, west, north, east }: Bounds): Camera {
  const center = { latitude: (south + north) / 2, longitude: (west + east) / 2 };
  return { center, zoom: FIRST_ZOOM, heading: 0, pitch: 0 };
}

function FittedMap({ scene, focus, padding, isDark, onReady }: StreetMapProps): ReactElement {
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [metresPerPoint, setMetresPerPoint] = useState(FIRST_METRES_PER_POINT);

  // Numbers, not objects, so that a render with an equal scene leaves the rider's panning alone.
  const { south, west, north, east } = focus ?? scene.bounds;
  const clearWidth = width - padding.left - padding.right;
  const clearHeight = height - padding.top - padding.bottom;

  useEffect(() => {
    // Android throws when asked to fit an area into no room.
    if (isReady && clearWidth > 0 && clearHeight > 0) {
      const corners = [
        { latitude: south, longitude: west },
        { latitude: north, longitude: east },
      ];
      map.current?.fitToCoordinates(corners, { animated: focus !== null });
    }
  }, [isReady, clearWidth, clearHeight, south, west, north, east, focus]);

  function measureScale({ latitudeDelta }: Region): void {
    if (latitudeDelta > 0 && clearHeight > 0) {
      setMetresPerPoint((latitudeDelta * METRES_PER_DEGREE) / clearHeight);
    }
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      initialCamera={cameraOver(scene.bounds)}
      // This also keeps Google's logo clear of whatever covers the map's edges.
      mapPadding={padding}
      // The toolbar offers to send a tapped stop to the Google Maps app.
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onLayout={event => setFrame(event.nativeEvent.layout)}
      onRegionChangeComplete={measureScale}
      onMapReady={() => {
        setIsReady(true);
        onReady();
      }}>
      {scene.paths.map((path, index) => (
        // Neither platform can take the dashes off a line that has had them.
        <PathLine
          key={`${index} ${path.isDashed ? 'dashed' : 'solid'}`}
          path={path}
          metresPerPoint={metresPerPoint}
        />
      ))}
      {scene.markers.map((marker, index) => (
        <MarkerDisc key={index} marker={marker} />
      ))}
    </MapView>
  );
}

/** Android reads the colour scheme only when a map is created. */
function GoogleMap(props: StreetMapProps): ReactElement {
  return <FittedMap key={props.isDark ? 'dark' : 'light'} {...props} />;
}

export const StreetMap = hasMapsKey ? GoogleMap : null;
