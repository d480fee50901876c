const KEEP_MS = 60_000;

export async function saveFile(
  bytes: Uint8Array<ArrayBuffer>,
  name: string,
  mimeType: string,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
