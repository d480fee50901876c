import {
  differsFromWritten,
  gapsOf,
  heightsText,
  pairTicket,
} from '@optical-shop/domain/documents/lab-ticket';
import { madeTo } from '@optical-shop/domain/made-to';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { OnePair } from '../../hooks/course';
import { usePrinter } from '../../hooks/usePrinter';
import { PrescriptionGrid } from '../prescriptions/PrescriptionGrid';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LabelValue } from '../ui/LabelValue';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { CheckResult } from './CheckResult';
import { PairLabBadge } from './LabBadges';
import { LabSteps } from './LabSteps';
import { pairName } from './pair-words';

export function PairCard({ order, pair }: OnePair): ReactElement {
  const { t, language } = useTranslation();
  const written = order.prescription;
  const made = written && madeTo(written, pair);
  const index = order.pairs.indexOf(pair);
  const goods = new Set(
    order.lines.flatMap((line) => (line.pair === index ? line.description : [])),
  );
  const heights = heightsText(language, pair);
  return (
    <Card
      testID="pair-card"
      title={pairName(t, order, pair)}
      action={order.status === 'pending' && <PairLabBadge pair={pair} />}
    >
      {goods.size > 0 && <Text variant="small">{[...goods].join(' · ')}</Text>}
      {pair.own_frame && <LabelValue label={t('course.ownFrame')} value={pair.own_frame} />}
      {heights !== '' && <LabelValue label={t('course.heights')} value={heights} />}
      {made && gapsOf(language, made).map((gap) => <Notice key={gap} tone="amber" message={gap} />)}
      {made && differsFromWritten(made, written) && (
        <>
          <Text variant="small" tone="muted">
            {t('course.madeTo')}
          </Text>
          <PrescriptionGrid values={made.powers} />
        </>
      )}
      {pair.check && <CheckResult order={order} pair={pair} check={pair.check} />}
      <LabSteps order={order} pair={pair}>
        {order.pairs.length > 1 && <PrintTicket order={order} pair={pair} />}
      </LabSteps>
    </Card>
  );
}

function PrintTicket({ order, pair }: OnePair): ReactElement {
  const { t } = useTranslation();
  const { print } = usePrinter();
  return (
    <Button
      kind="plain"
      icon="print-outline"
      label={t('course.ticket')}
      accessibilityLabel={t('course.about', {
        action: t('course.ticket'),
        pair: pairName(t, order, pair),
      })}
      onPress={() => print((reader) => pairTicket(reader, order, pair))}
    />
  );
}
