import type { Language } from '../messages';
import { showAxis, showPower } from '../prescription-figures';
import {
  SIDES,
  type Prescription,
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

export const EYE_PARTS = ['sph', 'cyl', 'axis', 'add', 'pd'] as const;

export interface PrescriptionCells {
  headings: string[];
  rows: { side: Side; eye: string; cells: (string | null)[]; prism: string | null }[];
  /** The PDs that belong to neither eye. */
  remarks: string[];
}

const SHOW = { sph: showPower, cyl: showPower, axis: showAxis, add: showPower, pd: String };

/** A prescription's figures as text, the same on the screen and on paper. */
export function prescriptionCells(language: Language, values: Refraction): PrescriptionCells {
  const word = wordsFor({ language });
  const rows = SIDES.map((side) => {
    const [prism, base] = [values[`${side}_prism`], values[`${side}_base`]];
    const direction = base ? ` ${word(`doc_base_${base}`)}` : '';
    return {
      side,
      eye: word(side === 'r' ? 'doc_right' : 'doc_left'),
      cells: EYE_PARTS.map((part) => {
        const value = values[`${side}_${part}`];
        return value === null ? null : SHOW[part](value);
      }),
      prism: prism === null ? null : `${prism.toFixed(2)}Δ${direction}`,
    };
  });
  const remarks = (['pd', 'near_pd'] as const).flatMap((name) => {
    const pd = values[name];
    return pd === null ? [] : word(`doc_whole_${name}`, { pd });
  });
  return { headings: EYE_PARTS.map((part) => word(`doc_${part}`)), rows, remarks };
}

/** The grid as opticians know it, with a column for prism only when there is one. */
export function prescriptionTable(
  reader: Reader,
  values: PrescriptionValues,
  look: Pick<Table, 'title' | 'large'>,
): Table | null {
  const word = wordsFor(reader);
  const { headings, rows, remarks } = prescriptionCells(reader.language, values);
  const dates = present([
    word('doc_prescribed_on', { day: reader.day(values.date) }),
    values.expires_on && word('doc_expires_on', { day: reader.day(values.expires_on) }),
  ]);
  return table({
    ...look,
    columns: [
      { heading: word('doc_eye') },
      ...headings.map((heading) => ({ heading, kind: 'figure' as const })),
      { heading: word('doc_prism'), kind: 'figure', optional: true },
    ],
    rows: rows.map(({ eye, cells, prism }) => [
      eye,
      ...[...cells, prism].map((figure) => (figure === null ? null : { figure })),
    ]),
    remarks: present([remarks.join(' · '), dates.join(' · ')]),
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
    title: word('doc_prescription'),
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
