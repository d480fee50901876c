import { readDecimal, type DecimalMark, type Reading } from '@optical-shop/domain/decimals';
import { foldText } from '@optical-shop/domain/folding';
import type { ImportField, ImportResult } from '@optical-shop/domain/imports';
import { describeIssue, say, type Problem } from '@optical-shop/domain/messages';
import { decimalsOf, readAmount } from '@optical-shop/domain/money';
import type { z } from 'zod';
import { CELL_ERROR, KEPT_AS_WRITTEN, NOTHING, PROSE, SHORTENED, textOf } from './cell-text';
import { compiled } from './compiled';
import { readDay } from './days';
import type { ImportScope, Verdict } from './importer';
import type { Sheet } from './sheet';
import type { TableRow } from './table';

/** A status column may hold anything, such as "In stock"; only these words mean something here. */
const RETIRED =
  /^(?:archived|discontinued|draft|inactiv[eoa]|descatalogad[oa]|archivado|borrador)$/i;
const CURRENT = /^activ[eoa]$/i;
/** `readAmount` tells the mark by a locale. */
const LOCALES = { '.': 'en', ',': 'de' };

/** Reads one row's cells as the values of fields, and notes each one that it cannot. */
export class RowReader {
  readonly errors: ImportResult['errors'] = [];
  readonly undecided: ImportResult['undecided'] = [];
  /** What is assumed or changed if the row goes in, and what stays out whether it does or not. */
  readonly remarks: Problem[] = [];
  readonly leftOut: Problem[] = [];

  constructor(
    private readonly sheet: Sheet,
    readonly source: TableRow,
    readonly scope: ImportScope,
    /** Past the errors that are listed, it only matters whether a row has one. */
    private readonly isOnlyCounted = false,
  ) {}

  get number(): number {
    return this.source.number;
  }

  get hasErrors(): boolean {
    return this.errors.length > 0;
  }

  get isOwnExport(): boolean {
    return this.sheet.isOwnExport;
  }

  headerOf(field: string): string {
    return this.sheet.feeding.get(field as ImportField)?.[0]?.header ?? field;
  }

  headersUnlike({ cells }: TableRow): string[] {
    return this.sheet.columns
      .filter(({ index }) => textOf(cells[index] ?? '') !== textOf(this.source.cells[index] ?? ''))
      .map(({ header }) => header.slice(0, 60))
      .slice(0, 5);
  }

  remark(problem: Problem): undefined {
    this.remarks.push(problem);
  }

  /** The message is given the field's `column` and `text`. */
  leaveOut(field: string, { key, values }: Problem): void {
    const text = this.text(field as ImportField)?.slice(0, 60) ?? '';
    this.leftOut.push({ key, values: { column: this.headerOf(field), text, ...values } });
  }

  /** A row is said to be there already only if all of it is. */
  skipAsKnown(name: string, earlierRow?: number | null): Verdict {
    const known: Problem = earlierRow
      ? { key: 'repeated_person', values: { row: earlierRow } }
      : { key: 'already_there', values: { name } };
    return { skipped: this.leftOut.at(-1) ?? known };
  }

  oneLine(text: string): string {
    return this.isOwnExport ? text : text.replace(/\s+/g, ' ');
  }

  /** The first complaint about a field stands, since a later one only follows from it. */
  complain(field: string, problem: Problem | string): undefined {
    if (this.errors.some((error) => error.field === field)) return;
    const message =
      typeof problem === 'string' ? problem : say(this.scope.language, problem.key, problem.values);
    const column = this.sheet.feeding.get(field as ImportField)?.[0]?.header ?? null;
    this.errors.push({ row: this.number, field, column, message });
  }

  /**
   * Checks values by the schema that the forms use. `fieldOf` names a value's column, and `quick`
   * is a twin of a schema that cannot be compiled.
   */
  check<Checked>(
    schema: z.ZodType<Checked>,
    values: object,
    fieldOf = (name: string): string => name,
    quick = schema,
  ): Checked | undefined {
    if (this.isOnlyCounted && this.hasErrors) return undefined;
    // Asking for the inputs slows every parse, and only a failed one needs them.
    const { data, success } = compiled(quick).safeParse(values);
    if (this.isOnlyCounted && !success) return this.complain('row', { key: 'invalid' });
    const error = success ? undefined : schema.safeParse(values, { reportInput: true }).error;
    for (const issue of error?.issues ?? [])
      this.complain(fieldOf(issue.path.join('.')), describeIssue(issue, this.scope.language));
    return data;
  }

  /** The filled cells of every column that feeds the field. */
  texts(field: ImportField): string[] {
    const columns = this.sheet.feeding.get(field);
    if (!columns) return [];
    return columns
      .map(({ index }) => this.textAt(index, field))
      .filter((text) => text !== undefined);
  }

