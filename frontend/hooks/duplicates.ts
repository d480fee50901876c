import type { Customer, CustomerProfile } from '@optical-shop/domain/customers';
import type { Doctor } from '@optical-shop/domain/doctors';
import {
  namesakeQuery,
  type MergePreview,
  type NamesakeQuery,
} from '@optical-shop/domain/duplicates';
import type { Page } from '@optical-shop/domain/fields';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchCustomerNamesakes,
  fetchDoctorNamesakes,
  fetchMergePreview,
  postMerge,
} from '../services/api/duplicates';
import { queryClient } from '../services/query-client';
import { keepCustomer } from './customers';
import { afterWrite, type Topic } from './topics';
import { useDebounced } from './useDebounced';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

const TYPING_PAUSE_MS = 200;

/** A hint never blocks, so a failure to fetch it shows nothing. */
function useNamesakes<Person>(
  topic: Topic,
  fetchNamesakes: (person: NamesakeQuery) => Promise<Page<Person>>,
  typedName: string,
  born?: unknown,
): Person[] {
  const name = useDebounced(typedName.trim(), TYPING_PAUSE_MS);
  // A birth date that is still being typed counts as none.
  const birth_date = namesakeQuery.shape.birth_date.safeParse(born).data ?? undefined;
  const query = useQuery({
    queryKey: [topic, 'search', 'namesakes', name, birth_date],
    queryFn: () => fetchNamesakes({ name, birth_date }),
    enabled: namesakeQuery.shape.name.safeParse(name).success,
  });
  return query.data?.items ?? [];
}

export function useCustomerNamesakes(name: string, born: unknown): Customer[] {
  return useNamesakes('customers', fetchCustomerNamesakes, name, born);
}

export function useDoctorNamesakes(name: string): Doctor[] {
  return useNamesakes('doctors', fetchDoctorNamesakes, name);
}

/** Never from the cache: what is confirmed must be what the server holds now. */
export function useMergePreview(id: string, fromId: string): UseQueryResult<MergePreview> {
  return useQuery({
    queryKey: ['reports', 'search', 'merge', id, fromId],
    queryFn: () => fetchMergePreview(id, fromId),
    gcTime: 0,
  });
}

export function useMerge(
  id: string,
  fromId: string,
  handlers: WriteHandlers<CustomerProfile>,
): Write<void> {
  return useWrite({
    ...handlers,
    send: (_: void, key) => postMerge(id, fromId, key),
    refresh: afterWrite.order,
    keep(customer) {
      queryClient.removeQueries({ queryKey: ['customers', 'one', fromId] });
      keepCustomer(customer);
    },
  });
}
