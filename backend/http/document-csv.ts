import {
  wordsFor,
  type Block,
  type Reader,
  type ShopDocument,
} from '@optical-shop/domain/documents/model';
import { csvFile, type CsvCell } from './csv';
import type { FileAnswer } from './files';
import type { Scope } from './scope';

/** Everything that the document prints, with plain days and a decimal point. */
export function documentCsv(
  { shop, language }: Scope,
  describe: (reader: Reader) => ShopDocument,
): FileAnswer {
  const word = wordsFor({ language });
  const document = describe({ shop, language, locale: 'en', day: (day) => day });
  const { title, reference = '', issuer = shop, facts, blocks } = document;
  const heading: ShopDocument['facts'] = [
    [title, reference],
    [word('doc_shop'), issuer.name],
    [word('doc_address'), issuer.address],
    [word('doc_phone'), shop.phone],
    [word('doc_tax_id'), issuer.tax_id],
    [word('doc_currency'), shop.currency],
    ...facts,
  ];
  const amountsAt = blocks.find((block) => block.kind === 'table')?.columns.length ?? 2;
  const rows = [
    ...heading.flatMap(([label, value]) => (value ? [[label, value]] : [])),
    ...blocks.flatMap((block) => [[], ...blockRows(block, amountsAt)]),
  ];
  // Strict readers want every row as wide as the first.
  const width = Math.max(...rows.map((row) => row.length));
  const even = rows.map((row) => padded(row, width));
  return csvFile(`${title}-${reference}`, shop.currency, even);
}

function padded(row: CsvCell[], length: number): CsvCell[] {
  return Array.from({ length }, (_, at) => row[at] ?? null);
}

/** Sums stand under the last column of the document's first table. */
function blockRows(block: Block, amountsAt: number): CsvCell[][] {
  if (block.kind === 'sums') {
    return block.rows.map(({ label, amount }) => [...padded([label], amountsAt - 1), { amount }]);
  }
  const title = block.title ? [[block.title]] : [];
  if (block.kind === 'text') return [...title, ...block.paragraphs.map((text) => [text])];
  return [
    ...title,
    block.columns.map(({ heading }) => heading),
    ...block.rows,
    ...(block.sums ? [block.sums] : []),
    ...(block.remarks ?? []).map((text) => [text]),
  ];
}
