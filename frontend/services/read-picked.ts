import { File as DeviceFile } from 'expo-file-system';

export function readPicked(uri: string, _inBrowser?: Blob): Promise<ArrayBuffer> {
  return new DeviceFile(uri).arrayBuffer();
}
