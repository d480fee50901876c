import { PAGE_RULES_ID } from '../utils/documents/print-styles';
import type { Printout } from '../utils/documents/printout';

const AREA_ID = 'print-area';

const IN_PLACE_OF_THE_APP = `
#${AREA_ID} { display: none }
@media print {
  html, body { height: auto !important; overflow: visible !important; background: none !important }
  body > :not(#${AREA_ID}) { display: none !important }
  #${AREA_ID} { all: initial; display: block }
}`;

function removeArea(): void {
  document.getElementById(AREA_ID)?.remove();
}

/**
 * Prints from the page itself: asked to print a frame, Chrome and Firefox on a tablet print the
 * screen. A shadow root keeps the app's styles and the document's apart.
 */
export async function printPages({ html }: Printout): Promise<void> {
  removeArea();
  const printed = new DOMParser().parseFromString(html, 'text/html');
  const rules = document.createElement('style');
  const pageRules = printed.getElementById(PAGE_RULES_ID)?.textContent;
  rules.textContent = `${pageRules}${IN_PLACE_OF_THE_APP}`;
  const area = document.createElement('div');
  area.id = AREA_ID;
  area.append(rules);
  const content = area.attachShadow({ mode: 'closed' });
  content.append(printed.documentElement);
  document.body.append(area);
  await Promise.allSettled(Array.from(content.querySelectorAll('img'), (logo) => logo.decode()));

  window.print();
  // A tablet's dialog reads the page again for each choice in it, long after `afterprint`.
  for (const backInTheApp of ['pointerdown', 'keydown']) {
    window.addEventListener(backInTheApp, removeArea, { once: true, capture: true });
  }
}

/** The browser's print dialog saves the PDF, and names it after the page's title. */
export async function shareAsPdf(printout: Printout, fileName: string): Promise<void> {
  const { title } = document;
  document.title = fileName.replace(/\.pdf$/, '');
  try {
    await printPages(printout);
  } finally {
    document.title = title;
  }
}
