import { execFileSync } from 'node:child_process';
import { test, type Locator } from '@playwright/test';

/** Presses the button, and answers what the browser was asked to print, as a PDF and its text. */
export async function printedBy(button: Locator) {
  const page = button.page();
  const watch = await page.evaluateHandle(() => ({
    // A frame's load event is caught here on its way down, before the app prints from it.
    html: new Promise<string>((resolve) => {
      const catchPrint = ({ target }: Event) => {
        const frame = target instanceof HTMLIFrameElement && target.contentWindow;
        if (!frame) return;
        frame.print = () => resolve(`<!doctype html>${frame.document.documentElement.outerHTML}`);
      };
      document.addEventListener('load', catchPrint, { capture: true });
    }),
  }));
  await button.click();

  const paper = await page.context().newPage();
  await paper.setContent(await watch.evaluate(({ html }) => html));
  const file = test.info().outputPath(`${(await paper.title()).replace(/\W+/g, '-')}.pdf`);
  await paper.pdf({ path: file, format: 'A4' });
  await paper.close();
  const text = execFileSync('pdftotext', ['-layout', file, '-'], { encoding: 'utf8' });
  const pages = text.split('\f').slice(0, -1).map(plain);
  return { file, pages, text: pages.join(' ') };
}

/** With single spaces, and without the direction marks that pdftotext adds. */
function plain(text: string) {
  return text
    .normalize('NFKC')
    .replace(/[\u202a-\u202e]/g, '')
    .replace(/\s+/g, ' ');
}
