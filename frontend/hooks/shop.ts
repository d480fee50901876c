import type { Regions } from '@optical-shop/domain/shops';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useShop } from '../context/account';
import { fetchLogo, fetchRegions } from '../services/api/shop';
import { useLanguage } from './useLanguage';

/** The logo as a data URL, or null when there is none or it has yet to arrive. */
export function useShopLogo(): string | null {
  const { logo_url } = useShop();
  const { data } = useQuery({
    queryKey: ['shop', 'logo', logo_url],
    queryFn: logo_url ? () => fetchLogo(logo_url) : skipToken,
    staleTime: 'static',
  });
  return data ?? null;
}

export function useRegions(): Regions | undefined {
  const queryKey = ['shop', 'regions', useLanguage()];
  return useQuery({ queryKey, queryFn: fetchRegions, staleTime: Infinity }).data;
}
