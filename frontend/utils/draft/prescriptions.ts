import type { Prescription, PrescriptionKind } from '@optical-shop/domain/prescriptions';
import type { Goods } from './pairs';
import type { Draft, Named } from './schema';

export const PRESCRIPTION_FIELDS = {
  glasses: { id: 'prescription_id', awaits: 'awaits_prescription', copy: 'prescription' },
  contact_lenses: {
    id: 'contact_prescription_id',
    awaits: 'awaits_contact_prescription',
    copy: 'contact_prescription',
  },
} as const;

export function needsPrescription({ lines, pairs }: Goods, kind: PrescriptionKind): boolean {
  if (kind === 'glasses') return pairs.length > 0;
  return lines.some(({ category }) => category === 'contact_lens');
}

/** Where a draft stands with one kind of prescription. */
export interface PrescriptionSlot {
  kind: PrescriptionKind;
  id: string | null;
  awaits: boolean;
  needed: boolean;
  filledIn: boolean;
}

export function slotOf(draft: Draft, kind: PrescriptionKind): PrescriptionSlot {
  const fields = PRESCRIPTION_FIELDS[kind];
  return {
    kind,
    id: draft[fields.id],
    // A draft that may already be an order must be sent again just as it was.
    awaits: draft[fields.awaits] && !draft.unanswered,
    needed: needsPrescription(draft, kind),
    filledIn: draft.filled_in.includes(kind),
  };
}

type Written = Pick<Prescription, 'id' | 'doctor_id'> | undefined;

/** The doctor who came with the last prescription goes with it. Any other stays. */
export function withPrescription(
  draft: Draft,
  last: Written,
  next: Written,
  kind: PrescriptionKind = 'glasses',
): Partial<Draft> {
  const { doctor, doctor_by_hand, filled_in } = draft;
  const { id, awaits } = PRESCRIPTION_FIELDS[kind];
  const cameWithIt = !doctor_by_hand && doctor?.id === last?.doctor_id;
  const others = filled_in.filter((other) => other !== kind);
  return {
    [id]: next?.id ?? null,
    [awaits]: false,
    filled_in: others,
    doctor: cameWithIt && doctor?.id !== next?.doctor_id ? null : doctor,
    doctor_by_hand: doctor_by_hand || (doctor !== null && !cameWithIt && others.length === 0),
  };
}

/** A prescription's doctor only ever fills an empty field. */
export function withPrescriber(
  draft: Draft,
  prescriptionId: string,
  doctor: Named | null,
): Partial<Draft> {
  const isFree = !draft.doctor && draft.doctor_search === '';
  const isOnDraft = [draft.prescription_id, draft.contact_prescription_id].includes(prescriptionId);
  return doctor && isFree && isOnDraft ? { doctor } : {};
}
