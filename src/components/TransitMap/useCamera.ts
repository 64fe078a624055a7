import { useCallback, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GLIDE } from '../../animations/timings';
import { isOutgrown, type Camera, type Frame } from '../../map/camera';

export interface MovingCamera {
  /** Follows the fingers, on the UI thread. */
  live: SharedValue<Camera>;
  /** Where to draw for. It catches up when the map comes to rest, or has outrun its picture. */
  settled: Camera;
  settle: () => void;
  glideTo: (target: Camera) => void;
}

export function useCamera(first: Camera, frame: Frame): MovingCamera {
  const live = useSharedValue(first);
  const reported = useSharedValue(first);
  const [settled, setSettled] = useState(first);

  const settle = useCallback(() => {
    'worklet';
    reported.set(live.get());
    scheduleOnRN(setSettled, live.get());
  }, [live, reported]);

  const glideTo = useCallback(
    (target: Camera) => {
      'worklet';
      live.set(
        withTiming(target, GLIDE, hasArrived => {
          if (hasArrived) {
            settle();
          }
        }),
      );
    },
    [live, settle],
  );

  useAnimatedReaction(
    () => live.get(),
    camera => {
      if (isOutgrown(reported.get(), camera, frame)) {
        settle();
      }
    },
  );

  return { live, settled, settle, glideTo };
}
