/** Resolves when the camera can decode. On phones the decoder is part of the binary. */
export function loadDecoder(): Promise<void> {
  return Promise.resolve();
}
