import { undoingSchema } from '@optical-shop/domain/books';
import type { Order } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { kindOfCredit, useUndoCredit, type Credited } from '../../hooks/credits';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Text } from '../ui/Text';
import { OwedAfter } from './CreditEffect';

interface Props {
  order: Order;
  entry: Credited;
  onClose: () => void;
}

export function UndoCreditDialog({ order, entry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const amount = useShopFormat().money(entry.amount);
  const form = useCheckedForm(undoingSchema, { reason: '' });
  const save = useUndoCredit(entry, {
    form,
    onDone: onClose,
    onAlreadySaved: onClose,
    onRefused({ code }) {
      if (code === 'already_undone' || code === 'not_latest') onClose();
    },
  });
  const restocked = ('lines' in entry && entry.restock ? entry.lines : []).flatMap(
    ({ line_id, qty }) => {
      const line = order.lines.find(({ id }) => id === line_id);
      return line?.item_id && !line.made_to_order ? `${qty} × ${line.description}` : [];
    },
  );
  return (
    <FormDialog
      title={t(`credits.undo.${kindOfCredit(entry)}`, { amount })}
      tone="red"
      saveLabel={t('credits.undo.action')}
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
    >
      {entry.amount > 0 && <Text>{t('credits.undo.effect', { amount })}</Text>}
      {restocked.length > 0 && (
        <Text>{t('credits.undo.stock', { goods: restocked.join(', ') })}</Text>
      )}
      <FormText form={form} name="reason" label={t('orders.reason')} autoFocus />
      <OwedAfter
        order={order}
        credited={-entry.amount}
        forPayer={order.credits.some(({ id, for_payer }) => id === entry.id && for_payer)}
      />
    </FormDialog>
  );
}
