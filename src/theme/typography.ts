import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { createContext } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import type { InterfaceLanguage } from '../types/language';

export type TextVariant =
  'display' | 'title' | 'heading' | 'label' | 'overline' | 'micro' | 'body' | 'caption' | 'code' | 'metadata';

type Typography = Record<TextVariant, TextStyle>;

export const FONT_ASSETS = { Fredoka_600SemiBold, Nunito_800ExtraBold };

const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

function createTypography(titleFont: keyof typeof FONT_ASSETS): Typography {
  return StyleSheet.create({
    display: { fontFamily: titleFont, fontSize: 28, lineHeight: 34 },
    title: { fontFamily: titleFont, fontSize: 20, lineHeight: 25 },
    heading: { fontFamily: titleFont, fontSize: 16, lineHeight: 21 },
    label: { fontFamily: titleFont, fontSize: 13, lineHeight: 17 },
    overline: { fontFamily: titleFont, fontSize: 13, lineHeight: 17, letterSpacing: 0.8 },
    micro: { fontFamily: titleFont, fontSize: 11, lineHeight: 14, letterSpacing: 0.2 },
    body: { fontSize: 15, lineHeight: 22 },
    caption: { fontSize: 13, lineHeight: 18 },
    code: { fontFamily: MONOSPACE_FONT, fontSize: 13, lineHeight: 18 },
    metadata: { fontFamily: MONOSPACE_FONT, fontSize: 11, lineHeight: 16 },
  });
}

export const TEXT_VARIANTS = createTypography('Fredoka_600SemiBold');
const EXTENDED_LATIN_TEXT_VARIANTS = createTypography('Nunito_800ExtraBold');

/** Fredoka lacks ą, ć, ę, ń, ś, ź, ż, ğ, ş and İ, which would fall back to a thin system font inside a word. */
export function getTypography(language: InterfaceLanguage): Typography {
  return language === 'pl' || language === 'tr' ? EXTENDED_LATIN_TEXT_VARIANTS : TEXT_VARIANTS;
}

export const TypographyContext = createContext(TEXT_VARIANTS);
