import { crc32 } from 'node:zlib';

export interface Picture {
  media_type: string;
  width: number;
  height: number;
}

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

/** What the bytes are, whatever they were called; null unless they are one whole PNG or JPEG. */
export function readPicture(bytes: Buffer): Picture | null {
  return bytes.subarray(0, 8).equals(PNG_SIGNATURE) ? readPng(bytes) : readJpeg(bytes);
}

/** Chunks of length, name, data and checksum, from IHDR through IDAT to IEND. */
function readPng(bytes: Buffer): Picture | null {
  const names: string[] = [];
  let at = PNG_SIGNATURE.length;
  while (at + 12 <= bytes.length) {
    const end = at + 8 + bytes.readUInt32BE(at);
    if (end + 4 > bytes.length) return null;
    if (crc32(bytes.subarray(at + 4, end)) !== bytes.readUInt32BE(end)) return null;
    names.push(bytes.toString('latin1', at + 4, at + 8));
    at = end + 4;
  }
  const whole = names[0] === 'IHDR' && names.includes('IDAT') && names.at(-1) === 'IEND';
  if (!whole || at !== bytes.length) return null;
  return { media_type: 'image/png', width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
}

const [START, END, SCAN] = [0xffd8, 0xffd9, 0xffda];
/** Baseline, extended and progressive: the kinds that browsers draw. */
const FRAMES = [0xffc0, 0xffc1, 0xffc2];

/** Segments of marker and length, with the size in a frame that comes before the scan. */
function readJpeg(bytes: Buffer): Picture | null {
  if (bytes.length < 4 || bytes.readUInt16BE(0) !== START) return null;
  if (bytes.readUInt16BE(bytes.length - 2) !== END) return null;
  let picture: Picture | null = null;
  for (
    let at = 2;
    at + 9 <= bytes.length && bytes[at] === 0xff;
    at += 2 + bytes.readUInt16BE(at + 2)
  ) {
    const marker = bytes.readUInt16BE(at);
    if (marker === SCAN) return picture;
    if (FRAMES.includes(marker)) {
      const [height, width] = [bytes.readUInt16BE(at + 5), bytes.readUInt16BE(at + 7)];
      picture = { media_type: 'image/jpeg', width, height };
    }
  }
  return null;
}
