import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DATABASE_ORIGINS, REQUEST_TIMEOUT_MS } from '../../config/productDatabases';
import type { ProductSource } from '../../types/productSource';
import { formatUserAgent } from '../../utils/formatUserAgent';
import { createHttpProductSource } from './createHttpProductSource';

export function createProductSource(): ProductSource {
  const config = Constants.expoConfig;
  return createHttpProductSource({
    origins: DATABASE_ORIGINS,
    timeoutMs: REQUEST_TIMEOUT_MS,
    // Browsers do not let a page set this header.
    userAgent: Platform.OS === 'web' ? undefined : formatUserAgent(config?.version, config?.extra?.contact),
  });
}
