import type { Slip } from '@optical-shop/domain/prescription-warnings';
import type { Prescription } from '@optical-shop/domain/prescriptions';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { PrescriptionGrid } from './PrescriptionGrid';

export function SlipWarnings({
  slips,
  last,
}: {
  slips: Slip[];
  last?: Prescription;
}): ReactElement {
  const { t } = useTranslation();
  const { day } = useShopFormat();
  const lines = slips.map(({ kind, side }) =>
    t(`prescriptions.slips.${kind}`, { eye: side ? t(`prescriptions.eyeNames.${side}`) : '' }),
  );
  return (
    <Notice tone="amber" message={lines.join('\n')}>
      {last && (
        <>
          <Text variant="small" weight="semibold">
            {t('prescriptions.lastOne', { day: day(last.date) })}
          </Text>
          <PrescriptionGrid values={last} />
        </>
      )}
    </Notice>
  );
}
