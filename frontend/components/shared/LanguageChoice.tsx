import type { Language } from '@optical-shop/domain/messages';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useLanguage } from '../../hooks/useLanguage';
import { chooseLanguage } from '../../services/language';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';

/** Each in its own words, so that it can be found from the other. */
const NAMES: [Language, string][] = [
  ['en', 'English'],
  ['es', 'Español'],
];

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const current = useLanguage();
  return (
    <Box
      role="group"
      aria-label={t('common.menu.language')}
      className="flex-row justify-center gap-2"
    >
      {NAMES.map(([language, name]) => (
        <Chip
          key={language}
          label={name}
          selected={language === current}
          onPress={() => void chooseLanguage(language)}
        />
      ))}
    </Box>
  );
}
