import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { LabelValue } from '../ui/LabelValue';

/** What was counted, less what was expected. */
export function Difference({ amount }: { amount: number }): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const kind = amount === 0 ? 'exact' : amount > 0 ? 'over' : 'short';
  return (
    <LabelValue
      strong
      testID="till-difference"
      tone={amount === 0 ? 'emerald' : 'amber'}
      label={t(`till.${kind}`)}
      value={money(Math.abs(amount))}
    />
  );
}
