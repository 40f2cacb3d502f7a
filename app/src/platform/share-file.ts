import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import type { SharedFile } from './shared-file';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Writes the file to the cache directory and opens the share sheet. */
export async function shareFile({ name, contentType, bytes }: SharedFile): Promise<void> {
  const file = new File(getExportDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await Sharing.shareAsync(file.uri, { mimeType: contentType });
}

export function eraseSharedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
