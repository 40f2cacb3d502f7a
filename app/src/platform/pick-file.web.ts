import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './picked-file';

/** Opens the browser's file chooser. Resolves to undefined when the user cancels. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  const { file, uri } = assets?.[0] ?? {};
  if (!file || !uri) return undefined;
  return {
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    releaseCopy: () => URL.revokeObjectURL(uri),
  };
}
