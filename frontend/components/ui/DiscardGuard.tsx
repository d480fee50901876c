import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useBackGuard } from '../../hooks/useBackGuard';
import { ConfirmDialog } from './ConfirmDialog';

interface Exit {
  leave: () => void;
  isAgreed?: boolean;
}

/** Asks before a screen with typed changes is left. */
export function DiscardGuard({ dirty }: { dirty: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<Exit>();
  const guarded = dirty && !exit?.isAgreed;
  usePreventRemove(guarded, ({ data }) =>
    setExit({ leave: () => navigation.dispatch(data.action) }),
  );
  useBackGuard({
    dirty: guarded,
    shown: useIsFocused(),
    onBack: () => setExit({ leave: () => history.back() }),
  });
  // After the render in which the guards have let go. A screen that is kept is guarded on return.
  useEffect(() => {
    if (!exit?.isAgreed) return;
    exit.leave();
    return navigation.addListener('focus', () => setExit(undefined));
  }, [exit, navigation]);
  if (!exit || exit.isAgreed) return null;
  return (
    <ConfirmDialog
      writes={false}
      title={t('common.discard.question')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={() => setExit({ ...exit, isAgreed: true })}
      onClose={() => setExit(undefined)}
    />
  );
}
