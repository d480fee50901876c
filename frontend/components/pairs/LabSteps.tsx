import { addDays } from '@optical-shop/domain/days';
import { labStageOf, sendingTo } from '@optical-shop/domain/lab';
import { isOpen } from '@optical-shop/domain/order-status';
import type { LabStep, Pair } from '@optical-shop/domain/pairs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useOnline } from '../../context/connection';
import { useTranslation } from '../../context/wording';
import { useLabs, useLabStep, type OnePair } from '../../hooks/course';
import { useShopFormat } from '../../hooks/useShopFormat';
import type { Write } from '../../hooks/useWrite';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';
import { LabDialog } from './LabDialog';
import { LAB_FIELDS, labFact } from './pair-words';

const USUAL_DAYS_AT_LAB = [2, 5, 7];
const LABS_OFFERED = 2;
const STEP = { quiet: true, kind: 'outline', className: 'grow' } as const;

/** The next step's button takes the place of the last, where a double tap would press it too. */
const outlastDoubleTap = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 500));

interface StepProps {
  step: Write<LabStep>;
}

/** Where a pair stands with its lab, and its next step in one tap. `children` join the buttons. */
export function LabSteps({ children, ...of }: OnePair & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useShopFormat();
  const [isEditing, setEditing] = useState(false);
  const { order, pair } = of;
  const step = useLabStep(of, { onDone: outlastDoubleTap });
  const facts = LAB_FIELDS.flatMap((field) => (pair[field] ? labFact(t, format, pair, field) : []));
  const stage = order.status === 'pending' && labStageOf(pair);
  return (
    <>
      {facts.length > 0 && (
        <Text variant="small" tone="muted">
          {facts.join(' · ')}
        </Text>
      )}
      {stage === 'at_lab' && !pair.expected_on && <Expect step={step} />}
      {isOpen(order.status) && (
        <Box className="flex-row flex-wrap items-center gap-2">
          {stage === 'to_send' && <Send step={step} pair={pair} />}
          {stage === 'at_lab' && <Receive step={step} />}
          <Box className="shrink flex-row flex-wrap">
            <SaveButton
              quiet
              kind="plain"
              icon="create-outline"
              label={t('course.lab.details')}
              onPress={() => setEditing(true)}
            />
            {children}
          </Box>
        </Box>
      )}
      {isEditing && <LabDialog {...of} onClose={() => setEditing(false)} />}
    </>
  );
}

function Send({ step, pair }: StepProps & { pair: Pair }): ReactElement {
  const { t } = useTranslation();
  const { today } = useShopFormat();

  const recent = useLabs();
  const { lab: own } = pair;
  const labs = own
    ? [recent.find(({ name }) => name === own) ?? { name: own, days: null }]
    : recent;
  return (
    <>
      {(labs.length > 0 ? labs.slice(0, LABS_OFFERED) : [undefined]).map((lab, at) => (
        <SaveButton
          {...STEP}
          key={at}
          icon="paper-plane-outline"
          label={lab ? t('course.lab.sendTo', { lab: lab.name }) : t('course.lab.send')}
          busy={step.pending}
          onPress={() => step.run(sendingTo(pair, lab, today()))}
        />
      ))}
    </>
  );
}

function Receive({ step }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useShopFormat();

  return (
    <SaveButton
      {...STEP}
      icon="download-outline"
      label={t('course.lab.receive')}
      disabled={step.pending}
      onPress={() => step.run({ received_on: today() })}
    />
  );
}

function Expect({ step }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useShopFormat();
  const online = useOnline();

  return (
    <Box className="flex-row flex-wrap items-center gap-2">
      <Text variant="small" tone="muted">
        {t('course.lab.expected_on')}
      </Text>
      {USUAL_DAYS_AT_LAB.map((days) => (
        <Chip
          key={days}
          label={t('course.lab.inDays', { days })}
          disabled={!online || step.pending}
          onPress={() => step.run({ expected_on: addDays(today(), days) })}
        />
      ))}
    </Box>
  );
}
