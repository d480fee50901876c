import { addressSchema, credentialsSchema } from '@optical-shop/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useLinkRequest, usePasswordSignIn, useSignUp, type SentMail } from '../../hooks/accounts';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useNavigate } from '../../hooks/navigation';
import { addresses } from '../../utils/addresses';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Entrance } from './Entrance';
import { FormEmail, FormPassword } from './fields';
import { MailNotice } from './MailNotice';

export function SignInPage({ onBackToNames }: { onBackToNames?: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const form = useCheckedForm(credentialsSchema, { email: '', password: '' });
  const [mail, setMail] = useState<SentMail>();
  const byPassword = usePasswordSignIn();
  const byLink = useLinkRequest('magic-link', setMail);
  const confirmation = useSignUp(setMail);
  const refusal = byPassword.refusal ?? byLink.refusal ?? confirmation.refusal;

  function attempt<Input>(run: (input: Input) => void): (input: Input) => void {
    return (input) => {
      setMail(undefined);
      for (const earlier of [byPassword, byLink, confirmation])
        if (earlier.refusal) earlier.reset();
      run(input);
    };
  }

  async function askForLink(): Promise<void> {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    attempt(byLink.run)(addressSchema.parse(form.getValues()));
  }

  const submit = (): void => void form.handleSubmit(attempt(byPassword.run))();
  return (
    <Entrance
      title={t('common.appName')}
      subtitle={t('accounts.signIn.subtitle')}
      onSubmit={submit}
    >
      <FormEmail form={form} name="email" />
      <FormPassword form={form} name="password" label={t('accounts.password')} />
      {refusal && (
        <Notice message={refusal.message}>
          {refusal.code === 'email_unverified' && (
            <Button
              kind="outline"
              label={t('accounts.signIn.confirmAgain')}
              onPress={() => void form.handleSubmit(attempt(confirmation.run))()}
            />
          )}
        </Notice>
      )}
      {mail && <MailNotice mail={mail} />}
      <Button
        label={t('accounts.signIn.action')}
        busy={byPassword.pending || confirmation.pending}
        onPress={submit}
      />
      <Button
        kind="outline"
        icon="mail-outline"
        label={t('accounts.signIn.byLink')}
        busy={byLink.pending}
        onPress={() => void askForLink()}
      />
      <Box className="flex-row flex-wrap justify-center">
        <Button
          kind="plain"
          label={t('accounts.signIn.forgot')}
          onPress={() => navigate(addresses.forgotPassword())}
        />
        <Button
          kind="plain"
          label={t(onBackToNames ? 'sharing.lock.backToNames' : 'accounts.signIn.newHere')}
          onPress={onBackToNames ?? (() => navigate(addresses.signUp()))}
        />
      </Box>
    </Entrance>
  );
}
