import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '../theme/palette';
import { useAppSelector } from './useAppStore';

/** Resolves the theme setting to a palette, and applies it to native pickers and dialogs. */
export function useSelectedPalette(): Palette {
  const theme = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
    else Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [scheme, theme]);

  return PALETTES[scheme];
}
