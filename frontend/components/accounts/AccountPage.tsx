import { passwordChangeSchema } from '@optical-shop/domain/accounts';
import type { ReactElement } from 'react';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useSavePassword } from '../../hooks/accounts';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { goBack } from '../../hooks/navigation';
import { useFormSubmit } from '../../hooks/useSubmit';
import { showToast } from '../../services/toasts';
import { Screen } from '../shared/Screen';
import { PinCard } from '../sharing/PinCard';
import { Card } from '../ui/Card';
import { Form } from '../ui/Form';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';
import { FormPassword } from './fields';
import { NameCard } from './NameCard';

const CARD = 'w-full max-w-xl gap-3 self-center';

export function AccountPage(): ReactElement {
  const { t } = useTranslation();
  const { me, reloadMe } = useAccount();
  const form = useCheckedForm(passwordChangeSchema, { current_password: '', password: '' });
  const save = useSavePassword({
    form,
    async onDone() {
      form.reset();
      showToast(t('accounts.account.saved'));
      await reloadMe();
    },
  });
  const submit = useFormSubmit(form, save.run);
  const task = me?.has_password ? 'change' : 'set';
  return (
    <Screen
      title={t('common.menu.account')}
      subtitle={me?.email}
      tone="blue"
      onBack={goBack}
      scroll
    >
      <NameCard className={CARD} />
      <PinCard className={CARD} />
      <Card title={t(`accounts.account.${task}`)} className={CARD}>
        <Text variant="small" tone="muted">
          {t(`accounts.account.${task}Hint`)}
        </Text>
        <Form onSubmit={submit}>
          {task === 'change' && (
            <FormPassword
              form={form}
              name="current_password"
              label={t('accounts.account.current')}
            />
          )}
          <FormPassword form={form} name="password" label={t('accounts.newPassword')} isNew />
          <SaveButton busy={save.pending} onPress={submit} />
        </Form>
      </Card>
    </Screen>
  );
}
