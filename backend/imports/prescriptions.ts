import { foldText } from '@optical-shop/domain/folding';
import type { ImportField } from '@optical-shop/domain/imports';
import { say } from '@optical-shop/domain/messages';
import {
  newPrescriptionSchema,
  type FigureKind,
  type PrescriptionEntry,
} from '@optical-shop/domain/prescription-entry';
import { readFigure, showFigure } from '@optical-shop/domain/prescription-figures';
import { readPasted } from '@optical-shop/domain/prescription-paste/read-pasted';
import type { RowReader } from './row-reader';

const FIGURES = Object.entries({
  r_sph: 'sph',
  r_cyl: 'cyl',
  r_axis: 'axis',
  r_add: 'add',
  r_pd: 'eye_pd',
  r_prism: 'prism',
  l_sph: 'sph',
  l_cyl: 'cyl',
  l_axis: 'axis',
  l_add: 'add',
  l_pd: 'eye_pd',
  l_prism: 'prism',
  ...{ r_prism2: 'prism', r_bc: 'bc', r_dia: 'dia', l_prism2: 'prism', l_bc: 'bc', l_dia: 'dia' },
  pd: 'pd',
  near_pd: 'pd',
}) as [ImportField & keyof PrescriptionEntry, FigureKind][];

const COLUMN_OF: Partial<Record<string, ImportField>> = {
  kind: 'prescription_kind',
  date: 'prescription_date',
  notes: 'prescription_notes',
};

function figureOf(
  row: RowReader,
  field: ImportField,
  kind: FigureKind,
  text: string,
): number | undefined {
  // A form shows what it made of a bare 25; in a file nobody would see the guess.
  if (kind === 'sph' && /^\D?25$/.test(text))
    return row.complain(field, { key: 'ambiguous_power', values: { text } });
  const figure = readFigure(kind, text);
  return Number.isNaN(figure) ? row.unreadable(field, text) : figure;
}

/** `31.5/32` is right and left, and `60/57` far and near. */
function pairedPds(row: RowReader, text: string): object | undefined {
  const { values, unread } = readPasted(`PD ${text.slice(0, 60)}`);
  const arePds = Object.keys(values).filter((field) => field.endsWith('pd')).length === 2;
  return arePds && unread.length === 0 ? values : row.unreadable('pd', text);
}

/** The prescription in a customer's row, if the row has any figure. */
export function readPrescription(row: RowReader): PrescriptionEntry | undefined {
  const figures: Record<string, unknown> = {};
  for (const [field, kind] of FIGURES) {
    const source = kind === 'add' && row.text(field) === undefined ? 'add' : field;
    const text = row.text(source);
    if (text === undefined) continue;
    if (field === 'pd' && text.includes('/')) Object.assign(figures, pairedPds(row, text));
    else figures[field] = figureOf(row, source, kind, text);
  }
  if (Object.keys(figures).length === 0) return undefined;

  const date = row.day('prescription_date');
  const undated = date ? [] : [say(row.scope.language, 'undated_prescription')];
  const kind = row.text('prescription_kind');
  const baseOf = (field: ImportField): string =>
    foldText(row.text(field) ?? '').replace(/^base /, '');
  const values = Object.assign(figures, {
    date: date ?? row.scope.today,
    expires_on: row.day('expires_on'),
    r_base: baseOf('r_base'),
    l_base: baseOf('l_base'),
    r_base2: baseOf('r_base2'),
    l_base2: baseOf('l_base2'),
    kind: kind && foldText(kind).replace(' ', '_'),
    r_brand: row.text('r_brand'),
    l_brand: row.text('l_brand'),
    notes: [...row.texts('prescription_notes'), ...undated].join('\n'),
  });
  return row.check(newPrescriptionSchema, values, (name) => COLUMN_OF[name] ?? name);
}

export function shownPrescription(entry: PrescriptionEntry): Partial<Record<ImportField, string>> {
  const shown = FIGURES.flatMap(([field, kind]) => {
    const figure = entry[field];
    return typeof figure === 'number' ? [[field, showFigure(kind, figure)]] : [];
  });
  return { prescription_date: entry.date, ...(Object.fromEntries(shown) as object) };
}
