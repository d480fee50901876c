import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { test, type Locator } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

let printouts = 0;

/** Presses the button, and answers what the browser then prints, as a PDF and its text. */
export async function printedBy(button: Locator) {
  const page = button.page();
  const watch = await page.evaluateHandle(() => ({
    asked: new Promise<void>((resolve) => (window.print = resolve)),
  }));
  await button.click();
  await watch.evaluate(({ asked }) => asked);

  const file = test.info().outputPath(`printout-${++printouts}.pdf`);
  await page.pdf({ path: file, preferCSSPageSize: true });
  const text = execFileSync('pdftotext', ['-layout', file, '-'], { encoding: 'utf8' });
  const pages = text.split('\f').slice(0, -1).map(plain);
  const facts = execFileSync('pdfinfo', [file], { encoding: 'utf8' });
  const pointsWide = Number(/Page size: +([\d.]+)/.exec(facts)?.[1]);
  return { file, pointsWide, pages, text: pages.join(' ') };
}

/** What a scanner reads from pictures of the PDF's first pages. */
export async function barcodesOn(pdf: string, pages = 1, dotsPerInch = 203) {
  const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });
  const codes = [];
  for (let page = 1; page <= pages; page++) {
    const picture = execFileSync('pdftoppm', [
      '-png',
      '-r',
      `${dotsPerInch}`,
      '-f',
      `${page}`,
      '-singlefile',
      pdf,
    ]);
    codes.push(...(await readBarcodes(picture, { formats: ['Code128'] })).map(({ text }) => text));
  }
  return codes;
}

/** With single spaces, and without the direction marks that pdftotext adds. */
function plain(text: string) {
  return text
    .normalize('NFKC')
    .replace(/[\u202a-\u202e]/g, '')
    .replace(/\s+/g, ' ');
}
