import { cpSync } from 'node:fs';

// expo-camera loads its web decoder from a CDN unless the app serves it. Expo rejects a symlinked public directory.
const decoderPath = require.resolve('zxing-wasm/reader/zxing_reader.wasm');

for (const publicDirectory of ['public', 'dev/public']) {
  cpSync(decoderPath, `${publicDirectory}/zxing_reader.wasm`);
}
