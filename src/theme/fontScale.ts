import { createContext } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;

/** The browser's text size setting, which react-native-web ignores. Phones scale text themselves, so there it is 1. */
export const BROWSER_FONT_SCALE =
  Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE
    : 1;

/** Capped, because a browser's date input cannot wrap or scroll. */
export const INPUT_FONT_SIZE = 16 * Math.min(BROWSER_FONT_SCALE, 1.4);

/** The default `maxFontSizeMultiplier` of the texts below a provider. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

export function useFontScale(): number {
  return useWindowDimensions().fontScale * BROWSER_FONT_SCALE;
}

/** The window's width divided by the text scale: 320 points at 200% text hold as much text as 160. */
export function useTextWidth(): number {
  return useWindowDimensions().width / useFontScale();
}
