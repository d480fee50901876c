import { redeemSchema, type LinkPreview } from '@optical-shop/domain/accounts';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useRedeemLink } from '../../hooks/accounts';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { openLink } from '../../services/links';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { BackToSignIn } from './BackToSignIn';
import { Entrance } from './Entrance';
import { FormOwnName, FormPassword } from './fields';

interface Props {
  token: string;
  link: LinkPreview;
  onUsed: () => void;
}

export function LinkConfirmation({ token, link, onUsed }: Props): ReactElement {
  const { t } = useTranslation();
  const { me } = useAccount();
  const { purpose, email, shop_name: shop } = link;
  const form = useCheckedForm(redeemSchema, { token, name: '', password: '' });
  const redeem = useRedeemLink(token, {
    onDone: onUsed,
    // A reset without a password is marked on its field.
    onRefused: ({ fields }) => !fields.password,
    form,
  });
  const submit = (): void => void form.handleSubmit(redeem.run)();
  const offersPassword =
    purpose !== 'reset' && (link.drops_password || (purpose === 'invite' && !link.has_password));
  const mayHaveApp = Platform.OS === 'web' && navigator.maxTouchPoints > 0;
  return (
    <Entrance
      title={t(`accounts.link.${purpose}.title`, { shop })}
      subtitle={email}
      onSubmit={submit}
    >
      {me && me.email !== email && (
        <Notice tone="amber" message={t('accounts.link.otherAccount', { email: me.email })} />
      )}
      {purpose === 'invite' && <FormOwnName form={form} name="name" />}
      {purpose === 'reset' && (
        <FormPassword form={form} name="password" label={t('accounts.newPassword')} isNew />
      )}
      {offersPassword && link.drops_password && (
        <Notice tone="blue" message={t('accounts.link.passwordDropped')} />
      )}
      {offersPassword && (
        <FormPassword
          form={form}
          name="password"
          label={t('accounts.link.optionalPassword')}
          hint={t('accounts.link.optionalPasswordHint')}
          isNew
        />
      )}
      {redeem.refusal && !redeem.refusal.fields.password && (
        <Notice message={redeem.refusal.message} />
      )}
      <Button label={t(`accounts.link.${purpose}.action`)} busy={redeem.pending} onPress={submit} />
      {mayHaveApp && (
        <Button
          kind="outline"
          icon="tablet-portrait-outline"
          label={t('accounts.link.openApp')}
          onPress={() => void openLink(`opticalshop://link?token=${encodeURIComponent(token)}`)}
        />
      )}
      {redeem.refusal && !me && <BackToSignIn />}
    </Entrance>
  );
}
