import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from './textStyles';

/** `narrow` is a small phone. `cramped` is large text, where words need the whole width. */
type Room = 'wide' | 'narrow' | 'cramped';

const MIN_WIDE = 385;
const MIN_NARROW = 280;

export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}

/** How much fits across the screen at the rider's text size. */
export function useRoom(): Room {
  const room = useWindowDimensions().width / useTextScale();
  if (room >= MIN_WIDE) {
    return 'wide';
  }
  return room >= MIN_NARROW ? 'narrow' : 'cramped';
}
