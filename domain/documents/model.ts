import { say, type Language, type MessageKey, type MessageValues } from '../messages';
import type { Shop } from '../shops';

/** A string is someone's text. An amount is in minor units, and a `figure` is one that we wrote. */
export type Cell = string | number | { amount: number } | { figure: string } | null;

export interface Column {
  heading: string;
  /** A figure aligns right and never breaks. An aside is small print after the cell before it. */
  kind?: 'figure' | 'aside';
  /** A roll has no room for columns, so a figure follows its heading there, or else this. */
  onRoll?: string;
  /** Left out when none of its cells has anything. */
  optional?: boolean;
}

export interface Table {
  kind: 'table';
  title?: string;
  columns: Column[];
  rows: Cell[][];
  /** A last row, in bold. */
  sums?: Cell[];
  /** Lines under the table, kept on its page. */
  remarks?: string[];
  large?: boolean;
}

export interface Sum {
  label: string;
  amount: number;
  strong?: boolean;
}

export type Block =
  | Table
  | { kind: 'sums'; rows: Sum[] }
  | { kind: 'text'; title?: string; paragraphs: string[]; look?: 'warning' | 'small' };

/** What a document says. Its sheet, its receipt roll and its CSV are all drawn from this. */
export interface ShopDocument {
  title: string;
  /** Such as an order's number. */
  reference?: string;
  /** Whom it is about. Pages after the first repeat it, with the title and the reference. */
  subject?: string;
  /** Today's shop, unless the document keeps its own copy. */
  issuer?: { name: string; address: string | null; tax_id: string | null };
  /** ASCII, printed as Code 128. */
  barcode?: string;
  /** One without a value is left out. */
  facts: [label: string, value: string | null | undefined][];
  blocks: Block[];
}

/** Whose document it is, and how its reader writes words, days and figures. */
export interface Reader {
  shop: Shop;
  language: Language;
  locale: string;
  day: (day: string) => string;
}

type Words = (key: MessageKey, values?: MessageValues) => string;

export function wordsFor({ language }: Pick<Reader, 'language'>): Words {
  return (key, values) => say(language, key, values);
}

type Maybe<Part> = Part | false | null | undefined | '';

/** Drops the parts whose condition did not hold. */
export function present<Part>(parts: readonly Maybe<Part>[]): Part[] {
  return parts.filter((part): part is Part => Boolean(part));
}

/** A table less its empty optional columns, or nothing when it has no rows. */
export function table({ columns, rows, sums, ...rest }: Omit<Table, 'kind'>): Table | null {
  if (rows.length === 0) return null;
  const used = columns.map(({ optional }, at) => !optional || rows.some((row) => row[at]));
  const kept = <Part>(parts: Part[]): Part[] => parts.filter((_, at) => used[at]);
  return {
    ...rest,
    kind: 'table',
    columns: kept(columns),
    rows: rows.map(kept),
    sums: sums && kept(sums),
  };
}

export function sums(rows: readonly Maybe<Sum>[]): Block {
  return { kind: 'sums', rows: present(rows) };
}

/** Nothing when every paragraph is blank. */
export function paragraphs(title: string, texts: readonly Maybe<string>[]): Block | null {
  const written = present(texts);
  return written.length > 0 ? { kind: 'text', title, paragraphs: written } : null;
}

export function warning(text: string): Block {
  return { kind: 'text', paragraphs: [text], look: 'warning' };
}
