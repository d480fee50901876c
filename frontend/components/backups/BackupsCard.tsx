import type { BackupStatus } from '@optical-shop/domain/backups';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useBackups } from '../../hooks/upkeep';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Card } from '../ui/Card';
import { LabelValue } from '../ui/LabelValue';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { BackupTrouble } from './BackupWarning';
import { DownloadBackup } from './DownloadBackup';

export function BackupsCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('upkeep.backups.title')} className="gap-3">
      <Loaded query={useBackups()}>
        {(status) =>
          status.automatic ? (
            <BackupFacts status={status} />
          ) : (
            <Text tone="muted">{t('upkeep.backups.onPostgres')}</Text>
          )
        }
      </Loaded>
    </Card>
  );
}

function BackupFacts({ status }: { status: BackupStatus }): ReactElement {
  const { t } = useTranslation();
  const { instant } = useShopFormat();
  const when = (at: string | null): string => (at ? instant(at) : t('upkeep.backups.none'));
  return (
    <>
      <BackupTrouble status={status} />
      <LabelValue label={t('upkeep.backups.newest')} value={when(status.newest_at)} />
      <LabelValue label={t('upkeep.backups.leftDisk')} value={when(status.left_disk_at)} />
      {status.repaired_at && (
        <Text variant="small" tone="amber">
          {t('upkeep.backups.repaired', { when: instant(status.repaired_at) })}
        </Text>
      )}
      {status.can_download && <DownloadBackup />}
    </>
  );
}
