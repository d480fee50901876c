import { setImmediate } from 'node:timers/promises';
import type { ImportKind, ImportQuery, ImportResult } from '@optical-shop/domain/imports';
import { say, type Problem } from '@optical-shop/domain/messages';
import type { Engine } from '../db/database';
import { insertRows } from '../db/insert-rows';
import { Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { columnProblems } from './columns';
import type { Importer } from './importer';
import { RowReader } from './row-reader';
import { readSheet, type Sheet } from './sheet';
import { isBlank, type Cell, type TableRow } from './table';

/** A file once its rows are understood, before they are compared with the shop. */
export interface ReadFile<Entry> {
  entries: { row: number; entry: Entry }[];
  result: ImportResult;
}

const FIRST_ROWS = 5;
const ROWS_AT_A_TIME = 200;
const TOTAL = /^(?:grand |sub)?total(?:s|es)?:?$/i;

export async function readFile<Entry extends object>(
  scope: Omit<Scope, 'db'>,
  kind: ImportKind,
  importer: Importer<Entry>,
  bytes: Buffer,
  choices: ImportQuery,
): Promise<ReadFile<Entry>> {
  const sheet = await readSheet(kind, bytes, scope.shop, choices);
  const inFileOrder = [...sheet.columns].sort((a, b) => a.index - b.index);
  const columns = Object.fromEntries(inFileOrder.map(({ header, field }) => [header, field]));
  const result: ImportResult = {
    columns,
    created: 0,
    skipped: 0,
    errors: [],
    skipped_rows: [],
    remarks: [],
    first_rows: [],
    undecided: [],
    sheets: sheet.rivals,
  };
  const entries: ReadFile<Entry>['entries'] = [];

  const problems = columnProblems(kind, sheet.columns);
  if (sheet.rivals.length > 0 && !choices.sheet)
    problems.unshift({
      field: 'sheet',
      key: 'several_sheets',
      values: { names: sheet.rivals.join(', ') },
    });
  // A dry run still answers, so that the person can see the choices and make them.
  for (const { field, key, values } of problems) {
    if (!choices.dry_run)
      throw new Refusal(422, 'unreadable_file', { key, values, fields: [field] });
    result.errors.push({
      row: sheet.header.number,
      field,
      column: null,
      message: say(scope.language, key, values),
    });
  }
  if (result.errors.length > 0) return { entries, result };

  const read = importer.reader();
  for (const [index, row] of sheet.rows.entries()) {
    if (index % ROWS_AT_A_TIME === 0) await setImmediate();
    const reader = new RowReader(sheet, row, scope);
    const entry = misfit(sheet, row, reader) ?? read(reader);
    result.errors.push(...reader.errors);
    for (const habit of reader.undecided)
      if (!result.undecided.includes(habit)) result.undecided.push(habit);
    if (!entry || reader.errors.length > 0) continue;
    if ('skipped' in entry) skip(scope, result, row.number, entry.skipped);
    else entries.push({ row: row.number, entry });
  }
  return { entries, result };
}

/** A row that is no record: a total, or one whose cells have slipped from under their headers. */
function misfit(
  sheet: Sheet,
  { cells }: TableRow,
  reader: RowReader,
): { skipped: Problem } | undefined {
  if (TOTAL.test(String(cells.find((cell) => !isBlank(cell))).trim()))
    return { skipped: { key: 'total_row' } };
  const slip = slipIn(sheet, cells);
  if (slip) reader.complain('row', slip);
  return slip && { skipped: slip };
}

function slipIn({ separator, header, columns }: Sheet, cells: Cell[]): Problem | undefined {
  if (separator === undefined) return undefined;
  const width = header.cells.length;
  if (!cells.slice(width).every(isBlank)) return { key: 'extra_cells' };
  // Two stray quotation marks, or two ditto marks, make one cell of all that lies between them.
  const holdsRows = cells.some((cell, index) => {
    if (typeof cell !== 'string' || !/[\r\n]/.test(cell)) return false;
    const field = columns.find((column) => column.index === index)?.field;
    const mayBeProse = !field || field.endsWith('notes');
    return cell.split(separator).length >= width && (!mayBeProse || cell.endsWith(separator));
  });
  return holdsRows ? { key: 'swallowed_rows' } : undefined;
}

function skip(
  { language }: Pick<Scope, 'language'>,
  result: ImportResult,
  row: number,
  { key, values }: Problem,
): void {
  result.skipped++;
  result.skipped_rows.push({ row, message: say(language, key, values) });
}

/** Adds what is new, in the caller's one transaction. A dry run judges the same and writes nothing. */
export async function takeIn<Entry>(
  scope: Scope,
  importer: Importer<Entry>,
  { entries, result }: ReadFile<Entry>,
  { engine, isDry }: { engine: Engine; isDry: boolean },
): Promise<ImportResult> {
  const intake = await importer.intake(
    scope,
    entries.map(({ entry }) => entry),
  );
  for (const { row, entry } of entries) {
    const verdict = intake.admit(entry, row);
    if ('added' in verdict && verdict.remark) {
      const { key, values } = verdict.remark;
      result.remarks.push({ row, message: say(scope.language, key, values) });
    }
    if ('skipped' in verdict) skip(scope, result, row, verdict.skipped);
    else if ('refused' in verdict) {
      const { field, refused } = verdict;
      const column =
        Object.keys(result.columns).find((header) => result.columns[header] === field) ?? null;
      result.errors.push({
        row,
        field,
        column,
        message: say(scope.language, refused.key, refused.values),
      });
    } else if (++result.created <= FIRST_ROWS) {
      const filled = Object.entries(verdict.added()).flatMap(([field, value]) =>
        value === null || value === undefined ? [] : [[field, value] as const],
      );
      result.first_rows.push({ row, values: Object.fromEntries(filled) });
    }
  }
  if (!isDry) {
    for (const [table, rows] of Object.entries(intake.rows))
      await insertRows(scope.db, engine, table, rows as never[]);
  }
  for (const remarks of [result.errors, result.skipped_rows]) remarks.sort((a, b) => a.row - b.row);
  return result;
}
