interface ExportFile {
  name: string;
  mimeType: string;
  /** Concatenated and encoded as UTF-8. */
  parts: string[];
}

type FileSelection = { kind: 'cancelled' } | { kind: 'oversized' } | { kind: 'selected'; text: string };

/** Moves files between the app and the user. */
export interface FileExchange {
  /** Opens the share sheet, or starts a download in a browser. No platform reports whether the user saved `file`. */
  shareFile(file: ExportFile): Promise<void>;
  /** Lets the user choose a JSON file, which is not read if it is larger than `maxByteCount`. */
  selectJsonFile(maxByteCount: number): Promise<FileSelection>;
  removeTemporaryFiles(): Promise<void>;
}
