import { randomBytes } from 'node:crypto';
import type { Insertable } from 'kysely';
import { v7 } from 'uuid';
import type { CreditNoteRow } from '../books/tables';
import type { InsertRows } from '../db/bulk-load';
import type { Authored, ShopRow } from '../db/columns';
import type { Tables } from '../db/tables';
import type { Calendar, Moment } from './calendar';
import type { Chance } from './chance';

/** What every part of the sample shop writes into. */
export interface Books {
  shop_id: string;
  ownerId: string;
  staffIds: string[];
  higherRateId: string;
  /** Credit notes that wait for their numbers. */
  notes: Omit<CreditNoteRow, 'number'>[];
  chance: Chance;
  calendar: Calendar;
  /** An id that sorts as if it had been made at that moment. */
  idAt(moment: Moment): string;
  /** Adds a row that someone entered at that moment. The row can be changed until `flush`. */
  enter<Table extends EntryTable>(
    table: Table,
    moment: Moment,
    fields: Omit<Tables[Table], keyof Entry>,
    author?: string,
  ): Tables[Table];
  add<Table extends keyof Tables>(table: Table, row: Insertable<Tables[Table]>): void;
  flush(): Promise<void>;
}

type Entry = ShopRow & Authored;
type EntryTable = { [T in keyof Tables]: Tables[T] extends Entry ? T : never }[keyof Tables];

export function openBooks(insert: InsertRows, chance: Chance, calendar: Calendar): Books {
  const waiting = new Map<keyof Tables, never[]>();
  // The counter keeps ids apart within the shop, so one draw of random bytes serves them all.
  const random = randomBytes(16);
  let seq = 0;
  const idAt: Books['idAt'] = ({ ms }) => v7({ msecs: ms, seq: seq++, random });
  const [shop_id, higherRateId, ownerId, ...staffIds] = [v7(), v7(), v7(), v7(), v7()];
  const everyone = [...staffIds, ownerId];

  function add(table: keyof Tables, row: object): void {
    const rows = waiting.get(table) ?? [];
    if (rows.push(row as never) === 1) waiting.set(table, rows);
  }

  return {
    ...{ shop_id, higherRateId, ownerId, staffIds, chance, calendar, idAt, add },
    notes: [],
    enter(table, moment, fields, created_by = chance.favour(everyone)) {
      const row = { id: idAt(moment), shop_id, created_by, created_at: moment.instant, ...fields };
      add(table, row);
      return row as never;
    },
    async flush() {
      for (const [table, rows] of waiting) await insert(table, rows);
      waiting.clear();
    },
  };
}
