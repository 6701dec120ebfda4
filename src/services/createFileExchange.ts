import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import type { FileExchange } from '../types/fileExchange';

/** `shareAsync` can resolve before the receiving app has read the file, so the file outlives the call. */
const EXPORT_LIFETIME_MS = 60 * 60_000;
const LAUNCH_CLEANUP_DELAY_MS = 5000;

/** Android file providers report JSON under any of these types. */
const JSON_MIME_TYPES = ['application/json', 'application/octet-stream', 'text/*'];

function removeIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export function createFileExchange(): FileExchange {
  /** Holds one subdirectory per export, named after its creation time. */
  const exportDirectory = new Directory(Paths.cache, 'exports');
  /** expo-document-picker copies the selected file here. */
  const pickerDirectory = new Directory(Paths.cache, 'DocumentPicker');

  function removeExpiredExports(): void {
    try {
      const entries = exportDirectory.exists ? exportDirectory.list() : [];
      entries.filter(({ name }) => Math.abs(Date.now() - Number(name)) >= EXPORT_LIFETIME_MS).forEach(removeIfPresent);
    } catch {
      // The next change of the app state tries again.
    }
  }

  setTimeout(removeExpiredExports, LAUNCH_CLEANUP_DELAY_MS);
  AppState.addEventListener('change', removeExpiredExports);

  return {
    shareFile: async ({ name, mimeType, parts }) => {
      const file = new File(exportDirectory, String(Date.now()), name);
      try {
        file.create({ intermediates: true });
        for (const part of parts) file.write(part, { append: true });
        await shareAsync(file.uri, { mimeType });
      } catch (error) {
        removeIfPresent(file.parentDirectory);
        throw error;
      }
      setTimeout(removeExpiredExports, EXPORT_LIFETIME_MS);
    },
    selectJsonFile: async (maxByteCount) => {
      try {
        const [asset] = (await getDocumentAsync({ type: JSON_MIME_TYPES })).assets ?? [];
        if (!asset) return { kind: 'cancelled' };
        const file = new File(asset.uri);
        return file.size > maxByteCount ? { kind: 'oversized' } : { kind: 'selected', text: await file.text() };
      } finally {
        removeIfPresent(pickerDirectory);
      }
    },
    removeTemporaryFiles: async () => [exportDirectory, pickerDirectory].forEach(removeIfPresent),
  };
}
