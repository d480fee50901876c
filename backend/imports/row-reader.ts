import { readDecimal, type DecimalMark, type Reading } from '@optical-shop/domain/decimals';
import { foldText } from '@optical-shop/domain/folding';
import type { ImportField, ImportResult } from '@optical-shop/domain/imports';
import { describeIssue, say, type Problem } from '@optical-shop/domain/messages';
import { decimalsOf, readAmount } from '@optical-shop/domain/money';
import type { z } from 'zod';
import { compiled } from './compiled';
import type { Scope } from '../http/scope';
import { readDay } from './days';
import type { Sheet } from './sheet';
import type { Cell, TableRow } from './table';

/** Outlook writes a missing date as `0/0/00`, and a missing gender as `Unspecified`. */
const NOTHING = /^(?:n\/?a|null|none|unspecified|[-–—]+|0+[/.-]0+[/.-]0+)$/i;
const PLAIN = /^[\w.,/@+-]+$/;
const CELL_ERROR = /^#(?:N\/A|[A-Z/0]+[!?]|#+)$/;
const SHORTENED = /^\d(?:[.,]\d+)?e\+\d+$/i;
/** What keeps a spreadsheet from taking text for a number or a formula: `'+34…` and `="036…"`. */
const PROTECTED = /^'(\s*[\d=+\-@＝＋－＠].*)$|^="(.*)"$/s;
/** A status column may hold anything, such as "In stock"; only these words mean something here. */
const RETIRED = /^(?:archived|discontinued|inactiv[eoa]|descatalogad[oa])$/i;
const KEPT_AS_WRITTEN: readonly ImportField[] = [
  'name',
  'first_name',
  'last_name',
  'notes',
  'prescription_notes',
  'sku',
];
/** `readAmount` tells the mark by a locale. */
const LOCALES = { '.': 'en', ',': 'de' };

function textOf(cell: Cell): string {
  if (typeof cell === 'string' && PLAIN.test(cell)) return cell;
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  // A spreadsheet shows 15 digits; past them lies the noise of binary fractions.
  if (typeof cell === 'number')
    return Math.abs(cell) < 1e15 ? String(Number(cell.toPrecision(15))) : cell.toExponential();
  return String(cell)
    .trim()
    .replace(PROTECTED, '$1$2')
    .trim()
    .replace(/\p{Cs}/gu, '\ufffd')
    .normalize('NFC');
}

/** Reads one row's cells as the values of fields, and notes each one that it cannot. */
export class RowReader {
  readonly errors: ImportResult['errors'] = [];
  readonly undecided: ImportResult['undecided'] = [];

  constructor(
    private readonly sheet: Sheet,
    private readonly row: TableRow,
    readonly scope: Omit<Scope, 'db'>,
  ) {}

  get number(): number {
    return this.row.number;
  }

  /** The first complaint about a field stands, since a later one only follows from it. */
  complain(field: string, problem: Problem | string): undefined {
    if (this.errors.some((error) => error.field === field)) return;
    const message =
      typeof problem === 'string' ? problem : say(this.scope.language, problem.key, problem.values);
    const column = this.sheet.feeding.get(field as ImportField)?.[0]?.header ?? null;
    this.errors.push({ row: this.number, field, column, message });
  }

  /** Checks values by the schema that the forms use. `fieldOf` names a value's column. */
  check<Checked>(
    schema: z.ZodType<Checked>,
    values: object,
    fieldOf = (name: string): string => name,
  ): Checked | undefined {
    // Asking for the inputs slows every parse, and only a failed one needs them.
    const { data, success } = compiled(schema).safeParse(values);
    const error = success ? undefined : schema.safeParse(values, { reportInput: true }).error;
    for (const issue of error?.issues ?? [])
      this.complain(fieldOf(issue.path.join('.')), describeIssue(issue, this.scope.language));
    return data;
  }

  /** The filled cells of every column that feeds the field. */
  texts(field: ImportField): string[] {
    const texts: string[] = [];
    for (const { index } of this.sheet.feeding.get(field) ?? []) {
      const text = textOf(this.row.cells[index] ?? '');
      if (CELL_ERROR.test(text)) this.complain(field, { key: 'cell_error', values: { text } });
      else if (text && (!NOTHING.test(text) || KEPT_AS_WRITTEN.includes(field))) texts.push(text);
    }
    return texts;
  }

  text(field: ImportField): string | undefined {
    return this.texts(field)[0];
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
      ({ index }) => typeof this.row.cells[index] === 'number',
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
      const reading = readDecimal(text, 0, mark);
      if (reading.problem?.key === 'no_decimals') return { problem: { key: 'not_whole' } };
      return reading.problem?.key === 'not_an_amount'
        ? { problem: { key: 'not_a_number' } }
        : reading;
    });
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

  isActive(): boolean {
    const isRetired = this.truth('archived') || RETIRED.test(this.text('status') ?? '');
    return (this.truth('active') ?? true) && !isRetired;
  }

  private truth(field: ImportField): boolean | undefined {
    const text = this.text(field);
    if (text === undefined) return undefined;
    if (/^(?:0|false|falso|no?|inactive)$/.test(foldText(text))) return false;
    return (
      /^(?:1|true|verdadero|y|yes|si|x|active)$/.test(foldText(text)) ||
      this.unreadable(field, text)
    );
  }
}
