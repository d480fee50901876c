import { newPrescriptionSchema } from '@optical-shop/domain/prescription-entry';
import { likelySlips, type Slip } from '@optical-shop/domain/prescription-warnings';
import type { Prescription } from '@optical-shop/domain/prescriptions';
import { useWatch } from 'react-hook-form';
import type { PrescriptionForm } from '../utils/prescription-form';
import { useDebounced } from './useDebounced';

/** Long enough that the -12 on the way to -125 raises nothing. */
const PAUSE_MS = 400;

/** The likely slips in a form, against the last of the other prescriptions (newest first) before it. */
export function usePrescriptionWarnings(
  form: PrescriptionForm,
  others: Prescription[],
): { slips: Slip[]; last?: Prescription } {
  const typed = useDebounced(useWatch({ control: form.control }), PAUSE_MS);
  const last = others.find(({ date }) => !typed.date || date <= typed.date);
  const entry = newPrescriptionSchema.safeParse(typed).data;
  return { slips: entry ? likelySlips(entry, last) : [], last };
}
