import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { addresses } from '../../utils/addresses';
import { Button } from '../ui/Button';

export function BackToSignIn({ tone }: { tone?: Tone }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      kind="plain"
      tone={tone}
      label={t('accounts.backToSignIn')}
      onPress={() => router.dismissTo(addresses.signIn())}
    />
  );
}
