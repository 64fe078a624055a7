import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { cameraOver, clearBox, middleOf, zoomed, type Frame } from '../../map/camera';
import { drawScene } from '../../map/drawScene';
import type { FramedScene } from '../../services/StreetMap';
import { themedStyles } from '../../theme';
import type { Place } from '../../transit/timetable/types';
import { MapButtons } from './MapButtons';
import { MapLegend } from './MapLegend';
import { MovingPicture } from './MovingPicture';
import { useCamera } from './useCamera';
import { useDrawing } from './useDrawing';
import { useMapGestures } from './useMapGestures';

export interface DrawnMapProps extends FramedScene {
  label: string;
  /** Named on the map. The first matter most. */
  landmarks?: Place[];
  frame: Frame;
  onReframe: () => void;
}

/** The app's own map, drawn from the package. It needs no network and tells nobody anything. */
export function DrawnMap({
  label,
  scene,
  landmarks,
  focus,
  frame,
  padding,
  onReframe,
}: DrawnMapProps): ReactElement {
  const styles = useStyles();
  const { x, y, grain } = cameraOver(focus ?? scene.bounds, frame, padding);
  const camera = useCamera({ x, y, grain }, frame);
  const { live, settled, glideTo } = camera;

  // Numbers, so that an equal scene leaves the rider's view alone. A new `focus` never does.
  useEffect(() => {
    if (!isEqual(live.get(), { x, y, grain })) {
      glideTo({ x, y, grain });
    }
  }, [x, y, grain, focus, live, glideTo]);

  const drawing = useDrawing(
    useMemo(
      () => drawScene(scene, landmarks ?? [], { camera: settled, frame, padding }),
      [scene, landmarks, settled, frame, padding],
    ),
  );
  const showsAll = isEqual(settled, cameraOver(scene.bounds, frame, padding));

  return (
    <>
      <GestureDetector gesture={useMapGestures(camera)}>
        <View
          accessible
          role="img"
          aria-label={label}
          style={[StyleSheet.absoluteFill, styles.land]}>
          <MovingPicture drawing={drawing} camera={live} />
        </View>
      </GestureDetector>
      <MapLegend camera={settled} />
      <MapButtons
        top={padding.top}
        onReframe={showsAll ? undefined : onReframe}
        onZoom={factor => glideTo(zoomed(live.get(), factor, middleOf(clearBox(frame, padding))))}
      />
    </>
  );
}

const useStyles = themedStyles(colors => ({ land: { backgroundColor: colors.mapLand } }));
