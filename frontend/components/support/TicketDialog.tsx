import { newTicketSchema } from '@optical-shop/domain/support';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useSendTicket } from '../../hooks/support';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { appInfo } from '../../services/app-info';
import { FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Text } from '../ui/Text';

export function TicketDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [app_info] = useState(appInfo);
  const form = useCheckedForm(newTicketSchema, { subject: '', message: '', app_info });
  const send = useSendTicket({ form, onDone: onClose, onAlreadySaved: onClose });
  return (
    <FormDialog
      title={t('support.newTicket')}
      saveLabel={t('support.send')}
      form={form}
      onSubmit={send.run}
      pending={send.pending}
      onClose={onClose}
    >
      <FormText form={form} name="subject" label={t('support.subject')} autoFocus />
      <FormText form={form} name="message" label={t('support.message')} multiline />
      <Text variant="small" tone="muted">
        {t('support.attached', { facts: Object.values(app_info).filter(Boolean).join(' · ') })}
      </Text>
    </FormDialog>
  );
}
