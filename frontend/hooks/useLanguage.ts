import { languageOf, type Language } from '@optical-shop/domain/messages';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return languageOf(useTranslation().i18n.language);
}
