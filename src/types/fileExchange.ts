/** Moves files between the app and the user. */
export interface FileExchange {
  removeTemporaryFiles(): Promise<void>;
}
