import { day as realDay } from '@optical-shop/domain/fields';
import { unusualDay } from '@optical-shop/domain/payments';
import { useState, type ReactNode } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useTakings } from '../../hooks/till';
import { useShopFormat } from '../../hooks/useShopFormat';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DayQuestion {
  /** Saves at once, or once the owner has agreed to the date. */
  askThen: (save: () => void) => void;
  question: ReactNode;
}

/** The owner is asked before money goes before its order or on a closed day. The server refuses staff. */
export function useDayQuestion(typed: string | null | undefined, ofOrder: string): DayQuestion {
  const { t } = useTranslation();
  const { day, today } = useShopFormat();
  const paidAt = realDay.safeParse(typed).data ?? today();
  const isEarlier = useIsOwner() && paidAt < today();
  const { data, isFetchedAfterMount } = useTakings(paidAt, isEarlier);
  const [waiting, setWaiting] = useState<() => void>();
  const [agreed, setAgreed] = useState<string>();
  const reason = unusualDay(paidAt, { today: today(), ofOrder, isClosed: Boolean(data?.closing) });
  // Until the server has said whether that day is closed, it may be.
  const asks = isEarlier && agreed !== paidAt && (reason !== null || !isFetchedAfterMount);

  function agree(): void {
    setAgreed(paidAt);
    setWaiting(undefined);
    waiting?.();
  }

  return {
    askThen: (save) => (asks ? setWaiting(() => save) : save()),
    question: waiting && (
      <ConfirmDialog
        tone="amber"
        title={t('till.day.question', { day: day(paidAt) })}
        message={t(`till.day.${reason ?? 'earlier'}`)}
        confirmLabel={t('till.day.confirm')}
        onConfirm={agree}
        onClose={() => setWaiting(undefined)}
      />
    ),
  };
}
