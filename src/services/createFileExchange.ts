import type { FileExchange } from '../types/fileExchange';

export function createFileExchange(): FileExchange {
  return { removeTemporaryFiles: async () => undefined };
}
