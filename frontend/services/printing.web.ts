const FRAME_ID = 'print-frame';

/** Prints from a hidden frame, so that the paper holds the document and not the screen. */
export async function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () =>
    setTimeout(() => frame.remove(), 60_000),
  );
  frame.contentWindow?.print();
}

/** The browser's print dialog saves the PDF, and names it after the page's title. */
export async function shareAsPdf(html: string, fileName: string): Promise<void> {
  const { title } = document;
  document.title = fileName.replace(/\.pdf$/, '');
  try {
    await printHtml(html);
  } finally {
    document.title = title;
  }
}
