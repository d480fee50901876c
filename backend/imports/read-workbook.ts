import { buffer } from 'node:stream/consumers';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@optical-shop/domain/imports';
import { zipSync } from 'fflate';
import readWorkbookFile from 'read-excel-file/node';
import { fromBufferPromise } from 'yauzl';
import { Refusal } from '../http/refusal';
import { asShown, formatsIn } from './number-formats';
import { HEADER_WITHIN, isBlank, tooLarge, unreadable, type Cell, type Table } from './table';

const MOST_PARTS = 2000;
const MOST_CELLS = 20_000_000;
const HIDDEN_SHEET = /<sheet\s[^<>]{0,400}state="(?:hidden|veryHidden)"[^<>]{0,400}\/>/g;

/** The sheets that an xlsx file shows. */
export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  try {
    const parts = await checkedParts(bytes);
    const formats = formatsIn(parts.get('xl/styles.xml') ?? '');
    const signs = new Set<string>();
    const shown = [...parts].map(([name, xml]) => [
      name,
      Buffer.from(asShown(xml, formats, signs)),
    ]);
    const sheets = await readWorkbookFile(
      Buffer.from(zipSync(Object.fromEntries(shown), { level: 0 })),
    );
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      signs: [...signs],
      rows: data.flatMap((row, index) => {
        const cells = row as Cell[];
        return cells.every(isBlank) ? [] : [{ number: index + 1, cells }];
      }),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}

/** The reader has no limits of its own, so it is given only parts that passed ours. */
async function checkedParts(bytes: Buffer): Promise<Map<string, string>> {
  const archive = await fromBufferPromise(bytes);
  if (archive.entryCount > MOST_PARTS) throw tooLarge('workbook_too_large');
  const parts = new Map<string, string>();
  let [size, cells] = [0, 0];
  for await (const entry of archive.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    // yauzl stops a part that unpacks to more than it declares.
    size += entry.uncompressedSize;
    if (size > MAX_IMPORT_BYTES) throw tooLarge('workbook_too_large');
    const xml = (await buffer(await archive.openReadStreamPromise(entry))).toString();
    cells += gridSize(xml);
    if (cells > MOST_CELLS) throw tooLarge('workbook_too_large');
    // The reader gives an error cell (#N/A) as blank; as text, it can be reported.
    parts.set(entry.fileName, xml.replaceAll(' t="e"', ' t="str"').replace(HIDDEN_SHEET, ''));
  }
  return parts;
}

/** The reader fills the whole grid up to the furthest cell, however empty it is. */
function gridSize(xml: string): number {
  let [rows, columns] = [0, 1];
  for (const [, letters = '', digits, isEmpty] of xml.matchAll(
    /\sr=["']([A-Z]*)(\d+)["'][^<>]{0,200}?(\/?)>/g,
  )) {
    rows = Math.max(rows, Number(digits));
    if (isEmpty || letters === '') continue;
    if (Number(digits) > MAX_IMPORT_ROWS + HEADER_WITHIN) throw tooLarge('too_many_rows');
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return rows * columns;
}
