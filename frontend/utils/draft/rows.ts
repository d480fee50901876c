import type { Eye } from '@optical-shop/domain/orders';
import { isImplied } from '@optical-shop/domain/pairs';
import { placeFor } from './add-goods';
import { areTwins, nextLineKey } from './lines';
import { isService, withLikelyUses, withoutLines, type Goods } from './pairs';
import type { Draft, DraftLine } from './schema';

/** What the editor draws as one: a line, or the right and the left line of a lens for both eyes. */
export interface Row {
  line: DraftLine;
  twin?: DraftLine;
  /** Where `line` stands among the draft's lines. */
  index: number;
}

export function rowsOf(lines: readonly DraftLine[]): Row[] {
  const rows: Row[] = [];
  lines.forEach((line, index) => {
    const last = rows.at(-1);
    const joins = last && !last.twin && last.line.both_eyes && line.both_eyes;
    if (joins && areTwins(last.line, line)) last.twin = line;
    else rows.push({ line, index });
  });
  return rows;
}

export function withLinesChanged(
  { lines, pairs }: Goods,
  keys: readonly number[],
  changes: Partial<DraftLine>,
): Goods {
  const changed = lines.map((line) => (keys.includes(line.key) ? { ...line, ...changes } : line));
  return withLikelyUses({ lines: changed, pairs });
}

/** A press on a row's R or L. With both down it is two lines, and a service for an eye is a lens. */
export function withEyePressed(goods: Draft, { line, twin }: Omit<Row, 'index'>, eye: Eye): Goods {
  const keys = [line.key];
  if (twin) return withoutLines(goods, [eye === 'right' ? line.key : twin.key]);
  if (line.eye === eye) return withLinesChanged(goods, keys, { eye: null, both_eyes: false });
  if (line.eye) {
    const right = { ...line, eye: 'right', both_eyes: true } as const;
    const both = [right, { ...right, key: nextLineKey(goods.lines), eye: 'left' } as const];
    return {
      pairs: goods.pairs,
      lines: goods.lines.flatMap((old) => (old.key === line.key ? both : old)),
    };
  }
  if (line.pair !== null || !isService(line) || isImplied(goods.pairs))
    return withLinesChanged(goods, keys, { eye });
  const placed = placeFor(goods, { ...line, category: 'lens' });
  return withLinesChanged(placed, keys, { eye, pair: placed.key });
}
