import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { saveFile } from './save-file';

/** In points. iOS takes its margins from here, and Android from the page's own styles. */
const margins = { top: 45, right: 45, bottom: 45, left: 45 };

export async function printHtml(html: string): Promise<void> {
  await printAsync({ html, margins }).catch((error: { code?: string }) => {
    // iOS reports a print sheet that was closed as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function shareAsPdf(html: string, fileName: string): Promise<void> {
  const printed = new File((await printToFileAsync({ html, margins })).uri);
  const bytes = await printed.bytes();
  printed.delete();
  await saveFile(bytes, fileName, 'application/pdf');
}
