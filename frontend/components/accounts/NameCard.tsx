import { ownNameSchema } from '@optical-shop/domain/accounts';
import type { ReactElement } from 'react';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useSaveOwnName } from '../../hooks/accounts';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useFormSubmit } from '../../hooks/useSubmit';
import { showToast } from '../../services/toasts';
import { Card } from '../ui/Card';
import { Form } from '../ui/Form';
import { SaveButton } from '../ui/SaveButton';
import { FormOwnName } from './fields';

export function NameCard({ className }: { className: string }): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(ownNameSchema, { name: useAccount().me?.name ?? '' });
  const save = useSaveOwnName({ form, onDone: () => showToast(t('common.saved')) });
  const submit = useFormSubmit(form, save.run);
  return (
    <Card className={className}>
      <Form onSubmit={submit}>
        <FormOwnName form={form} name="name" />
        <SaveButton label={t('accounts.name.save')} busy={save.pending} onPress={submit} />
      </Form>
    </Card>
  );
}
