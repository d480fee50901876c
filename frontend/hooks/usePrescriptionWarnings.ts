import {
  newPrescriptionSchema,
  type PrescriptionEntry,
} from '@optical-shop/domain/prescription-entry';
import { flippedSigns, likelySlips, type Slip } from '@optical-shop/domain/prescription-warnings';
import type { Prescription } from '@optical-shop/domain/prescriptions';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { PrescriptionForm } from '../utils/prescription-form';
import { useDebounced } from './useDebounced';

/** Long enough that the -12 on the way to -125 raises nothing. */
const PAUSE_MS = 400;

interface Warnings {
  slips: Slip[];
  last?: Prescription;
  /** Shows this entry's warnings at once, and answers whether any was not in view before. */
  revealsMore: (entry: PrescriptionEntry) => boolean;
}

/**
 * The likely slips in a form, against the last of the other prescriptions (newest first) before it,
 * and against what is `saved` when one is being corrected.
 */
export function usePrescriptionWarnings(
  form: PrescriptionForm,
  others: Prescription[],
  saved: Prescription | undefined,
): Warnings {
  const typing = useWatch({ control: form.control });
  const paused = useDebounced(typing, PAUSE_MS);
  const [checked, setChecked] = useState<{ entry: PrescriptionEntry; typing: object }>();
  const lastBefore = (day: string | undefined): Prescription | undefined =>
    others.find(({ date }) => !day || date <= day);
  const slipsOf = (entry: PrescriptionEntry): Slip[] => [
    ...(saved ? flippedSigns(saved, entry) : []),
    ...likelySlips(entry, lastBefore(entry.date)),
  ];
  const shown =
    checked?.typing === typing ? checked.entry : newPrescriptionSchema.safeParse(paused).data;
  const slips = shown ? slipsOf(shown) : [];

  function revealsMore(entry: PrescriptionEntry): boolean {
    setChecked({ entry, typing });
    return slipsOf(entry).some(
      ({ kind, side }) => !slips.some((slip) => slip.kind === kind && slip.side === side),
    );
  }
  return { slips, last: lastBefore(paused.date), revealsMore };
}
