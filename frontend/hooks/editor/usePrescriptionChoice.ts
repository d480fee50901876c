import type { Prescription } from '@optical-shop/domain/prescriptions';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { showFailure } from '../../services/toasts';
import type { ChangeDraft } from '../../utils/draft/draft';
import {
  PRESCRIPTION_FIELDS,
  withPrescriber,
  withPrescription,
  type PrescriptionSlot,
} from '../../utils/draft/prescriptions';
import type { Named } from '../../utils/draft/schema';
import { prescriberOf } from './start-draft';
import { useDraftPrescription, type Found, type Sought } from './useDraftPrescriptions';

interface Choice extends Found {
  choose: (prescription: Prescription | undefined) => void;
}

/** The newest is filled in while the order needs one, unless someone has chosen. */
export function usePrescriptionChoice(
  slot: PrescriptionSlot & Sought,
  change: ChangeDraft,
): Choice {
  const { kind, awaits, needed, filledIn } = slot;
  const found = useDraftPrescription(slot);
  const { chosen } = found;
  const newest = awaits && found.isKnown ? found.prescriptions[0] : undefined;
  // Asked for ahead, so that Save straight after the lenses finds the doctor there too.
  const prescriber = useQuery({
    queryKey: ['doctors', 'search', 'prescriber', newest?.doctor_id],
    queryFn: newest?.doctor_id ? () => prescriberOf(newest) : skipToken,
    networkMode: 'always',
  }).data;

  function choose(prescription: Prescription | undefined): void {
    change((now) => withPrescription(now, chosen, prescription, kind));
    if (!prescription) return;
    const fillDoctor = (doctor: Named | null): void =>
      change((now) => withPrescriber(now, prescription.id, doctor));
    if (prescriber && prescriber.id === prescription.doctor_id) fillDoctor(prescriber);
    else prescriberOf(prescription).then(fillDoctor, showFailure);
  }

  const offer = needed ? newest : undefined;
  const fillIn = useEffectEvent((prescription: Prescription) => {
    choose(prescription);
    change(({ filled_in }) => ({ filled_in: [...filled_in, kind] }));
  });
  useEffect(() => {
    if (offer) fillIn(offer);
  }, [offer]);

  const isSpare = filledIn && !needed;
  const withdraw = useEffectEvent(() => {
    choose(undefined);
    change({ [PRESCRIPTION_FIELDS[kind].awaits]: true });
  });
  useEffect(() => {
    if (isSpare) withdraw();
  }, [isSpare]);

  return { ...found, choose };
}
