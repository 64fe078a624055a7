import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { MIDDLE_GRAIN, OVERSCAN, transformBetween, type Camera } from '../../map/camera';
import { MapPicture } from './MapPicture';
import type { Drawing } from './useDrawing';

export interface MovingPictureProps {
  drawing: Drawing;
  camera: SharedValue<Camera>;
}

/**
 * Moves a picture in two steps, by way of a camera that never changes. React owns the inner step and
 * swaps it together with the picture, and the UI thread owns the outer, so a new picture never jumps.
 */
export function MovingPicture({ drawing, camera }: MovingPictureProps): ReactElement {
  const drawn = drawing.scene.view.camera;
  // From the middle zoom, neither step shrinks to the 1/316 at which Android ignores a transform.
  const [fixed] = useState({ ...drawn, grain: MIDDLE_GRAIN });
  const moved = useAnimatedStyle(() => ({ transform: transformBetween(fixed, camera.get()) }));
  return (
    <View style={styles.window}>
      <Animated.View style={[styles.step, moved]}>
        <View style={[styles.step, { transform: transformBetween(drawn, fixed) }]}>
          <MapPicture {...drawing} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // It goes on under the sheet, which uncovers the map as it is pulled down.
  window: { flex: 1, marginBottom: -OVERSCAN, overflow: 'hidden', pointerEvents: 'none' },
  step: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transformOrigin: 'left top',
  },
});
