import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { tones } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { useImportProgress, type Importing } from '../../hooks/imports';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';

export function Progress({ stage, sent }: Importing): ReactElement {
  const { t } = useTranslation();
  const progress = useImportProgress();

  function words(): string {
    if (!progress?.rows)
      return sent < 1
        ? t('imports.sending', { percent: Math.round(sent * 100) })
        : t('imports.reading');
    const percent = Math.floor((100 * progress.done) / progress.rows);
    return t(stage === 'importing' ? 'imports.saving' : 'imports.checking', { percent });
  }

  return (
    <Box role="status" className="flex-row items-center gap-3">
      <ActivityIndicator color={tones.blue.strong} aria-hidden />
      <Text variant="small" className="shrink">
        {words()}
      </Text>
    </Box>
  );
}
