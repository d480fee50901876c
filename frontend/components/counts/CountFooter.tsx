import type { CountSummary } from '@optical-shop/domain/stock-counts';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { goBack } from '../../hooks/navigation';
import {
  refreshCount,
  useDiscardCount,
  useFinishCount,
  useResumeCount,
} from '../../hooks/stock-counts';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';
import { FinishDialog } from './FinishDialog';

const PROGRESS_EVERY_MS = 2000;

interface Props {
  count: CountSummary;
  /** This device's scans that the server has not counted. */
  unsent: number;
  onFinished: (count: CountSummary) => void;
}

/** The owner's part: what the differences are worth, and how the count ends. */
export function CountFooter({ count, unsent, onFinished }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const [dialog, setDialog] = useState<'finish' | 'discard'>();
  const close = (): void => setDialog(undefined);
  const discard = useDiscardCount({ onDone: goBack });
  const finish = useFinishCount(count.id, { onDone: onFinished, onAlreadySaved: close });
  const resume = useResumeCount();
  const isBooking = finish.pending || resume.pending;
  useEffect(() => {
    if (!isBooking) return;
    const timer = setInterval(() => refreshCount(count.id), PROGRESS_EVERY_MS);
    return () => clearInterval(timer);
  }, [isBooking, count.id]);
  const difference = (count.found.value ?? 0) - (count.lost.value ?? 0);
  return (
    <Box className="flex-row flex-wrap items-center gap-2 border-t border-gray-200 bg-white px-4 py-3">
      <Box className="flex-1">
        <Text variant="small" tone="muted">
          {t(count.status === 'finished' ? 'counts.booked' : 'counts.difference')}
        </Text>
        <Text variant="row" figure tone={difference < 0 ? 'red' : undefined}>
          {money(difference)}
        </Text>
      </Box>
      {count.status === 'open' && (
        <>
          <Button
            kind="plain"
            tone="red"
            label={t('counts.discard')}
            onPress={() => setDialog('discard')}
          />
          <Button
            tone="emerald"
            label={t('counts.finish')}
            onPress={() => {
              refreshCount(count.id);
              setDialog('finish');
            }}
          />
        </>
      )}
      {count.status === 'finishing' && (
        <Box role="status">
          <Text figure>{t('counts.unbooked', { count: count.unbooked })}</Text>
        </Box>
      )}
      {count.status === 'finishing' && (
        <SaveButton
          tone="emerald"
          label={t('counts.resume')}
          busy={isBooking}
          onPress={() => resume.run(count.id)}
        />
      )}
      {dialog === 'finish' && count.status === 'open' && (
        <FinishDialog count={count} unsent={unsent} finish={finish} onClose={close} />
      )}
      {dialog === 'discard' && (
        <ConfirmDialog
          title={t('counts.discardTitle')}
          message={t('counts.discardMessage', { count: count.counted })}
          confirmLabel={t('counts.discard')}
          busy={discard.pending}
          onConfirm={() => discard.run(count.id)}
          onClose={close}
        />
      )}
    </Box>
  );
}
