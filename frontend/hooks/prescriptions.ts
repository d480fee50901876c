import { changeBetween, type PrescriptionEntry } from '@optical-shop/domain/prescription-entry';
import type { Prescription, PrescriptionKind } from '@optical-shop/domain/prescriptions';
import {
  fetchPrescriptions,
  patchPrescription,
  postPrescription,
  removePrescription,
} from '../services/api/prescriptions';
import { afterWrite } from './topics';
import { usePagedList, type Paged } from './usePagedList';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

/** Those of one kind, newest first. */
export function usePrescriptions(
  customerId: string | undefined,
  kind: PrescriptionKind = 'glasses',
): Paged<Prescription> {
  const list = usePagedList(
    ['prescriptions', 'list', customerId, ...(kind === 'glasses' ? [] : [kind])],
    (cursor) => fetchPrescriptions(customerId ?? '', cursor, kind),
    { enabled: customerId !== undefined },
  );
  // A list keeps its last rows while the next load, and these would be someone else's.
  return list.query.isPlaceholderData ? { ...list, items: [] } : list;
}

interface Saving {
  entry: PrescriptionEntry;
  /** The stored values that the person knows of, and so may replace. */
  known?: Prescription;
}

/** Corrects the prescription that was `seen`, or without one adds to the customer's. */
export function useSavePrescription(
  customerId: string,
  seen: Prescription | undefined,
  handlers: WriteHandlers<Prescription>,
): Write<Saving> {
  return useWrite<Saving, Prescription>({
    ...handlers,
    send: ({ entry, known }, key) =>
      seen
        ? patchPrescription(seen.id, changeBetween(seen, entry, known))
        : postPrescription(customerId, entry, key),
    refresh: afterWrite.prescription,
  });
}

export function useRemovePrescription(id: string, onDone: () => void): Write<void> {
  return useWrite({ send: () => removePrescription(id), refresh: afterWrite.prescription, onDone });
}
