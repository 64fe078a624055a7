import { StyleSheet, type TextStyle } from 'react-native';

// Each weight is a family of its own, which is the one way that works on both platforms.
const REGULAR = 'BricolageGrotesque-Regular';
const SEMIBOLD = 'BricolageGrotesque-SemiBold';
const BOLD = 'BricolageGrotesque-Bold';
const MONO = 'JetBrainsMono-Medium';

/** Layouts hold up to twice the usual size, which is what WCAG asks for. */
export const MAX_TEXT_SCALE = 2;

const FIGURES: TextStyle = { fontFamily: BOLD, fontVariant: ['tabular-nums'] };

export const textStyles = StyleSheet.create({
  hero: { fontFamily: BOLD, fontSize: 32, lineHeight: 37, letterSpacing: -0.9 },
  title: { fontFamily: BOLD, fontSize: 26, lineHeight: 33, letterSpacing: -0.6 },
  sheetTitle: { fontFamily: BOLD, fontSize: 22, lineHeight: 29, letterSpacing: -0.5 },
  heading: { fontFamily: BOLD, fontSize: 17, lineHeight: 23, letterSpacing: -0.3 },
  row: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  destination: { fontFamily: SEMIBOLD, fontSize: 15.5, lineHeight: 20, letterSpacing: -0.3 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: REGULAR, fontSize: 13.5, lineHeight: 19 },
  note: { fontFamily: REGULAR, fontSize: 12, lineHeight: 15 },
  control: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  tag: { fontFamily: SEMIBOLD, fontSize: 11.5, lineHeight: 15 },
  badge: { fontFamily: BOLD, fontSize: 13.5, lineHeight: 18 },
  figure: { ...FIGURES, fontSize: 28, lineHeight: 31, letterSpacing: -0.8 },
  smallFigure: { ...FIGURES, fontSize: 20, lineHeight: 31, letterSpacing: -0.5 },
  countdown: { ...FIGURES, fontSize: 26, lineHeight: 28, letterSpacing: -0.8 },
  countdownWords: { ...FIGURES, fontSize: 21, lineHeight: 26, letterSpacing: -0.6 },
  laterCountdown: { ...FIGURES, fontSize: 16, lineHeight: 21, letterSpacing: -0.4 },
  smallFact: { fontFamily: MONO, fontSize: 11, lineHeight: 15, letterSpacing: -0.4 },
  fact: { fontFamily: MONO, fontSize: 12, lineHeight: 17 },
  groupLabel: {
    fontFamily: MONO,
    fontSize: 11.5,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

export type TextStyleName = keyof typeof textStyles;
