import { creditForReturn, restOf } from '@optical-shop/domain/credits';
import { grossOf } from '@optical-shop/domain/pricing';
import { newReturnSchema } from '@optical-shop/domain/order-requests';
import type { Order } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { useRecordReturn } from '../../hooks/orders';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { CreditEffect } from '../credits/CreditEffect';
import { Box } from '../ui/Box';
import { FormSwitch, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Notice } from '../ui/Notice';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

export function ReturnDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const form = useCheckedForm(newReturnSchema, { lines: [], restock: true, reason: '' });
  const { field: chosen, fieldState } = useController({ control: form.control, name: 'lines' });
  const save = useRecordReturn(order.id, { onDone: onClose, onAlreadySaved: onClose });

  const qtyOf = (id: string): number =>
    chosen.value.find(({ line_id }) => line_id === id)?.qty ?? 0;
  const choose = (id: string, qty: number): void =>
    chosen.onChange([
      ...chosen.value.filter(({ line_id }) => line_id !== id),
      ...(qty !== 0 ? [{ line_id: id, qty }] : []),
    ]);
  const credits = creditForReturn(order.lines, (id) => qtyOf(id) || 0);

  return (
    <FormDialog
      title={t('orders.return.title')}
      saveLabel={t('orders.return.save')}
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
    >
      {order.lines
        .filter((line) => line.returned_qty < line.qty)
        .map((line) => (
          <Box key={line.id} className="flex-row items-center gap-3">
            <Box className="flex-1">
              <Text>{line.description}</Text>
              <Text variant="small" tone="muted" figure>
                {[
                  t('credits.left', {
                    qty: restOf(line).qty,
                    amount: money(grossOf(restOf(line))),
                  }),
                  line.eye && t(`orders.eyes.${line.eye}`),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </Box>
            <Stepper
              hideLabel
              label={line.description}
              min={0}
              max={line.qty - line.returned_qty}
              value={qtyOf(line.id)}
              onChange={(qty) => choose(line.id, qty)}
            />
          </Box>
        ))}
      {fieldState.error && (
        <Notice
          message={t(
            chosen.value.length > 0 ? 'orders.return.checkCounts' : 'orders.return.pickSomething',
          )}
        />
      )}
      <FormText form={form} name="reason" label={t('orders.reason')} hint={t('credits.private')} />
      <FormSwitch form={form} name="restock" label={t('orders.return.restock')} />
      <CreditEffect order={order} credits={credits} />
    </FormDialog>
  );
}
