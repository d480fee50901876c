import type { Language } from '@optical-shop/domain/messages';
import { useTranslation } from '../context/wording';

export function useLanguage(): Language {
  return useTranslation().language;
}
