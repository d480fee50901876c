import { isOpen } from '@optical-shop/domain/order-status';
import { outcomeSchema, type PairCheck } from '@optical-shop/domain/pairs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useCheckOutcome, type OnePair } from '../../hooks/course';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { Box } from '../ui/Box';
import { FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';
import { checkTitle, failuresText } from './pair-words';

export function CheckResult({ check, ...of }: OnePair & { check: PairCheck }): ReactElement {
  const { t } = useTranslation();
  const decide = useCheckOutcome(of);
  const [isAccepting, setAccepting] = useState(false);
  const title = checkTitle(t, check);
  if (check.passed) return <Notice tone="emerald" message={title} />;
  const message = [title, failuresText(t, check.failures), check.reason].filter(Boolean).join('. ');
  const choice = { quiet: true, tone: 'red', className: 'grow' } as const;
  return (
    <Notice tone={check.outcome ? 'amber' : 'red'} message={message}>
      {!check.outcome && isOpen(of.order.status) && (
        <Box className="flex-row flex-wrap gap-2">
          <SaveButton
            {...choice}
            label={t('course.check.sendBack')}
            busy={decide.pending}
            onPress={() => decide.run({ outcome: 'sent_back' })}
          />
          <SaveButton
            {...choice}
            kind="outline"
            label={t('course.check.accept')}
            onPress={() => setAccepting(true)}
          />
        </Box>
      )}
      {isAccepting && <AcceptDialog {...of} onClose={() => setAccepting(false)} />}
    </Notice>
  );
}

function AcceptDialog({ onClose, ...of }: OnePair & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(outcomeSchema, { outcome: 'accepted', reason: '' });
  const save = useCheckOutcome(of, { form, onDone: onClose, onAlreadySaved: onClose });
  return (
    <FormDialog
      title={t('course.check.acceptTitle')}
      saveLabel={t('course.check.accept')}
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
    >
      <FormText form={form} name="reason" label={t('orders.reason')} autoFocus />
    </FormDialog>
  );
}
