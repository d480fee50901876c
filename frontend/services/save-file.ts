import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet, from where the file can be saved or sent. */
export async function saveFile(
  bytes: Uint8Array<ArrayBuffer>,
  name: string,
  mimeType: string,
): Promise<void> {
  // An invoice prefix may hold a slash.
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|%#]/g, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
