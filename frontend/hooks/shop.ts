import type { NewShop, Regions, ShopChange } from '@optical-shop/domain/shops';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useShop } from '../context/account';
import { createShop, fetchLogo, fetchRegions, saveShop } from '../services/api/shop';
import { queryClient } from '../services/query-client';
import { afterWrite } from './topics';
import { useLanguage } from './useLanguage';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

/** It fails at once when offline, so that printing does not wait for the connection. */
function logoQuery(url: string | null): UseQueryOptions<string | null> {
  return {
    queryKey: ['shop', 'logo', url],
    queryFn: () => (url ? fetchLogo(url) : null),
    staleTime: 'static',
    networkMode: 'always',
    retry: false,
  };
}

/** The logo as a data URL, or null when there is none or it has yet to arrive. */
export function useShopLogo(): string | null {
  return useQuery(logoQuery(useShop().logo_url)).data ?? null;
}

/** The same once it has arrived. A document is still printed when it cannot. */
export function loadLogo(url: string | null): Promise<string | null> {
  return queryClient.ensureQueryData(logoQuery(url)).catch(() => null);
}

export function useRegions(): Regions | undefined {
  const queryKey = ['shop', 'regions', useLanguage()];
  return useQuery({ queryKey, queryFn: fetchRegions, staleTime: Infinity }).data;
}

export function useCreateShop(handlers: WriteHandlers): Write<NewShop> {
  return useWrite({ ...handlers, send: createShop });
}

export function useSaveShop(handlers: WriteHandlers): Write<ShopChange> {
  return useWrite({ ...handlers, send: saveShop, refresh: [...afterWrite.shop, 'customers'] });
}
