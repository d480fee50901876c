import { UNDATED } from '../days';
import type { Language } from '../messages';
import { showFigure } from '../prescription-figures';
import {
  SIDES,
  type Prescription,
  type PrescriptionKind,
  type PrescriptionValues,
  type Refraction,
  type Side,
} from '../prescriptions';
import {
  paragraphs,
  present,
  table,
  wordsFor,
  type Reader,
  type ShopDocument,
  type Table,
} from './model';

export type EyePart = 'sph' | 'cyl' | 'axis' | 'add' | 'pd' | 'bc' | 'dia';
export const EYE_PARTS: Record<PrescriptionKind, EyePart[]> = {
  glasses: ['sph', 'cyl', 'axis', 'add', 'pd'],
  contact_lenses: ['sph', 'cyl', 'axis', 'add', 'bc', 'dia'],
};

export interface PrescriptionCells {
  headings: string[];
  rows: {
    side: Side;
    eye: string;
    cells: (string | null)[];
    prism: string | null;
    brand: string | null;
  }[];
  /** The PDs that belong to neither eye. */
  remarks: string[];
}

/** A prescription's figures as text, the same on the screen and on paper. */
export function prescriptionCells(language: Language, values: Refraction): PrescriptionCells {
  const word = wordsFor({ language });
  // An answer kept offline by an earlier release has none of the later fields.
  const { kind = 'glasses' }: Partial<Refraction> = values;
  const parts = EYE_PARTS[kind];
  const rows = SIDES.map((side) => {
    const prisms = (['', '2'] as const).flatMap((nth) => {
      const [prism, base] = [values[`${side}_prism${nth}`], values[`${side}_base${nth}`]];
      const direction = base ? ` ${word(`doc_base_${base}`)}` : '';
      return typeof prism === 'number' ? `${prism.toFixed(2)}Δ${direction}` : [];
    });
    return {
      side,
      eye: word(side === 'r' ? 'doc_right' : 'doc_left'),
      cells: parts.map((part) => {
        const value = values[`${side}_${part}`];
        return value === null ? null : showFigure(part, value);
      }),
      prism: prisms.join(', ') || null,
      brand: values[`${side}_brand`],
    };
  });
  const remarks = (['pd', 'near_pd'] as const).flatMap((name) => {
    const pd = values[name];
    return pd === null ? [] : word(`doc_whole_${name}`, { pd });
  });
  const headings = parts.map((part) =>
    word(part === 'sph' && kind === 'contact_lenses' ? 'doc_power' : `doc_${part}`),
  );
  return { headings, rows, remarks };
}

type Look = Pick<Table, 'title' | 'large'>;

export function prescriptionTable(
  reader: Reader,
  values: PrescriptionValues,
  look: Look,
): Table | null {
  const word = wordsFor(reader);
  const dates = present([
    values.date === UNDATED
      ? word('no_date')
      : word('doc_prescribed_on', { day: reader.day(values.date) }),
    values.expires_on && word('doc_expires_on', { day: reader.day(values.expires_on) }),
  ]);
  return refractionTable(reader, values, look, dates.join(' · '));
}

/** The grid as opticians know it, with a column for prism or brand only when there is one. */
export function refractionTable(
  reader: Reader,
  values: Refraction,
  look: Look,
  dates?: string,
): Table | null {
  const word = wordsFor(reader);
  const { headings, rows, remarks } = prescriptionCells(reader.language, values);
  return table({
    ...look,
    columns: [
      { heading: word('doc_eye') },
      ...headings.map((heading) => ({ heading, kind: 'figure' as const })),
      { heading: word('doc_prism'), kind: 'figure', optional: true },
      { heading: word('doc_lens_brand'), optional: true },
    ],
    rows: rows.map(({ eye, cells, prism, brand }) => [
      eye,
      ...[...cells, prism].map((figure) => (figure === null ? null : { figure })),
      brand,
    ]),
    remarks: present([remarks.join(' · '), dates]),
  });
}

/** The customer's copy, as the prescriber wrote it. */
export function prescriptionSheet(
  reader: Reader,
  customerName: string,
  prescription: Prescription,
): ShopDocument {
  const word = wordsFor(reader);
  return {
    title: word(
      prescription.kind === 'contact_lenses' ? 'doc_contact_prescription' : 'doc_prescription',
    ),
    reference: reader.day(prescription.date),
    subject: customerName,
    facts: [
      [word('doc_customer'), customerName],
      [word('doc_doctor'), prescription.doctor_name],
    ],
    blocks: present([
      prescriptionTable(reader, prescription, { large: true }),
      paragraphs(word('doc_notes'), [prescription.notes]),
    ]),
  };
}
