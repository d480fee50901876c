import type {
  Prescription,
  PrescriptionKind,
  PrescriptionValues,
} from '@optical-shop/domain/prescriptions';
import { skipToken, useQuery } from '@tanstack/react-query';
import { fetchOrder } from '../../services/api/orders';
import type { Prescribed } from '../../utils/draft/add-goods';
import { PRESCRIPTION_FIELDS } from '../../utils/draft/prescriptions';
import type { EditedOrder } from '../../utils/draft/schema';
import { usePrescriptions } from '../prescriptions';
import { useSteady } from '../useSteady';
import { useDraftPart, type DraftHandle } from './useDraft';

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

function useValues(handle: DraftHandle, kind: PrescriptionKind): PrescriptionValues | undefined {
  const fields = PRESCRIPTION_FIELDS[kind];
  const customerId = useDraftPart(handle, (draft) => draft.customer?.id);
  const id = useDraftPart(handle, (draft) => draft[fields.id]);
  const editing = useDraftPart(handle, (draft) => draft.editing);
  const awaits = useDraftPart(handle, (draft) => draft[fields.awaits]);
  const found = useDraftPrescription({ kind, customerId, id, editing });
  return awaits ? found.prescriptions[0] : found.values;
}

export function usePrescribed(handle: DraftHandle): Prescribed {
  return useSteady({
    glasses: useValues(handle, 'glasses'),
    contact_lenses: useValues(handle, 'contact_lenses'),
  });
}
