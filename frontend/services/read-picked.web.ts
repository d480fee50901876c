export function readPicked(_uri: string, inBrowser = new Blob()): Promise<ArrayBuffer> {
  return inBrowser.arrayBuffer();
}
