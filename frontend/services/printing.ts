import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import type { Printout } from '../utils/documents/printout';
import { saveFile } from './save-file';

/** Whole points, since Android takes no fractions. */
const points = (mm: number): number => Math.round((mm * 72) / 25.4);

/** Without a size both systems make Letter. iOS takes its margins from here, Android from CSS. */
function optionsFor({ html, size }: Printout): FilePrintOptions {
  const margin = points(size.margin);
  return {
    html,
    width: points(size.width),
    height: points(size.height),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

export async function printPages(printout: Printout): Promise<void> {
  await printAsync(optionsFor(printout)).catch((error: { code?: string }) => {
    // iOS reports a print sheet that was closed as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function shareAsPdf(printout: Printout, fileName: string): Promise<void> {
  const printed = new File((await printToFileAsync(optionsFor(printout))).uri);
  const bytes = await printed.bytes();
  printed.delete();
  await saveFile(bytes, fileName, 'application/pdf');
}
