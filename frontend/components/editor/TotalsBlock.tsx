import { share } from '@optical-shop/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import type { DraftFigures } from '../../utils/draft/figures';
import { LabelValue } from '../ui/LabelValue';

interface Props {
  figures: DraftFigures;
  /** Two columns, where there is width to spare and little height. */
  sideBySide?: boolean;
}

export function TotalsBlock({ figures, sideBySide }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, locale } = useShopFormat();
  const { subtotal, discount, tax, total, paid, balance, refund_due } = figures;
  // An amount stays as it is when lines are taken off, and its share shows what that means.
  const percent = share(1000, discount, subtotal) / 10;
  const column = sideBySide ? 'flex-1 justify-between' : 'gap-0.5';
  return (
    <View className={sideBySide ? 'flex-row gap-8' : 'gap-0.5'}>
      <View className={column}>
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
        <LabelValue
          testID="editor-tax"
          label={t('editor.tax', { rate: figures.tax_rate.toLocaleString(locale) })}
          value={money(tax)}
        />
      </View>
      <View className={column}>
        <LabelValue
          strong
          testID="editor-total"
          tone="emerald"
          label={t('editor.total')}
          value={money(total)}
        />
        <LabelValue testID="editor-paid" label={t('editor.paid')} value={money(paid)} />
        <LabelValue
          testID="editor-balance"
          tone={refund_due ? 'amber' : undefined}
          label={t(refund_due ? 'editor.refundDue' : 'editor.balance')}
          value={money(refund_due || balance)}
        />
      </View>
    </View>
  );
}
