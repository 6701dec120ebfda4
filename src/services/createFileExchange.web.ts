import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange } from '../types/fileExchange';

export function createFileExchange(): FileExchange {
  // A browser may read the object URL after `click` returns, so it is revoked only by the next call.
  let downloadUrl = '';

  return {
    shareFile: async ({ name, mimeType, parts }) => {
      URL.revokeObjectURL(downloadUrl);
      downloadUrl = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      Object.assign(document.createElement('a'), { href: downloadUrl, download: name }).click();
    },
    selectJsonFile: async (maxByteCount) => {
      const [asset] =
        (await getDocumentAsync({ type: ['application/json', 'text/plain'], base64: false })).assets ?? [];
      if (!asset?.file) return { kind: 'cancelled' };
      URL.revokeObjectURL(asset.uri);
      const { file } = asset;
      return file.size > maxByteCount ? { kind: 'oversized' } : { kind: 'selected', text: await file.text() };
    },
    removeTemporaryFiles: async () => URL.revokeObjectURL(downloadUrl),
  };
}
