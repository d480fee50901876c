import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { findChromium } from '../../scripts/chromium.js';
import { tempFolder } from './program';

const [WIDTH, HEIGHT, BAR_WIDTH] = [640, 480, 4];
const LEFT_DIGITS = [13, 25, 19, 61, 35, 49, 47, 59, 55, 11];

/** The 95 bars and gaps of a UPC-A. A digit on the right is its left form inverted. */
function barsOf(upc: string) {
  const digits = [...upc].map((digit, at) =>
    ((LEFT_DIGITS[Number(digit)] ?? 0) ^ (at < 6 ? 0 : 127)).toString(2).padStart(7, '0'),
  );
  return `101${digits.slice(0, 6).join('')}01010${digits.slice(6).join('')}101`;
}

/** Options that give Chromium a camera, which shows this 12-digit barcode. */
export function cameraShowing(upc: string) {
  const bars = barsOf(upc);
  const margin = (WIDTH - bars.length * BAR_WIDTH) / 2;
  const brightness = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, pixel) =>
    bars[Math.floor(((pixel % WIDTH) - margin) / BAR_WIDTH)] === '1' ? 16 : 235,
  );
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const film = join(tempFolder(), 'barcode.y4m');
  writeFileSync(film, Buffer.concat([header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]));
  const args = [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${film}`,
  ];
  return { launchOptions: { executablePath: findChromium(), args } };
}
