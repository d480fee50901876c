import type { OrderSummary } from '@optical-shop/domain/orders';
import {
  moneyEntrySchema,
  type MoneyEntry,
  type PaymentMethod,
} from '@optical-shop/domain/payments';
import { refundShares } from '@optical-shop/domain/totals';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useTranslation } from '../../context/wording';
import { useOrder } from '../../hooks/orders';
import { useEnterMoney } from '../../hooks/payments';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useMethodName } from '../../hooks/useMethodName';
import { useShopFormat } from '../../hooks/useShopFormat';
import { useHasKeyboard } from '../../hooks/useWide';
import type { MoneyKind } from '../../services/api/payments';
import { showToast } from '../../services/toasts';
import { AmountField } from '../ui/AmountField';
import { Box } from '../ui/Box';
import { Columns } from '../ui/Columns';
import { FormAmount, FormDay, FormMethod, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { LabelValue } from '../ui/LabelValue';
import { Text } from '../ui/Text';
import { SideChoice } from './SideChoice';
import { useDayQuestion } from './useDayQuestion';

interface Props {
  kind: MoneyKind;
  order: OrderSummary;
  onClose: () => void;
  onSaved?: (amount: number) => void;
  saveLabel?: string;
  /** Leaves the payer out of it, as at a hand-over. */
  customerOnly?: boolean;
  children?: ReactNode;
}

/** What was handed over is not saved. It gives the change, and must cover the amount. */
const entrySchema = moneyEntrySchema
  .extend({ received: z.custom<number | null>() })
  .refine(({ method, amount, received }) => method !== 'cash' || (received ?? amount) >= amount, {
    path: ['received'],
  });

const usualMethod = (isPayer: boolean): PaymentMethod => (isPayer ? 'transfer' : 'cash');

/** Add Payment, and its mirror, a refund. Either starts out as the whole amount that is open. */
export function MoneyDialog({
  kind,
  order,
  onClose,
  onSaved,
  saveLabel,
  customerOnly,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { money, today } = useShopFormat();
  const [openedOn] = useState(today);
  const shares =
    kind === 'payment'
      ? { customer: order.customer_balance, payer: order.payer_balance }
      : refundShares(order);
  const hasSides =
    !customerOnly && (kind === 'payment' ? order.payer_balance > 0 : order.payer_paid > 0);
  const [isPayer, setIsPayer] = useState(hasSides && shares.customer === 0);
  const open = isPayer ? shares.payer : shares.customer;
  const form = useCheckedForm(entrySchema, {
    amount: open,
    // A refund goes back the way that the money came, so its method is never assumed.
    method: kind === 'payment' ? usualMethod(isPayer) : null,
    received: null,
    paid_at: openedOn,
    note: '',
  });
  const hasKeyboard = useHasKeyboard();
  const [amount, method, paidAt] = useWatch({
    control: form.control,
    name: ['amount', 'method', 'paid_at'],
  });
  const { askThen, question } = useDayQuestion(paidAt, order.day);
  const {
    value: received,
    onChange: setReceived,
    ref: receivedRef,
  } = useController({ control: form.control, name: 'received' }).field;
  const takesCash = kind === 'payment' && method === 'cash';
  const change = takesCash && received !== null && amount ? received - amount : NaN;
  const save = useEnterMoney(order.id, kind, {
    form,
    onAlreadySaved: onClose,
    onDone(_, entry) {
      const saved = t(`payments.${kind}.saved`, { amount: money(entry.amount) });
      if (change > 0)
        showToast(`${saved}. ${t('payments.change')}: ${money(change)}`, { lasting: true });
      else showToast(saved);
      onClose();
      onSaved?.(entry.amount);
    },
  });

  function changeSide(toPayer: boolean): void {
    setIsPayer(toPayer);
    form.setValue('amount', toPayer ? shares.payer : shares.customer);
    if (kind === 'payment') form.setValue('method', usualMethod(toPayer));
  }

  function submit(entry: MoneyEntry): void {
    // An untouched date is left to the server, whose today counts even if this clock is wrong.
    const paid_at = entry.paid_at === openedOn ? null : entry.paid_at;
    const side = kind === 'payment' ? { from_payer: isPayer } : { to_payer: isPayer };
    askThen(() => save.run({ ...entry, ...side, paid_at }));
  }

  return (
    <FormDialog
      title={t(`payments.${kind}.title`)}
      tone="indigo"
      saveLabel={saveLabel ?? t(`payments.${kind}.save`)}
      form={form}
      onSubmit={submit}
      pending={save.pending}
      onClose={onClose}
    >
      <Box className="items-center">
        <Text variant="small" tone="muted" className="text-center">
          {order.order_no} · {order.customer_name}
        </Text>
        <Text variant="title" tone="emerald" figure>
          {money(open)}
        </Text>
        <Text variant="small" tone="muted">
          {t(`payments.${kind}.open`, { total: money(order.total) })}
        </Text>
      </Box>
      {(hasSides || isPayer) && (
        <SideChoice
          label={t(kind === 'payment' ? 'payers.whoPays' : 'payers.whoGets')}
          payerName={order.payer?.name}
          isPayer={isPayer}
          onChange={changeSide}
        />
      )}
      {kind === 'refund' && <HowItWasPaid orderId={order.id} />}
      <FormMethod form={form} name="method" label={t('payments.method')} hideLabel />
      <Box className="flex-row items-start gap-3">
        <FormAmount
          form={form}
          name="amount"
          label={t('payments.amount')}
          autoFocus={hasKeyboard}
          className="flex-1"
        />
        {takesCash && (
          <Box className="flex-1 gap-1">
            <AmountField
              ref={receivedRef}
              label={t('payments.received')}
              value={received}
              onChange={setReceived}
              error={change < 0 ? t('payments.short', { amount: money(-change) }) : undefined}
            />
            {change >= 0 && (
              <LabelValue
                strong
                testID="change"
                label={t('payments.change')}
                value={money(change)}
                tone="indigo"
              />
            )}
          </Box>
        )}
      </Box>
      <Columns>
        <FormDay form={form} name="paid_at" label={t('payments.date')} max={openedOn} />
        <FormText form={form} name="note" label={t('payments.note')} />
      </Columns>
      {children}
      {question}
    </FormDialog>
  );
}

function HowItWasPaid({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const nameOf = useMethodName();
  const payments = (useOrder(orderId).data?.payments ?? [])
    .filter(({ voided_at }) => !voided_at)
    .map(({ method, amount }) => `${nameOf(method)} ${money(amount)}`);
  return (
    <Text variant="small" weight="semibold" className="text-center">
      {t('payments.paidBy', { payments: payments.join(' · ') || '…' })}
    </Text>
  );
}
