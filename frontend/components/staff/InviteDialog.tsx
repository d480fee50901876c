import { newInviteSchema } from '@optical-shop/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { SentMail } from '../../hooks/accounts';
import { useSendInvite } from '../../hooks/staff';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { FormEmail } from '../accounts/fields';
import { FormDialog } from '../ui/FormDialog';
import { FormRole } from './FormRole';

interface Props {
  onSent: (mail: SentMail) => void;
  onClose: () => void;
}

export function InviteDialog({ onSent, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(newInviteSchema, { email: '', role: 'staff' });
  const send = useSendInvite({ form, onDone: onSent });
  return (
    <FormDialog
      title={t('staff.inviteTitle')}
      tone="violet"
      saveLabel={t('staff.sendInvite')}
      form={form}
      onSubmit={send.run}
      pending={send.pending}
      onClose={onClose}
    >
      <FormEmail form={form} name="email" autoComplete="off" autoFocus />
      <FormRole form={form} name="role" />
    </FormDialog>
  );
}