  text(field: ImportField): string | undefined {
    const columns = this.sheet.feeding.get(field);
    if (!columns?.[0]) return undefined;
    return columns.length === 1 ? this.textAt(columns[0].index, field) : this.texts(field)[0];
  }

  private textAt(index: number, field: ImportField): string | undefined {
    const isProse = PROSE.has(field);
    const text = textOf(this.source.cells[index] ?? '', isProse);
    if (text === '') return undefined;
    if (isProse && this.isOwnExport) return text;
    if (CELL_ERROR.test(text)) return this.complain(field, { key: 'cell_error', values: { text } });
    return !NOTHING.test(text) || KEPT_AS_WRITTEN.includes(field) ? text : undefined;
  }

  /** Phones, SKUs and barcodes, which a spreadsheet likes to take for numbers. */
  codes(field: ImportField): string[] {
    return this.texts(field).map((text) => {
      if (SHORTENED.test(text)) this.complain(field, { key: 'shortened_number', values: { text } });
      return text.replace(/^(\d{7,})\.0$/, '$1');
    });
  }

  isNumberCell(field: ImportField): boolean {
    return (this.sheet.feeding.get(field) ?? []).some(
      ({ index }) => typeof this.source.cells[index] === 'number',
    );
  }

  unreadable(field: ImportField, text: string): undefined {
    return this.complain(field, { key: 'unreadable_value', values: { text: text.slice(0, 60) } });
  }

  amount(field: ImportField): number | undefined {
    const { currency } = this.scope.shop;
    return this.figure(field, (text, mark) => {
      if (this.sheet.foreignSigns.some((sign) => text.includes(sign)))
        return {
          problem: { key: 'other_currency', values: { text: text.slice(0, 60), currency } },
        };
      const { foreignThroughout: sign } = this.sheet;
      if (sign) {
        this.undecided.push('face_value');
        return { problem: { key: 'file_in_other_currency', values: { sign, currency } } };
      }
      // Yen have no decimals, so a mark before three digits groups thousands.
      const isGrouped = !mark && decimalsOf(currency) === 0;
      return readAmount(
        isGrouped ? text.replace(/[.,](?=\d{3}\b)/g, '') : text,
        currency,
        mark && LOCALES[mark],
      );
    });
  }

  count(field: ImportField): number | undefined {
    return this.figure(field, (text, mark) => {
      const size = text.replace(/^[-−] ?/, '');
      const reading = readDecimal(size, 0, mark);
      if (reading.units && size !== text) return { units: -reading.units };
      if (reading.problem?.key === 'no_decimals') return { problem: { key: 'not_whole' } };
      return reading.problem?.key === 'not_an_amount'
        ? { problem: { key: 'not_a_number' } }
        : reading;
    });
  }

  percent(field: ImportField): number | undefined {
    const hundredths = this.figure(field, (text, mark) =>
      readDecimal(text.replace(/ ?%$/, ''), 2, mark),
    );
    return hundredths && hundredths / 100;
  }

  private figure(
    field: ImportField,
    read: (text: string, mark?: DecimalMark) => Reading,
  ): number | undefined {
    const text = this.text(field);
    if (text === undefined) return undefined;
    const mark = this.isNumberCell(field) ? '.' : this.sheet.decimalMark;
    // Once the mark is known, a till's `5.000` is five.
    const { units, problem } = read(
      mark ? text.replace(mark === '.' ? /(\.\d\d)0$/ : /(,\d\d)0$/, '$1') : text,
      mark,
    );
    if (problem?.key === 'ambiguous_number') this.undecided.push('decimal_mark');
    return problem ? this.complain(field, problem) : units;
  }

  day(field: ImportField): string | undefined {
    const text = this.text(field);
    if (text === undefined) return undefined;
    const { today } = this.scope;
    const day = readDay(text, {
      order: this.sheet.dateOrder,
      today,
      isBirth: field === 'birth_date',
    });
    if (typeof day === 'string')
      return day > today && field !== 'expires_on'
        ? this.complain(field, { key: 'day_in_future' })
        : day;
    if (day.key === 'ambiguous_date') this.undecided.push('date_order');
    return this.complain(field, day);
  }

  /** Nothing when the row does not say. */
  isActive(): boolean | undefined {
    const [active, archived] = [this.truth('active'), this.truth('archived')];
    const status = this.text('status') ?? '';
    if (archived || RETIRED.test(status)) return false;
    return active ?? (archived === false || CURRENT.test(status) || undefined);
  }

  truth(field: ImportField): boolean | undefined {
    const text = this.text(field);
    if (text === undefined) return undefined;
    if (/^(?:0|false|falso|no?|inactive)$/.test(foldText(text))) return false;
    return (
      /^(?:1|true|verdadero|y|yes|si|x|active)$/.test(foldText(text)) ||
      this.unreadable(field, text)
    );
  }
}
