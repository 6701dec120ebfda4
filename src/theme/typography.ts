import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Platform, type TextStyle } from 'react-native';

export const FONT_ASSETS = { Fredoka_600SemiBold };

const TITLE_FONT = 'Fredoka_600SemiBold';
const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const TEXT_VARIANTS = {
  display: { fontFamily: TITLE_FONT, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: TITLE_FONT, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: TITLE_FONT, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: TITLE_FONT, fontSize: 13, lineHeight: 17 },
  overline: { fontFamily: TITLE_FONT, fontSize: 13, lineHeight: 17, letterSpacing: 0.8 },
  micro: { fontFamily: TITLE_FONT, fontSize: 11, lineHeight: 14, letterSpacing: 0.2 },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
  code: { fontFamily: MONOSPACE_FONT, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: MONOSPACE_FONT, fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
