import type { SharedFile } from './shared-file';

const objectUrls: string[] = [];

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  objectUrls.push(link.href);
}

/** Opens the share sheet where the browser can share the file, and downloads it elsewhere. */
export async function shareFile({ name, contentType, bytes }: SharedFile): Promise<void> {
  const file = new File([bytes], name, { type: contentType });
  if (!navigator.canShare?.({ files: [file] })) return downloadFile(file);

  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    // AbortError is the user closing the sheet. A browser also refuses when the tap was too long ago.
    if ((error as DOMException).name !== 'AbortError') downloadFile(file);
  }
}

export function eraseSharedFiles(): void {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}
