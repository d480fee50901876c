import { getDocumentAsync } from 'expo-document-picker';
import { readPicked } from './read-picked';

export interface PickedFile {
  name: string;
  size: number;
  read: () => Promise<ArrayBuffer>;
}

/** Any file may be picked: devices and browsers disagree about what type a CSV file is. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  // Read once, so that what is imported is what was checked, even if the file changes meanwhile.
  let bytes: Promise<ArrayBuffer> | undefined;
  return {
    name: asset.name,
    size: asset.size ?? 0,
    read: () => (bytes ??= readPicked(asset.uri, asset.file)),
  };
}
