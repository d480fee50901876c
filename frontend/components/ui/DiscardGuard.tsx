import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from '../../context/wording';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before a screen with typed changes is left. */
export function DiscardGuard({ dirty }: { dirty: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(dirty, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);
  if (!leaving) return null;
  return (
    <ConfirmDialog
      writes={false}
      title={t('common.discard.question')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
