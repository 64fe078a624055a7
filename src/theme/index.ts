export { TONES, type ColorName, type Colors, type Tone } from './colors';
export { BLACK, readableOn, WHITE } from './contrast';
export { radius, space, TAB_BAR_CLEARANCE, TOUCH_TARGET } from './metrics';
export { textStyles, type TextStyleName } from './textStyles';
export { themedStyles, useColors, useIsDark } from './useColors';
