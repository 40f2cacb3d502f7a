import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from './picked-file';

/** Opens the system's document picker. Resolves to undefined when the user cancels. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets?.[0]) return undefined;
  const copy = new File(assets[0].uri);
  return { byteCount: copy.size, readBytes: () => copy.bytes(), releaseCopy: () => copy.delete() };
}
