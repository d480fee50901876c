import type { ReactElement } from 'react';
import { useOnline } from '../../context/connection';
import { useTranslation } from '../../context/wording';
import { Box } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Box
      role="alert"
      className="flex-row flex-wrap items-center justify-center gap-x-2 bg-red-600 px-4 py-2"
    >
      <Icon name="cloud-offline" size={18} tone="white" />
      <Text variant="small" weight="bold" tone="white">
        {t('common.offline.banner')}
      </Text>
      <Text variant="small" tone="white">
        {t('common.offline.bannerHint')}
      </Text>
    </Box>
  );
}
