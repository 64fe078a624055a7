import { mapValues } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  MAX_TEXT_SCALE,
  textStyles,
  themedStyles,
  type ColorName,
  type TextStyleName,
} from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextStyleName;
  color?: ColorName;
}

/** These start large, and at twice their size one long word would not fit on a line. */
const MAX_SCALES: Partial<Record<TextStyleName, number>> = {
  hero: 1.4,
  title: 1.4,
  sheetTitle: 1.5,
  figure: 1.4,
  countdown: 1.6,
  countdownWords: 1.6,
  smallFigure: 1.6,
};

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...rest
}: AppTextProps): ReactElement {
  const inks = useInks();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALES[variant] ?? MAX_TEXT_SCALE}
      style={[textStyles[variant], inks[color], style]}
      {...rest}
    />
  );
}

const useInks = themedStyles(colors => mapValues(colors, color => ({ color })));
