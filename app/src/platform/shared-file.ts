export interface SharedFile {
  name: string;
  contentType: string;
  bytes: Uint8Array<ArrayBuffer>;
}
