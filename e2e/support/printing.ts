import { execFileSync } from 'node:child_process';
import { test, type Locator } from '@playwright/test';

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

/** With single spaces, and without the direction marks that pdftotext adds. */
function plain(text: string) {
  return text
    .normalize('NFKC')
    .replace(/[\u202a-\u202e]/g, '')
    .replace(/\s+/g, ' ');
}
