// The static import keeps the package in the main bundle; expo-camera alone would fetch it at the first frame.
import { prepareZXingModule, purgeZXingModule } from 'barcode-detector';

// The default location of the WebAssembly file is a CDN.
const overrides = { locateFile: (fileName: string) => `/${fileName}` };

/** Resolves when the camera can decode. After a rejection, the next call downloads the decoder again. */
export async function loadDecoder(): Promise<void> {
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library caches the rejection, and purging it also removes `overrides`.
    purgeZXingModule();
    prepareZXingModule({ overrides });
    throw error;
  }
}

// Downloads with the page, so that scanning survives a lost connection. The camera reports a failure when it starts.
loadDecoder().catch(() => undefined);
