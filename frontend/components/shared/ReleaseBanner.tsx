import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { isNewReleaseReady, onNewRelease, openNewRelease } from '../../services/releases';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The reload is left to the person, who may be in the middle of a sale. */
export function ReleaseBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useSyncExternalStore(onNewRelease, isNewReleaseReady)) return null;
  return (
    <Box
      role="status"
      className="flex-row flex-wrap items-center justify-center gap-x-3 border-b border-gray-200 bg-white px-4 py-1"
    >
      <Text variant="small" weight="semibold">
        {t('common.release.ready')}
      </Text>
      <Button kind="outline" label={t('common.release.open')} onPress={openNewRelease} />
    </Box>
  );
}
