import type { MessageKey, MessageValues } from '@optical-shop/domain/messages';
import type { Side } from '@optical-shop/domain/prescriptions';
import { Refusal } from '../http/refusal';

/** A CSV file holds only text; a workbook also holds numbers, days and truth values. */
export type Cell = string | number | boolean | Date | null;

export interface TableRow {
  /** As a spreadsheet shows it. */
  number: number;
  cells: Cell[];
  /** In a header, the eye that the row above it named first. */
  firstEye?: Side;
}

/** A CSV file with its separator, or a workbook's sheet with its name. */
export interface Table {
  rows: TableRow[];
  separator?: string;
  name?: string;
  /** The currency signs that a workbook shows beside its numbers. */
  signs: string[];
}

/** A title and notes may stand above the header, but not more than this many rows of them. */
export const HEADER_WITHIN = 30;
export const MOST_COLUMNS = 500;

export function isBlank(cell: Cell | undefined): boolean {
  return cell === undefined || cell === null || (typeof cell === 'string' && cell.trim() === '');
}

export function unreadable(key: MessageKey = 'unreadable_file', values?: MessageValues): Refusal {
  return new Refusal(422, 'unreadable_file', { key, values });
}

export function tooLarge(key: MessageKey): Refusal {
  return new Refusal(413, 'too_large', { key });
}
