import { crc32, deflateSync } from 'node:zlib';

const word = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

function chunk(name, data) {
  const named = Buffer.concat([Buffer.from(name), data]);
  return Buffer.concat([word(data.length), named, word(crc32(named))]);
}

/** A real PNG in greys. `fill` gives a row's pixels. */
export function png(width, height, fill = (count) => Buffer.alloc(count, 90)) {
  const rows = Array.from({ length: height }, () => [Buffer.from([0]), fill(width)]);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.concat([word(width), word(height), Buffer.from([8, 0, 0, 0, 0])])),
    chunk('IDAT', deflateSync(Buffer.concat(rows.flat()))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

export const dataUrl = (bytes, type = 'image/png') =>
  `data:${type};base64,${bytes.toString('base64')}`;
