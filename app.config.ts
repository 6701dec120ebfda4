// Expo transpiles only this file; tsx lets it import TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import englishLocale from './locales/en.json';
import { version } from './package.json';
import { APP_NAME } from './src/config/identity';
import { PALETTES } from './src/theme/palette';
import { INTERFACE_LANGUAGES } from './src/types/language';

const APPLICATION_ID = 'app.shelfpeek';
const contact = process.env.SHELFPEEK_CONTACT;

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'shelfpeek',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: contact ? { contact } : {},
  locales: Object.fromEntries(INTERFACE_LANGUAGES.map((language) => [language, `./locales/${language}.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PALETTES.dark.background,
    },
  },
  web: { favicon: './assets/favicon.png' },
  plugins: [
    // Mods run in reverse order, so the first plugin can remove what the others add.
    './plugins/withLocalOnlyData.ts',
    [
      'expo-camera',
      {
        cameraPermission: englishLocale.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-localization', { supportedLocales: INTERFACE_LANGUAGES }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PALETTES.dark.primary.fill }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: PALETTES.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: PALETTES.dark.background },
      },
    ],
  ],
};

export default config;
