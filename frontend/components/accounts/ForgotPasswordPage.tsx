import { addressSchema } from '@optical-shop/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useLinkRequest, type SentMail } from '../../hooks/accounts';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { BackToSignIn } from './BackToSignIn';
import { Entrance } from './Entrance';
import { FormEmail } from './fields';
import { MailNotice } from './MailNotice';

export function ForgotPasswordPage(): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(addressSchema, { email: '' });
  const [mail, setMail] = useState<SentMail>();
  const reset = useLinkRequest('password-reset', setMail);
  const submit = (): void => void form.handleSubmit(reset.run)();
  return (
    <Entrance
      title={t('accounts.forgot.title')}
      subtitle={t('accounts.forgot.subtitle')}
      onSubmit={submit}
    >
      <FormEmail form={form} name="email" />
      {reset.refusal ? (
        <Notice message={reset.refusal.message} />
      ) : (
        mail && <MailNotice mail={mail} />
      )}
      <Button
        kind={mail ? 'outline' : 'solid'}
        label={t(mail ? 'accounts.sendAgain' : 'accounts.forgot.action')}
        busy={reset.pending}
        onPress={submit}
      />
      <BackToSignIn />
    </Entrance>
  );
}
