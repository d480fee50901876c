import type {
  Prescription,
  PrescriptionKind,
  PrescriptionValues,
} from '@optical-shop/domain/prescriptions';
import { skipToken, useQuery } from '@tanstack/react-query';
import { fetchOrder } from '../../services/api/orders';
import type { Prescribed } from '../../utils/draft/add-goods';
import { PRESCRIPTION_FIELDS } from '../../utils/draft/prescriptions';
import type { Draft, EditedOrder } from '../../utils/draft/schema';
import { usePrescriptions } from '../prescriptions';
import { useSteady } from '../useSteady';

export interface Sought {
  kind: PrescriptionKind;
  customerId: string | undefined;
  id: string | null;
  editing: EditedOrder | null;
}

export interface Found {
  /** The customer's, of this kind, newest first. */
  prescriptions: Prescription[];
  /** A stored list may lack the newest, so it counts only while offline. */
  isKnown: boolean;
  chosen: Prescription | undefined;
  /** What the order will be made to. */
  values: PrescriptionValues | undefined;
}

export function useDraftPrescription({ kind, customerId, id, editing }: Sought): Found {
  const fields = PRESCRIPTION_FIELDS[kind];
  const { items: prescriptions, query } = usePrescriptions(customerId, kind);
  const chosen = prescriptions.find((one) => one.id === id);
  // A saved order keeps its own copy, which a later correction has not changed.
  const orderId = id && editing?.[fields.id] === id ? editing.id : undefined;
  const order = useQuery({
    queryKey: ['orders', 'one', orderId],
    queryFn: orderId ? () => fetchOrder(orderId) : skipToken,
  }).data;
  const values = (order?.[fields.id] === id ? order[fields.copy] : chosen) ?? undefined;
  return { prescriptions, isKnown: query.isFetchedAfterMount || query.isPaused, chosen, values };
}

function useValues(draft: Draft, kind: PrescriptionKind): PrescriptionValues | undefined {
  const { id, awaits } = PRESCRIPTION_FIELDS[kind];
  const { customer, editing } = draft;
  const found = useDraftPrescription({ kind, customerId: customer?.id, id: draft[id], editing });
  return draft[awaits] ? found.prescriptions[0] : found.values;
}

export function usePrescribed(draft: Draft): Prescribed {
  return useSteady({
    glasses: useValues(draft, 'glasses'),
    contact_lenses: useValues(draft, 'contact_lenses'),
  });
}
