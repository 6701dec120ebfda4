import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DATABASE_ORIGINS, REQUEST_TIMEOUT_MS } from '../../config/productDatabases';
import type { ProductSource } from '../../types/productSource';
import { formatUserAgent } from '../../utils/formatUserAgent';
import { createHttpProductSource } from './createHttpProductSource';

export function createProductSource(): ProductSource {
  const config = Constants.expoConfig;
  const phoneHeaders = {
    'User-Agent': formatUserAgent(config?.version, config?.extra?.contact),
    // The HTTP disk cache would keep looked-up barcodes after the history is cleared.
    'Cache-Control': 'no-store',
  };
  return createHttpProductSource({
    origins: DATABASE_ORIGINS,
    timeoutMs: REQUEST_TIMEOUT_MS,
    // A page cannot set User-Agent, and Cache-Control would add a CORS preflight request.
    platformHeaders: Platform.OS === 'web' ? {} : phoneHeaders,
  });
}
