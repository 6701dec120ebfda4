import { StyleSheet } from 'react-native';
import type { ColorSchemeName, Palette } from './palette';
import { usePalette } from './PaletteContext';

/** Returns a hook that yields the style sheet for the current palette. `buildStyles` runs once per colour scheme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByScheme = new Map<ColorSchemeName, Styles>();

  function getStyles(palette: Palette): Styles {
    const styles = stylesByScheme.get(palette.scheme) ?? StyleSheet.create(buildStyles(palette));
    stylesByScheme.set(palette.scheme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(usePalette());
  };
}
