import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { serverAddress, setServerAddress } from '../../services/api/server-address';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

/** Which server the installed app talks to. */
export function ServerChoice(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const [address, setAddress] = useState(serverAddress);
  const [unreadable, setUnreadable] = useState(false);
  const close = (): void => setTyped(null);

  async function save(): Promise<void> {
    const accepted = await setServerAddress(typed ?? '');
    setUnreadable(!accepted);
    setAddress(serverAddress());
    if (accepted) close();
  }

  return (
    <>
      <Button
        kind={address ? 'plain' : 'outline'}
        tone={address ? 'gray' : 'amber'}
        icon="server-outline"
        label={address ? t('accounts.server.current', { address }) : t('accounts.server.choose')}
        onPress={() => setTyped(address)}
      />
      {typed !== null && (
        <Dialog
          title={t('accounts.server.choose')}
          onClose={close}
          footer={<Button label={t('common.save')} onPress={() => void save()} />}
        >
          <TextField
            label={t('accounts.server.label')}
            hint={t('accounts.server.hint')}
            error={unreadable ? t('accounts.server.unreadable') : undefined}
            value={typed}
            onChange={setTyped}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
          />
        </Dialog>
      )}
    </>
  );
}
