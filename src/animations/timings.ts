import { Easing } from 'react-native-reanimated';

/** For the pill that slides to the chosen tab. */
export const SLIDE = { duration: 240, easing: Easing.bezier(0.16, 1, 0.3, 1) };
