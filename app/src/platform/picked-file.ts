export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array<ArrayBuffer>>;
  /** Erases the app's copy, never the user's file. */
  releaseCopy: () => void;
}
