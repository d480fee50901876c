import type { Prescription } from '@optical-shop/domain/prescriptions';
import { fetchPrescriptions } from '../services/api/prescriptions';
import { usePagedList, type Paged } from './usePagedList';

/** Newest first. */
export function usePrescriptions(customerId: string | undefined): Paged<Prescription> {
  const list = usePagedList(
    ['prescriptions', 'list', customerId],
    (cursor) => fetchPrescriptions(customerId ?? '', cursor),
    { enabled: customerId !== undefined },
  );
  // A list keeps its last rows while the next load, and these would be someone else's.
  return list.query.isPlaceholderData ? { ...list, items: [] } : list;
}
