import type { MessageKey, MessageValues } from '@optical-shop/domain/messages';
import { Refusal } from '../http/refusal';

/** A CSV file holds only text; a workbook also holds numbers, days and truth values. */
export type Cell = string | number | boolean | Date | null;

export interface TableRow {
  /** As a spreadsheet shows it. */
  number: number;
  cells: Cell[];
}

/** A CSV file with its separator, or a workbook's sheet with its name. */
export interface Table {
  rows: TableRow[];
  separator?: string;
  name?: string;
}

/** A title and notes may stand above the header, but not more than this many rows of them. */
export const HEADER_WITHIN = 30;

export function isBlank(cell: Cell | undefined): boolean {
  return cell === undefined || cell === null || (typeof cell === 'string' && cell.trim() === '');
}

export function unreadable(key: MessageKey = 'unreadable_file', values?: MessageValues): Refusal {
  return new Refusal(422, 'unreadable_file', { key, values });
}

export function tooLarge(key: MessageKey): Refusal {
  return new Refusal(413, 'too_large', { key });
}
