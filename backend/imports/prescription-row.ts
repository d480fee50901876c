import { UNDATED } from '@optical-shop/domain/days';
import { foldText } from '@optical-shop/domain/folding';
import type { ImportField } from '@optical-shop/domain/imports';
import { newDoctorSchema } from '@optical-shop/domain/doctors';
import {
  newPrescriptionSchema,
  RANGES,
  soundPrescriptionSchema,
  type FigureKind,
  type PrescriptionEntry,
} from '@optical-shop/domain/prescription-entry';
import { readFigure, showFigure } from '@optical-shop/domain/prescription-figures';
import { readPasted } from '@optical-shop/domain/prescription-paste/read-pasted';
import { remembered } from '@optical-shop/domain/remembered';
import type { Shown } from './importer';
import type { RowReader } from './row-reader';

export interface WrittenPrescription {
  values: PrescriptionEntry;
  doctor: string | undefined;
  key: string | undefined;
}

const ABOUT_FIGURES = [
  ...(['prescription_date', 'expires_on', 'prescription_notes', 'doctor'] as const),
  ...(['r_brand', 'l_brand'] as const),
];
const CONTACT_LENSES = /^(?:cl|lc)$|contact|lentilla/;
const GLASSES = /glasses|spec|gafas|anteojos/;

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

const READERS = Object.fromEntries(
  (Object.keys(RANGES) as FigureKind[]).map((kind) => [
    kind,
    remembered((text: string) => readFigure(kind, text)),
  ]),
) as Record<FigureKind, (text: string) => number>;

export function figureOf(
  row: RowReader,
  field: ImportField,
  kind: FigureKind,
  text: string,
): number | undefined {
  // A form shows what it made of a bare 25; in a file nobody would see the guess.
  if (kind === 'sph' && /^\D?25$/.test(text))
    return row.complain(field, { key: 'ambiguous_power', values: { text } });
  const figure = READERS[kind](text);
  return Number.isNaN(figure) ? row.unreadable(field, text) : figure;
}

/** `31.5/32` is right and left, and `60/57` far and near. */
function pairedPds(row: RowReader, text: string): object | undefined {
  const { values, unread } = readPasted(`PD ${text.slice(0, 60)}`);
  const arePds = Object.keys(values).filter((field) => field.endsWith('pd')).length === 2;
  return arePds && unread.length === 0 ? values : row.unreadable('pd', text);
}

function kindOf(row: RowReader): string | undefined {
  const written = foldText(row.text('prescription_kind') ?? '');
  if (CONTACT_LENSES.test(written)) return 'contact_lenses';
  if (written) return GLASSES.test(written) ? 'glasses' : written;
  if (!(['r_bc', 'l_bc', 'r_dia', 'l_dia'] as const).some((field) => row.text(field)))
    return undefined;
  row.remark({ key: 'read_as_contact_lenses' });
  return 'contact_lenses';
}

/** The prescription in a customer's row, if the row has any figure. */
export function readPrescription(row: RowReader): WrittenPrescription | undefined {
  const figures: Record<string, unknown> = {};
  for (const [field, kind] of FIGURES) {
    const source = kind === 'add' && row.text(field) === undefined ? 'add' : field;
    const text = row.text(source);
    if (text === undefined) continue;
    if (field === 'pd' && text.includes('/')) Object.assign(figures, pairedPds(row, text));
    else figures[field] = figureOf(row, source, kind, text);
  }
  if (Object.keys(figures).length === 0) {
    for (const field of ABOUT_FIGURES)
      if (row.text(field) !== undefined) row.leaveOut(field, { key: 'no_figures' });
    return undefined;
  }

  const date = row.day('prescription_date');
  const baseOf = (field: ImportField): string | undefined => {
    const text = row.text(field);
    return text && foldText(text).replace(/^base /, '');
  };
  const written = Object.assign(figures, {
    date: date ?? UNDATED,
    expires_on: row.day('expires_on'),
    r_base: baseOf('r_base'),
    l_base: baseOf('l_base'),
    r_base2: baseOf('r_base2'),
    l_base2: baseOf('l_base2'),
    kind: kindOf(row),
    r_brand: row.text('r_brand'),
    l_brand: row.text('l_brand'),
    notes: row.text('prescription_notes'),
  });
  const values = row.check(
    newPrescriptionSchema,
    written,
    (name) => COLUMN_OF[name] ?? name,
    soundPrescriptionSchema,
  );
  const doctor = row.text('doctor');
  if (doctor) row.check(newDoctorSchema, { name: doctor }, () => 'doctor');
  return values && { values, doctor, key: row.text('prescription_key') };
}

export function shownPrescription({ values: entry, doctor }: WrittenPrescription): Shown {
  const shown = FIGURES.flatMap(([field, kind]) => {
    const figure = entry[field];
    return typeof figure === 'number' ? [[field, showFigure(kind, figure)]] : [];
  });
  return {
    prescription_date: entry.date === UNDATED ? null : entry.date,
    doctor,
    ...(Object.fromEntries(shown) as object),
  };
}
