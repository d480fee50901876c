import { checkLenses, READING_FIELDS } from '@optical-shop/domain/lens-check';
import { madeTo } from '@optical-shop/domain/made-to';
import { describeIssue } from '@optical-shop/domain/messages';
import type { Order } from '@optical-shop/domain/orders';
import {
  isCleared,
  outcomeSchema,
  readingsSchema,
  type CheckOutcome,
} from '@optical-shop/domain/pairs';
import type { PrescriptionValues } from '@optical-shop/domain/prescriptions';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { useCheckPair, type OnePair } from '../../hooks/course';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { failuresText, pairName } from './pair-words';
import { ReadingFields } from './ReadingFields';

interface Props {
  order: Order;
  written: PrescriptionValues;
  onClose: () => void;
}

/** Goes through the pairs that are not cleared yet. With the last of them, the order is ready. */
export function CheckDialog({ order, written, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { pairs } = order;
  const [pairId, setPairId] = useState((pairs.find((one) => !isCleared(one)) ?? pairs[0])?.id);
  const index = pairs.findIndex(({ id }) => id === pairId);
  const pair = pairs[index];
  if (!pair) return null;

  function goOn(saved: Order): void {
    const next = saved.pairs.slice(index + 1).find((one) => !isCleared(one));
    if (next && saved.status === 'pending') setPairId(next.id);
    else onClose();
  }
  const others = (disabled: boolean): ReactNode =>
    pairs.length > 1 && (
      <Box className="flex-row flex-wrap gap-2">
        {pairs.map((one) => (
          <Chip
            key={one.id}
            icon={isCleared(one) ? 'checkmark' : undefined}
            label={pairName(t, order, one)}
            selected={one === pair}
            disabled={disabled && one !== pair}
            onPress={() => setPairId(one.id)}
          />
        ))}
      </Box>
    );
  return <CheckForm key={pair.id} {...{ order, pair, written, onClose, others }} onSaved={goOn} />;
}

interface FormProps extends Props, OnePair {
  /** The choice of another pair, which would drop what was typed. */
  others: (disabled: boolean) => ReactNode;
  onSaved: (order: Order) => void;
}

function CheckForm({ order, pair, written, others, onSaved, onClose }: FormProps): ReactElement {
  const { t, language } = useTranslation();
  const form = useCheckedForm(
    readingsSchema,
    Object.fromEntries(READING_FIELDS.map((name) => [name, null])),
  );
  const typed = useWatch({ control: form.control });
  // Asked for at Accept, so that the dialog keeps its size while a figure is half typed.
  const [reason, setReason] = useState<string>();
  const [reasonFault, setReasonFault] = useState<string>();
  const save = useCheckPair({ order, pair }, { form, onDone: onSaved, onAlreadySaved: onClose });

  const { powers } = madeTo(written, pair);
  const figures = READING_FIELDS.flatMap((name) =>
    Number.isFinite(typed[name]) ? [[name, typed[name]] as const] : [],
  );
  const { passed, failures } = checkLenses(powers, pair.use, Object.fromEntries(figures));
  const isTyped = READING_FIELDS.some((name) => typed[name] !== null);
  const isLast = order.pairs.every((one) => one === pair || isCleared(one));

  function submit(choice?: CheckOutcome['outcome']): void {
    const outcome = choice && outcomeSchema.safeParse({ outcome: choice, reason });
    const [issue] = outcome?.error?.issues ?? [];
    setReasonFault(issue && describeIssue(issue, language));
    if (issue) return setReason(reason ?? '');
    const markReady = isLast && choice !== 'sent_back';
    void form.handleSubmit((readings) =>
      save.run({ readings, outcome: outcome?.data, markReady }),
    )();
  }

  const choice = { quiet: true, className: 'min-w-[40%] grow', busy: save.pending };
  const verdict = passed ? (
    <>
      {figures.length > 0 && <Notice tone="emerald" message={t('course.check.within')} />}
      <SaveButton
        tone="violet"
        label={t(isLast ? 'course.check.saveAndReady' : 'course.check.save')}
        busy={save.pending}
        onPress={() => submit()}
      />
    </>
  ) : (
    <>
      <Notice message={failuresText(t, failures)} />
      {reason !== undefined && (
        <TextField
          autoFocus
          label={t('orders.reason')}
          value={reason}
          onChange={setReason}
          error={reasonFault}
        />
      )}
      <Box className="flex-row flex-wrap gap-3">
        <SaveButton
          {...choice}
          kind="outline"
          tone="gray"
          label={t(isLast ? 'course.check.acceptAndReady' : 'course.check.accept')}
          onPress={() => submit('accepted')}
        />
        <SaveButton
          {...choice}
          tone="red"
          label={t('course.check.sendBack')}
          onPress={() => submit('sent_back')}
        />
      </Box>
    </>
  );
  return (
    <Dialog
      title={t('course.check.title', { pair: pairName(t, order, pair) })}
      dirty={isTyped}
      onClose={onClose}
      footer={verdict}
    >
      {others(isTyped)}
      <Text variant="small">{t('course.check.hint')}</Text>
      <ReadingFields form={form} ordered={powers} failures={failures} />
      <Text variant="caption" tone="muted">
        {t('course.check.limits')}
      </Text>
    </Dialog>
  );
}
