import { fetchCustomers } from '../services/api/customers';
import { fetchDoctors } from '../services/api/doctors';
import { fetchItemPage } from '../services/api/inventory';
import { useDebounced } from './useDebounced';
import { useLiveQuery } from './useLiveQuery';

const NAMED = 3;

const SEARCHES = {
  customers: (q: string) => fetchCustomers({ q, inactive: true, limit: NAMED }),
  doctors: (q: string) => fetchDoctors({ q, inactive: true, limit: NAMED }),
  items: (q: string) => fetchItemPage({ q, inactive: 'true', limit: NAMED }),
};

export type Searched = keyof typeof SEARCHES;

/** The first few names that a search would have found, were they not inactive. */
export function useInactiveMatches(topic: Searched, text: string): string[] {
  const q = useDebounced(text.trim());
  const { data } = useLiveQuery(
    [topic, 'search', 'inactive', q],
    async () =>
      (await SEARCHES[topic](q)).items.flatMap(({ name, active }) => (active ? [] : name)),
    { enabled: q !== '' },
  );
  return data ?? [];
}
