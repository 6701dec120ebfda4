declare module 'gs1-barcode-parser-mod' {
  /** Splits a GS1 element string by application identifier (`ai`). Throws a string when `text` is malformed. */
  export function parseBarcode(text: string): { parsedCodeItems: { ai: string; raw: string }[] };
}
