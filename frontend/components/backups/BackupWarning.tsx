import type { BackupStatus } from '@optical-shop/domain/backups';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useBackups } from '../../hooks/upkeep';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { DownloadBackup } from './DownloadBackup';

const toneOf = ({ warning }: BackupStatus): 'amber' | 'red' =>
  warning === 'one_disk' ? 'amber' : 'red';

/** What is wrong with the backups, and what to do about it. */
export function BackupTrouble({ status }: { status: BackupStatus }): ReactElement | null {
  const { t } = useTranslation();
  const { warning, left_disk_at, can_download } = status;
  if (!warning) return null;
  const title = warning === 'one_disk' && left_disk_at ? 'one_disk_lately' : warning;
  const advice = warning === 'one_disk' && can_download ? 'download' : warning;
  return (
    <Box className="flex-row gap-2">
      <Icon name="warning" tone={toneOf(status)} />
      <Box className="flex-1">
        <Text weight="semibold" tone={toneOf(status)}>
          {t(`upkeep.warnings.${title}`)}
        </Text>
        <Text variant="small" tone="muted">
          {t(`upkeep.advice.${advice}`)}
        </Text>
      </Box>
    </Box>
  );
}

/** For the owner's Home. A shop with nothing in it yet has nothing to lose with its disk. */
export function BackupWarning({ isEmpty }: { isEmpty: boolean }): ReactElement | null {
  const status = useBackups().data;
  if (!status?.warning || (isEmpty && status.warning === 'one_disk')) return null;
  return (
    <Card edge={toneOf(status)} className="flex-row flex-wrap items-center gap-3">
      <Box className="grow basis-64">
        <BackupTrouble status={status} />
      </Box>
      {status.can_download && status.warning !== 'damaged' && <DownloadBackup />}
    </Card>
  );
}
