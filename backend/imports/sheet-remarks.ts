// What is said of a file as a whole, rather than of one row.
import { IMPORT_FIELDS, type ImportKind, type ImportQuery } from '@optical-shop/domain/imports';
import type { Problem } from '@optical-shop/domain/messages';
import { FED_BY_SEVERAL, missingFields, type Column } from './columns';
import type { Sheet } from './sheet';
import { isBlank } from './table';

const MOST_NAMED = 40;
const POWER_HEADER = /sph|cyl|esf|cil\b|power|prescri|receta|graduaci|\brx\b/i;
const POWER = /(?:^|\s)[+−-]\s?\d{1,2}[.,](?:00?|25|50?|75)(?!\d)/;

function named(columns: readonly Column[]): string {
  const headers = columns.slice(0, MOST_NAMED).map(({ header }) => header.slice(0, 60));
  return headers.join(', ') + (columns.length > MOST_NAMED ? '…' : '');
}

/** What keeps the file from being read: a missing column, or a choice to be made. */
export function sheetProblems(
  kind: ImportKind,
  { columns, feeding, rivals, isHeaderless }: Sheet,
  choices: ImportQuery,
): (Problem & { field: string })[] {
  const problems: (Problem & { field: string })[] = [];
  if (rivals.length > 0 && !choices.sheet)
    problems.push({ field: 'sheet', key: 'several_sheets', values: { names: rivals.join(', ') } });
  for (const field of missingFields(kind, columns, choices.update))
    problems.push({ field, key: isHeaderless ? 'no_header' : 'column_missing', values: { field } });
  for (const field of IMPORT_FIELDS[kind]) {
    const rivalColumns = feeding.get(field) ?? [];
    if (rivalColumns.length > 1 && !FED_BY_SEVERAL.includes(field))
      problems.push({
        field,
        key: 'column_twice',
        values: { field, columns: named(rivalColumns) },
      });
  }
  return problems;
}

/** What was assumed about the columns, and which of them hold values that stay out. */
export function sheetRemarks(kind: ImportKind, sheet: Sheet, choices: ImportQuery): Problem[] {
  const { rows, header } = sheet;
  const unchosen = sheet.columns
    .filter((column) => !Object.hasOwn(choices.columns ?? {}, column.header))
    .sort((a, b) => a.index - b.index);
  const leftOut = unchosen.filter(
    ({ field, index }) => field === null && rows.some(({ cells }) => !isBlank(cells[index])),
  );
  const powers = leftOut.filter(
    ({ header: name, index }) =>
      kind === 'customers' &&
      (POWER_HEADER.test(name) || rows.some(({ cells }) => POWER.test(String(cells[index])))),
  );
  const others = leftOut.filter((column) => !powers.includes(column));
  const paired = unchosen.filter(({ isPaired }) => isPaired);
  const ofEye = (side: string): string =>
    named(paired.filter(({ field }) => field?.startsWith(side)));

  const remarks: [boolean, Problem][] = [
    [powers.length > 0, { key: 'powers_left_out', values: { columns: named(powers) } }],
    [paired.length > 0, { key: 'eyes_assumed', values: { right: ofEye('r'), left: ofEye('l') } }],
    [others.length > 0, { key: 'columns_left_out', values: { columns: named(others) } }],
    [sheet.isHeaderless, { key: 'first_row_kept' }],
    [sheet.hasRecordsAbove, { key: 'rows_above_header', values: { row: header.number } }],
  ];
  return remarks.flatMap(([applies, remark]) => (applies ? [remark] : []));
}
