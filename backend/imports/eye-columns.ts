// Record cards head their columns SPH, CYL, AXIS twice over, perhaps under a row that names the eyes.
import type { ImportField } from '@optical-shop/domain/imports';
import type { Side } from '@optical-shop/domain/prescriptions';
import { eyeNamedBy, meaningOf } from './headers';
import { HEADER_WITHIN, isBlank, MOST_COLUMNS, type Cell, type TableRow } from './table';

/** `sph` for a header that names that figure and no eye. */
function bareFigure(cell: Cell): string | undefined {
  return /^r_(.+)/.exec(meaningOf('customers', `right ${String(cell)}`)?.field ?? '')?.[1];
}

/** The columns, by index, whose figure comes twice. The first of each is for `firstEye`. */
export function pairedFigures({ cells, firstEye = 'r' }: TableRow): Map<number, ImportField> {
  const figures = cells.slice(0, MOST_COLUMNS).map(bareFigure);
  const fields = new Map<number, ImportField>();
  for (const figure of new Set(figures)) {
    const places = figures.flatMap((other, index) => (other === figure ? [index] : []));
    if (figure === undefined || places.length !== 2) continue;
    const sides: Side[] = firstEye === 'r' ? ['r', 'l'] : ['l', 'r'];
    places.forEach((index, nth) => fields.set(index, `${sides[nth]}_${figure}` as ImportField));
  }
  return fields;
}

/** Makes one row of a header that stands on two, the upper of which names the eyes. */
export function joinEyeRows(rows: TableRow[]): TableRow[] {
  const at = rows.slice(0, HEADER_WITHIN).findIndex((row) => pairedFigures(row).size > 0);
  const [upper, lower] = at > 0 ? rows.slice(at - 1, at + 1) : [];
  if (!upper || !lower) return rows;
  const eyes = upper.cells.slice(0, MOST_COLUMNS).map((cell) => eyeNamedBy(String(cell)));
  const firstEye = eyes.find(Boolean);
  if (!firstEye) return rows;
  const width = Math.max(upper.cells.length, lower.cells.length);
  const cells = Array.from({ length: width }, (_, index) => {
    const [above = null, below = null] = [upper.cells[index], lower.cells[index]];
    return isBlank(below) && !eyes[index] ? above : below;
  });
  return rows.toSpliced(at - 1, 2, { number: lower.number, cells, firstEye });
}
