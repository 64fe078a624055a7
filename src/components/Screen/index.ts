export { LongTitleScreen } from './LongTitleScreen';
export { Screen } from './Screen';
export { ScreenFooter } from './ScreenFooter';
export { ScreenScroll } from './ScreenScroll';
export { useContentStyle } from './useContentStyle';
export { useListSpacing } from './useListSpacing';
