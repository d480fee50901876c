import { backupDownloadSchema } from '@optical-shop/domain/backups';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useBackupDownload } from '../../hooks/upkeep';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { showToast } from '../../services/toasts';
import { FormPassword } from '../accounts/fields';
import { Button } from '../ui/Button';
import { FormDialog } from '../ui/FormDialog';
import { Text } from '../ui/Text';

export function DownloadBackup(): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="outline"
        icon="download-outline"
        label={t('upkeep.download.open')}
        onPress={() => setAsking(true)}
        className="self-start"
      />
      {asking && <PasswordDialog onClose={() => setAsking(false)} />}
    </>
  );
}

function PasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(backupDownloadSchema, { password: '' });
  const download = useBackupDownload(form, () => {
    onClose();
    showToast(t('upkeep.download.done'));
  });
  return (
    <FormDialog
      title={t('upkeep.download.open')}
      saveLabel={t('upkeep.download.start')}
      form={form}
      onSubmit={({ password }) => download.run(password)}
      pending={download.pending}
      onClose={onClose}
    >
      <Text>{t('upkeep.download.care')}</Text>
      <FormPassword form={form} name="password" label={t('upkeep.download.password')} autoFocus />
    </FormDialog>
  );
}
