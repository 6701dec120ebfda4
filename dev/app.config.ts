import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const config: ExpoConfig = { name: 'Shelfpeek', slug: 'shelfpeek', version, userInterfaceStyle: 'automatic' };

export default config;
