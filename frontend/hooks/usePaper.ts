import { useShop } from '../context/account';
import { useTranslation } from '../context/wording';
import type { Paper } from '../utils/documents/frame';
import { useShopLogo } from './shop';
import { useLanguage } from './useLanguage';
import { useShopFormat } from './useShopFormat';

export function usePaper(): Paper {
  const { t } = useTranslation();
  return { ...useShopFormat(), shop: useShop(), logo: useShopLogo(), language: useLanguage(), t };
}
