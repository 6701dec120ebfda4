export function createFakeFileExchange() {
  return { removeTemporaryFiles: async () => undefined };
}
