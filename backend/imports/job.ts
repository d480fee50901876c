import type { ImportKind, ImportQuery } from '@optical-shop/domain/imports';
import type { Problem } from '@optical-shop/domain/messages';
import type { Engine } from '../db/database';
import { Refusal } from '../http/refusal';
import { customerImporter } from './customers';
import { doctorImporter } from './doctors';
import type { Importer, ImportScope, ShopTable, StartImporter, Verdict } from './importer';
import { itemImporter } from './items';
import { Report } from './report';
import { RowReader } from './row-reader';
import { readSheet, type Sheet } from './sheet';
import { sheetProblems, sheetRemarks } from './sheet-remarks';
import { isBlank, type Cell, type TableRow } from './table';
import { Writes, type Batch } from './writes';

export interface JobOrder {
  kind: ImportKind;
  bytes: Uint8Array;
  choices: ImportQuery;
  scope: ImportScope;
  engine: Engine;
}

export interface Step {
  /** How many of the file's rows are dealt with once this step is written. */
  done: number;
  batch: Batch;
  /** The keys of the phones whose families the next step must be told of. */
  phones: string[];
}

/** How many rows are to be judged, and the tables that they are judged against. */
export interface Opened {
  rows: number;
  tables: ShopTable[];
}

/** Some of the shop's rows. */
export type Lesson = Partial<Record<ShopTable, object[]>>;

/** Reads and judges one file, without a database. It runs on a thread of its own. */
export interface Job {
  open(order: JobOrder): Promise<Opened>;
  learn(lesson: Lesson): Promise<void>;
  /** Judges the rows that it has read ahead, and reads the next `count`. */
  step(lesson: Lesson, count: number): Promise<Step>;
  /** Forgets the shop and every row from `done` on, since the shop has changed meanwhile. */
  rewind(done: number): Promise<void>;
  result(): Promise<Report['result']>;
}

interface Foreseen {
  row: RowReader;
  judge: () => Verdict | undefined;
}

const IMPORTERS: Record<ImportKind, StartImporter> = {
  customers: customerImporter,
  items: itemImporter,
  doctors: doctorImporter,
};

/** A step is one transaction, which a sale may have to wait for. */
const UPDATES_PER_STEP = 50;
/** Takes the place of a row, whose memory is needed for the records that it has become. */
const JUDGED: TableRow = { number: 0, cells: [] };
const TOTAL = /^(?:grand |sub)?total(?:s|es)?:?$/i;

export function newJob(): Job {
  let [order, sheet, importer, report] = [] as unknown as [JobOrder, Sheet, Importer, Report];
  let writes = new Writes();
  let [next, written] = [0, 0];
  /** The rows from `next` on that have been read. */
  let ahead: Foreseen[] = [];

  async function read(): Promise<void> {
    const { kind, bytes, choices, scope } = order;
    const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    sheet = await readSheet(kind, file, scope.shop, choices);
  }

  function start(): void {
    writes = new Writes();
    importer = IMPORTERS[order.kind](order.scope, sheet, writes);
    next = 0;
    ahead = [];
  }

  function learn(lesson: Lesson): void {
    for (const [table, rows] of Object.entries(lesson))
      for (const row of rows) importer.learn[table as ShopTable]?.(row as never);
  }

  function readAhead(count: number): string[] {
    return sheet.rows.slice(next + ahead.length, next + count).flatMap((cells) => {
      const row = new RowReader(sheet, cells, order.scope, !report.listsErrors);
      const verdict = misfit(sheet, row);
      const isRecord = !verdict && !row.hasErrors;
      ahead.push({ row, judge: () => (isRecord ? importer.take(row) : verdict) });
      return (isRecord && importer.foresee?.(row)) || [];
    });
  }

  return {
    async open(given) {
      order = given;
      const { kind, choices, scope } = order;
      await read();
      report = new Report(sheet, scope.language);

      const problems = sheetProblems(kind, sheet, choices);
      // A dry run still answers, so that the person can see the choices and make them.
      for (const { field, key, values } of problems) {
        if (!choices.dry_run)
          throw new Refusal(422, 'unreadable_file', { key, values, fields: [field] });
        report.refuseSheet(field, { key, values });
      }
      if (problems.length > 0) {
        if (
          kind === 'items' &&
          sheetProblems(kind, sheet, { ...choices, update: true }).length === 0
        )
          report.result.undecided.push('update');
        return { rows: 0, tables: [] };
      }
      for (const remark of sheetRemarks(kind, sheet, choices))
        report.remark(sheet.header.number, remark);
      start();
      return { rows: sheet.rows.length, tables: importer.tables };
    },

    learn: async (lesson) => learn(lesson),

    async step(lesson, count) {
      learn(lesson);
      if (next >= written) report.mark(next);
      const first = next;
      for (const { row, judge } of ahead) {
        const verdict = judge();
        // After a rewind, the rows that went in are met again, as rows that are already there.
        if (next++ >= written) report.add(row, verdict);
        if (writes.updateCount >= UPDATES_PER_STEP || next === written) break;
      }
      ahead = ahead.slice(next - first);
      sheet.rows.fill(JUDGED, first, next);
      return { done: next, batch: writes.take(order.engine), phones: readAhead(count) };
    },

    async rewind(done) {
      if (done >= written) report.backTo(done);
      written = Math.max(written, done);
      await read();
      start();
    },

    result: async () => report.result,
  };
}

/** A row that is no record: a total, or one whose cells have slipped from under their headers. */
function misfit(sheet: Sheet, row: RowReader): Verdict | undefined {
  const { cells } = row.source;
  if (!sheet.isOwnExport && TOTAL.test(String(cells.find((cell) => !isBlank(cell))).trim()))
    return { skipped: { key: 'total_row' } };
  const slip = slipIn(sheet, cells);
  return slip && row.complain('row', slip);
}

function slipIn(sheet: Sheet, cells: Cell[]): Problem | undefined {
  const { separator, header, columns } = sheet;
  if (separator === undefined) return undefined;
  const width = header.cells.length;
  if (!cells.slice(width).every(isBlank)) return { key: 'extra_cells' };
  // Two stray quotation marks, or two ditto marks, make one cell of all that lies between them.
  const holdsRows = cells.some((cell, index) => {
    if (typeof cell !== 'string' || !/[\r\n]/.test(cell)) return false;
    const field = columns.find((column) => column.index === index)?.field;
    const mayBeProse = !field || field.endsWith('notes') || field === 'address';
    return cell.split(separator).length >= width && (!mayBeProse || cell.endsWith(separator));
  });
  return holdsRows ? { key: 'swallowed_rows' } : undefined;
}
