import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { dragged, zoomed } from '../../map/camera';
import type { MovingCamera } from './useCamera';

/** A flung map coasts as far as the finger would have gone in this time. */
const COAST_SECONDS = 0.12;

/** The left edge is for swiping back. */
const BACK_SWIPE = { left: -20 };

/** Drag, pinch and double tap. They move only the camera, so a busy JavaScript thread cannot stall them. */
export function useMapGestures({ live, settle, glideTo }: MovingCamera): ComposedGesture {
  return useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId('map-drag')
      .hitSlop(BACK_SWIPE)
      // Android would otherwise follow the last finger down, and not the middle of a pinch.
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        'worklet';
        live.set(dragged(live.get(), changeX, changeY));
      })
      .onEnd(({ velocityX, velocityY }) => {
        'worklet';
        glideTo(dragged(live.get(), velocityX * COAST_SECONDS, velocityY * COAST_SECONDS));
      });

    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onChange(({ scaleChange, focalX, focalY }) => {
        'worklet';
        live.set(zoomed(live.get(), scaleChange, { x: focalX, y: focalY }));
      })
      .onEnd(settle);

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      // Or two quick drags would count.
      .maxDistance(30)
      .onStart(({ x, y }) => {
        'worklet';
        glideTo(zoomed(live.get(), 2, { x, y }));
      });

    return Gesture.Simultaneous(drag, pinch, doubleTap);
  }, [live, settle, glideTo]);
}
