import type { Reader } from '@optical-shop/domain/documents/model';
import { useShop } from '../context/account';
import { useLanguage } from './useLanguage';
import { useShopFormat } from './useShopFormat';

/** For a document, and for a screen that shows the same figures under the same names. */
export function useReader(): Reader {
  const { locale, day } = useShopFormat();
  return { shop: useShop(), language: useLanguage(), locale, day };
}
