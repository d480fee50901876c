import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '../components/shared/Screen';
import { EmptyState } from '../components/ui/EmptyState';
import { useTranslation } from '../context/wording';
import { useLandingAddress } from '../hooks/navigation';

export default function NoSuchPage(): ReactElement {
  const { t } = useTranslation();
  const landing = useLandingAddress();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="compass"
        title={t('common.notFound.title')}
        hint={t('common.notFound.hint')}
        action={{ label: t('common.goHome'), onPress: () => router.replace(landing) }}
      />
    </Screen>
  );
}
