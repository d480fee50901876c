import { signUpSchema } from '@optical-shop/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useSignUp, type SentMail } from '../../hooks/accounts';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { BackToSignIn } from './BackToSignIn';
import { Entrance } from './Entrance';
import { FormEmail, FormPassword } from './fields';
import { MailNotice } from './MailNotice';

export function SignUpPage(): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(signUpSchema, { email: '', password: '' });
  const [mail, setMail] = useState<SentMail>();
  const signUp = useSignUp(setMail);
  const submit = (): void => void form.handleSubmit(signUp.run)();
  return (
    <Entrance
      tone="emerald"
      title={t('accounts.signUp.title')}
      subtitle={t('accounts.signUp.subtitle')}
      onSubmit={submit}
    >
      <FormEmail form={form} name="email" />
      <FormPassword form={form} name="password" label={t('accounts.password')} isNew />
      {signUp.refusal ? (
        <Notice message={signUp.refusal.message} />
      ) : (
        mail && <MailNotice mail={mail} />
      )}
      <Button
        tone="emerald"
        kind={mail ? 'outline' : 'solid'}
        label={t(mail ? 'accounts.sendAgain' : 'accounts.signUp.action')}
        busy={signUp.pending}
        onPress={submit}
      />
      <BackToSignIn tone="emerald" />
    </Entrance>
  );
}
