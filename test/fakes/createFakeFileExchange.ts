import type { FileExchange } from '../../src/types/fileExchange';

export function createFakeFileExchange() {
  const state = {
    /** Every shared file that has not been removed, oldest first. */
    temporaryFiles: [] as { name: string; mimeType: string; text: string }[],
    /** The content of the file that the user chooses. `undefined` cancels the picker. */
    selectedText: undefined as string | undefined,
  };
  const fileExchange: FileExchange = {
    async shareFile({ name, mimeType, parts }) {
      state.temporaryFiles.push({ name, mimeType, text: parts.join('') });
    },
    async selectJsonFile(maxByteCount) {
      const text = state.selectedText;
      if (text === undefined) return { kind: 'cancelled' };
      return Buffer.byteLength(text) > maxByteCount ? { kind: 'oversized' } : { kind: 'selected', text };
    },
    async removeTemporaryFiles() {
      state.temporaryFiles = [];
    },
  };
  return Object.assign(state, fileExchange);
}
