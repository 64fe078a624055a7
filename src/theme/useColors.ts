import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

/** Set once at the top, so that a board's hundreds of texts do not each listen to the phone. */
export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return useContext(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** A style sheet that uses the theme's colours, as a hook that gives the light or the dark one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesFor: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(stylesFor(lightColors));
  const dark = StyleSheet.create(stylesFor(darkColors));
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
