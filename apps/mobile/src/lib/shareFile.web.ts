import type { SharedFile } from './shareFile';

/** A browser saves the file as a download. */
export function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Downloads belong to the browser: the app keeps no copy. */
export function forgetSharedFiles(): void {}
