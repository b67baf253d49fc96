import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

const folder = (): Directory => new Directory(Paths.cache, 'shared');

/** Hands a file to the share sheet. It stays in the cache, since the other app may read it later. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Shared files hold a user's orders and data, so they leave the phone with the user. */
export function forgetSharedFiles(): void {
  if (folder().exists) folder().delete();
}
