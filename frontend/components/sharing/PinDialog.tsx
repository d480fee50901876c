import { ownNameSchema } from '@optical-shop/domain/accounts';
import { pinChangeSchema } from '@optical-shop/domain/shared-devices';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useSavePin } from '../../hooks/shared-devices';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { showToast } from '../../services/toasts';
import { FormOwnName, FormPassword } from '../accounts/fields';
import { FormDialog } from '../ui/FormDialog';
import { Text } from '../ui/Text';

const schema = pinChangeSchema.extend(ownNameSchema.shape);

export function PinDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  // As it was on opening, so that saving does not add a field just before it closes.
  const [me] = useState(useAccount().me);
  const form = useCheckedForm(schema, { name: '', pin: '', current_password: '' });
  const save = useSavePin({
    form,
    onDone() {
      showToast(t('sharing.pin.saved'));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t(me?.has_pin ? 'sharing.pin.change' : 'sharing.pin.choose')}
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
    >
      <Text variant="small" tone="muted">
        {t('sharing.pin.hint')}
      </Text>
      {!me?.name && <FormOwnName form={form} name="name" />}
      {me?.has_pin && me.has_password && (
        <FormPassword form={form} name="current_password" label={t('accounts.password')} />
      )}
      <FormPassword
        form={form}
        name="pin"
        label={t('sharing.pin.label')}
        hint={t('sharing.pin.rule')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
    </FormDialog>
  );
}
