import type { Prescription, PrescriptionValues } from '@optical-shop/domain/prescriptions';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { fetchOrder } from '../../services/api/orders';
import { showFailure } from '../../services/toasts';
import { withPrescriber, withPrescription, type ChangeDraft } from '../../utils/draft/draft';
import type { EditedOrder } from '../../utils/draft/schema';
import { usePrescriptions } from '../prescriptions';
import { prescriberOf } from './start-draft';

interface Chosen {
  customerId: string;
  prescriptionId: string | null;
  /** The newest is filled in as soon as there is one. */
  awaitsPrescription: boolean;
  editing: EditedOrder | null;
  change: ChangeDraft;
}

interface Choice {
  prescriptions: Prescription[];
  chosen: Prescription | undefined;
  /** What the order will be made to. */
  values: PrescriptionValues | null | undefined;
  choose: (prescription: Prescription | undefined) => void;
}

export function usePrescriptionChoice(draft: Chosen): Choice {
  const { customerId, prescriptionId, awaitsPrescription, editing, change } = draft;
  const { items: prescriptions, query } = usePrescriptions(customerId);
  const chosen = prescriptions.find(({ id }) => id === prescriptionId);
  // A saved order keeps its own copy, which a later correction has not changed.
  const orderId = editing?.prescription_id === prescriptionId ? editing.id : undefined;
  const order = useQuery({
    queryKey: ['orders', 'one', orderId],
    queryFn: orderId ? () => fetchOrder(orderId) : skipToken,
  }).data;

  function choose(prescription: Prescription | undefined): void {
    change((now) => withPrescription(now, chosen, prescription));
    if (!prescription) return;
    prescriberOf(prescription).then(
      (doctor) => change((now) => withPrescriber(now, prescription.id, doctor)),
      showFailure,
    );
  }

  // A stored list may lack the newest, so it counts only while offline.
  const isKnown = query.isFetchedAfterMount || query.isPaused;
  const offer = awaitsPrescription && isKnown ? prescriptions[0] : undefined;
  const fillIn = useEffectEvent(choose);
  useEffect(() => {
    if (offer) fillIn(offer);
  }, [offer]);

  const hasOwnCopy = order?.prescription_id === prescriptionId;
  return { prescriptions, chosen, values: hasOwnCopy ? order.prescription : chosen, choose };
}
