import { foldText } from '@optical-shop/domain/folding';
import type { ImportField } from '@optical-shop/domain/imports';
import type { Change } from './importer';
import type { RowReader } from './row-reader';

type Value = string | number | null;

interface Filling {
  set: Record<string, Value>;
  changes: Change[];
}

/**
 * What a row adds to a record that is already there. It fills blanks and adds to the notes.
 * Where the two differ the shop's value stays, and a remark says so.
 */
export function fillIn<Field extends ImportField>(
  row: RowReader,
  known: Record<NoInfer<Field>, Value> & { name: string },
  stated: Record<Field, Value | undefined>,
  longestNotes = 0,
): Filling {
  const filling: Filling = { set: {}, changes: [] };
  for (const field of Object.keys(stated) as Field[]) {
    const [from, given] = [known[field], stated[field]];
    if (given === null || given === undefined) continue;
    const [had, has] = [foldText(String(from)), foldText(String(given))];
    const isNotes = field.endsWith('notes');
    if (from !== null && (isNotes ? had.includes(has) : had === has)) continue;

    const joined = `${from}\n${given}`;
    if (from !== null && !(isNotes && joined.length <= longestNotes)) {
      row.leaveOut(field, { key: 'value_left_out', values: { name: known.name } });
      continue;
    }
    const to = from === null ? given : joined;
    filling.set[field] = to;
    filling.changes.push({ field, from, to });
  }
  return filling;
}
