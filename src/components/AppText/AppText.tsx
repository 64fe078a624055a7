import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { textStyles, useColors, type ColorName, type TextStyleName } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextStyleName;
  color?: ColorName;
}

/** Layouts hold up to twice the usual size, which is what WCAG asks for. */
export const MAX_TEXT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...rest
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[textStyles[variant], { color: colors[color] }, style]}
      {...rest}
    />
  );
}
