export { TONES, type ColorName, type Colors, type Tone } from './colors';
export { badgeFill, readableOn, visibleOn, WHITE } from './contrast';
export { lineColor, MODE_COLORS } from './lineColors';
export { radius, space, tabBar, TOUCH_TARGET } from './metrics';
export { MAX_TEXT_SCALE, textStyles, type TextStyleName } from './textStyles';
export { IsDarkContext, themedStyles, useColors, useIsDark } from './useColors';
export { useRoom, useTextScale } from './useRoom';
