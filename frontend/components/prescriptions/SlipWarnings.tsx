import type { Slip } from '@optical-shop/domain/prescription-warnings';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Notice } from '../ui/Notice';

export function SlipWarnings({ slips }: { slips: Slip[] }): ReactElement {
  const { t } = useTranslation();
  const lines = slips.map(({ kind, side }) =>
    t(`prescriptions.slips.${kind}`, { eye: side ? t(`prescriptions.eyeNames.${side}`) : '' }),
  );
  return <Notice tone="amber" message={lines.join('\n')} />;
}
