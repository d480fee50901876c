import type { ImportResult } from '@optical-shop/domain/imports';
import { say, type Language, type Problem } from '@optical-shop/domain/messages';
import type { Verdict } from './importer';
import type { RowReader } from './row-reader';
import type { Sheet } from './sheet';

const FIRST_ROWS = 5;
const MOST_LISTED = 200;
/** Of each kind, so that a thousand alike do not hide the one that matters. */
const MOST_REMARKS = 50;

interface Tally {
  result: ImportResult;
  remarksOfKind: Record<string, number>;
}

/** Lists the first rows of each outcome, and counts them all. */
export class Report {
  private tally: Tally;
  /** The tally before each of the last steps, which may not have been written yet. */
  private marks: { done: number; tally: Tally }[] = [];

  constructor(
    private readonly sheet: Sheet,
    private readonly language: Language,
  ) {
    const inFileOrder = [...sheet.columns].sort((a, b) => a.index - b.index);
    const result = {
      columns: Object.fromEntries(inFileOrder.map(({ header, field }) => [header, field])),
      ...{ created: 0, updated: 0, skipped: 0, failed: 0, remark_count: 0, change_count: 0 },
      ...{ errors: [], skipped_rows: [], remarks: [], changes: [], first_rows: [], undecided: [] },
      sheets: sheet.rivals,
    };
    this.tally = { result, remarksOfKind: {} };
  }

  get result(): ImportResult {
    return this.tally.result;
  }

  get listsErrors(): boolean {
    return this.result.errors.length < MOST_LISTED;
  }

  mark(done: number): void {
    const { result, remarksOfKind } = this.tally;
    const copied = Object.entries(result).map(([name, part]) => [
      name,
      Array.isArray(part) ? [...part] : part,
    ]);
    const tally = { result: Object.fromEntries(copied), remarksOfKind: { ...remarksOfKind } };
    this.marks = [...this.marks.slice(-1), { done, tally }];
  }

  backTo(done: number): void {
    this.tally = this.marks.find((mark) => mark.done === done)?.tally ?? this.tally;
    this.marks = [];
  }

  refuseSheet(field: string, problem: Problem): void {
    const row = this.sheet.header.number;
    this.result.errors.push({ row, field, column: null, message: this.words(problem) });
    this.result.failed = 1;
  }

  remark(row: number, problem: Problem): void {
    const { result, remarksOfKind } = this.tally;
    result.remark_count++;
    const count = (remarksOfKind[problem.key] = (remarksOfKind[problem.key] ?? 0) + 1);
    if (count <= MOST_REMARKS) result.remarks.push({ row, message: this.words(problem) });
  }

  add(reader: RowReader, verdict: Verdict | undefined): void {
    const { result } = this;
    const row = reader.number;
    for (const option of reader.undecided)
      if (!result.undecided.includes(option)) result.undecided.push(option);
    if (!verdict) {
      result.failed++;
      if (this.listsErrors) result.errors.push(...reader.errors);
      return;
    }
    for (const problem of reader.leftOut) this.remark(row, problem);
    if ('skipped' in verdict) {
      if (++result.skipped <= MOST_LISTED)
        result.skipped_rows.push({ row, message: this.words(verdict.skipped) });
      return;
    }
    for (const problem of reader.remarks) this.remark(row, problem);
    if ('updated' in verdict) {
      result.updated++;
      for (const change of verdict.changes)
        if (++result.change_count <= MOST_LISTED)
          result.changes.push({ row, name: verdict.updated, ...change });
    } else result.created++;

    if (!verdict.shown || result.first_rows.length >= FIRST_ROWS) return;
    const filled = Object.entries(verdict.shown()).flatMap(([field, value]) =>
      value === null || value === undefined ? [] : [[field, value] as const],
    );
    result.first_rows.push({ row, values: Object.fromEntries(filled) });
  }

  private words({ key, values }: Problem): string {
    return say(this.language, key, values);
  }
}
