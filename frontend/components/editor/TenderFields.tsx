import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useMethodName } from '../../hooks/useMethodName';
import { useShopFormat } from '../../hooks/useShopFormat';
import { tenderOf } from '../../utils/draft/tender';
import { AmountField } from '../ui/AmountField';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';
import { LabelValue } from '../ui/LabelValue';
import { MethodTiles } from '../ui/MethodTiles';
import { useOpenEditor } from './editor-context';
import { LabelledRow } from './LabelledRow';

/** What a sale that is paid on the spot also needs: the change, and perhaps a second method. */
export function TenderFields(): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const nameOf = useMethodName();
  const { draft, figures, faults, change } = useOpenEditor();
  const { second, method } = draft;
  const tender = tenderOf(draft, figures.paid);
  const split = (
    <Chip
      label={t('till.sale.split')}
      selected={second !== null}
      onPress={() =>
        change({
          second: second ? null : { method: method === 'card' ? 'cash' : 'card', amount: null },
        })
      }
    />
  );
  return (
    <>
      {second && (
        <>
          <LabelledRow label={t('till.sale.second')}>
            <AmountField
              hideLabel
              label={t('till.sale.secondAmount')}
              value={second.amount}
              onChange={(amount) => change({ second: { ...second, amount } })}
              error={faults['advances.0.amount']}
              hint={t('till.sale.rest', {
                amount: money(Math.max(tender.first, 0)),
                method: nameOf(method),
              })}
              className="flex-1"
            />
          </LabelledRow>
          <MethodTiles
            compact
            hideLabel
            label={t('till.sale.second')}
            value={second.method}
            onChange={(chosen) => change({ second: { ...second, method: chosen } })}
          />
        </>
      )}
      {method === 'cash' || second?.method === 'cash' ? (
        <LabelledRow label={t('payments.received')}>
          <AmountField
            hideLabel
            label={t('payments.received')}
            value={draft.received}
            onChange={(received) => change({ received })}
            error={faults.received}
            className="flex-1"
          />
          {split}
        </LabelledRow>
      ) : (
        <Box className="items-end">{split}</Box>
      )}
      {tender.change >= 0 && (
        <LabelValue
          strong
          testID="change"
          tone="indigo"
          label={t('payments.change')}
          value={money(tender.change)}
        />
      )}
    </>
  );
}
