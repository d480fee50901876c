import { share } from '@optical-shop/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useTaxLabel } from '../../hooks/editor/useTaxTerms';
import { useShopFormat } from '../../hooks/useShopFormat';
import type { DraftFigures } from '../../utils/draft/figures';
import { Box } from '../ui/Box';
import { LabelValue } from '../ui/LabelValue';

function TaxLine(props: { rate: number; included: boolean; amount: string }): ReactElement {
  const { t } = useTranslation();
  const tax = useTaxLabel()(props.rate);
  const label = props.included ? t('editor.taxIncluded', { tax }) : tax;
  return <LabelValue testID="editor-tax" label={label} value={props.amount} />;
}

interface Props {
  figures: DraftFigures;
  /** Two columns, where there is width to spare and little height. */
  sideBySide?: boolean;
}

export function TotalsBlock({ figures, sideBySide }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, locale } = useShopFormat();
  const { subtotal, discount, taxes, total, paid, payer, balance, refund_due } = figures;
  // An amount stays as it is when lines are taken off, and its share shows what that means.
  const percent = share(1000, discount, subtotal) / 10;
  const column = sideBySide ? 'flex-1 justify-between' : 'gap-0.5';
  return (
    <Box className={sideBySide ? 'flex-row gap-8' : 'gap-0.5'}>
      <Box className={column}>
        <LabelValue testID="editor-subtotal" label={t('editor.subtotal')} value={money(subtotal)} />
        <LabelValue
          testID="editor-discount"
          label={
            percent > 0 && percent <= 100
              ? t('editor.discountOf', { percent: percent.toLocaleString(locale) })
              : t('editor.discount')
          }
          value={discount ? `−${money(discount)}` : money(0)}
        />
        {taxes.map(({ rate, tax }) => (
          <TaxLine
            key={rate}
            rate={rate}
            included={figures.prices_include_tax}
            amount={money(tax)}
          />
        ))}
      </Box>
      <Box className={column}>
        <LabelValue
          strong
          testID="editor-total"
          tone="emerald"
          label={t('editor.total')}
          value={money(total)}
        />
        {payer && (
          <LabelValue testID="editor-payer" label={payer.name} value={money(payer.amount)} />
        )}
        <LabelValue testID="editor-paid" label={t('editor.paid')} value={money(paid)} />
        <LabelValue
          testID="editor-balance"
          tone={refund_due ? 'amber' : undefined}
          label={t(
            refund_due ? 'editor.refundDue' : payer ? 'payers.customerOwes' : 'editor.balance',
          )}
          value={money(refund_due || balance)}
        />
      </Box>
    </Box>
  );
}
