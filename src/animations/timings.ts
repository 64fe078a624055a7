import { Easing } from 'react-native-reanimated';

/** For the pill that slides to the chosen tab. */
export const SLIDE = { duration: 240, easing: Easing.bezier(0.16, 1, 0.3, 1) };

/** For the map, as it coasts after a drag or flies to a leg. */
export const GLIDE = { duration: 380, easing: Easing.out(Easing.cubic) };
