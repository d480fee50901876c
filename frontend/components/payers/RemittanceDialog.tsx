import { sumOf } from '@optical-shop/domain/money';
import { remittanceSchema, type Remittance, type Shortfall } from '@optical-shop/domain/payers';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useTranslation } from '../../context/wording';
import { usePayerOrders, useRemittance } from '../../hooks/payers';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useLatest } from '../../hooks/useLatest';
import { useShopFormat } from '../../hooks/useShopFormat';
import { showToast } from '../../services/toasts';
import { useDayQuestion } from '../payments/useDayQuestion';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { FormDay, FormMethod, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { LabelValue } from '../ui/LabelValue';
import { NotLoaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { inFull, isPayable, RemittedOrder, type Part } from './RemittedOrder';

type Parts = Partial<Record<string, Part>>;
const formSchema = remittanceSchema
  .omit({ name: true, orders: true })
  .extend({ parts: z.custom<Parts>() });

export function RemittanceDialog({
  name,
  onClose,
}: {
  name: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { money, today } = useShopFormat();
  const [openedOn] = useState(today);
  const [triedToSave, setTriedToSave] = useState(false);
  const query = usePayerOrders(name);
  const orders = query.data?.items ?? [];
  const form = useCheckedForm(formSchema, {
    method: 'transfer',
    paid_at: openedOn,
    note: '',
    parts: {},
  });
  const [parts, paidAt] = useWatch({ control: form.control, name: ['parts', 'paid_at'] });
  const ticked = orders.flatMap((order) => {
    const part = parts[order.id];
    return part ? { order, part, paid: part.amount || 0 } : [];
  });
  const { askThen, question } = useDayQuestion(paidAt, ticked.at(-1)?.order.day ?? '');
  const save = useRemittance({
    form,
    onAlreadySaved: onClose,
    onDone({ paid }) {
      showToast(t('payers.remit.saved', { amount: money(paid) }));
      onClose();
    },
  });
  const setParts = (next: Parts): void => form.setValue('parts', next, { shouldDirty: true });
  const setPart = useLatest((id: string, part: Part | undefined) =>
    setParts({ ...parts, [id]: part }),
  );
  const misfit = ticked.find(({ order, part }) => !isPayable(part, order))?.order.order_no;
  const fault = misfit
    ? t('payers.remit.check', { order: misfit })
    : ticked.length === 0 && t('payers.remit.tickOne');
  const restOf = (shortfall: Shortfall): number =>
    sumOf(
      ticked
        .filter(({ part }) => part.shortfall === shortfall)
        .map(({ order, paid }) => order.payer_balance - paid),
    );

  function submit({ method, note, paid_at }: Omit<Remittance, 'name' | 'orders'>): void {
    setTriedToSave(true);
    if (fault) return;
    const covered = ticked.map(({ order, part, paid }) => ({
      order_id: order.id,
      amount: paid,
      shortfall: part.shortfall,
      seen: order.payer_balance,
    }));
    askThen(() =>
      save.run({
        name,
        method,
        note,
        paid_at: paid_at === openedOn ? null : paid_at,
        orders: covered,
      }),
    );
  }

  return (
    <FormDialog
      wide
      tone="indigo"
      title={t('payers.remit.title', { name })}
      saveLabel={t('payers.remit.save')}
      form={form}
      onSubmit={submit}
      pending={save.pending}
      onClose={onClose}
      notice={
        <>
          {triedToSave && fault && <Notice message={fault} />}
          {(['write_off', 'customer'] as const).map(
            (shortfall) =>
              restOf(shortfall) > 0 && (
                <LabelValue
                  key={shortfall}
                  label={t(`payers.remit.sums.${shortfall}`)}
                  value={money(restOf(shortfall))}
                />
              ),
          )}
          <LabelValue
            strong
            testID="remitted-sum"
            label={t('payers.remit.sum')}
            value={money(sumOf(ticked.map(({ paid }) => paid)))}
          />
        </>
      }
    >
      <Box className="flex-row items-center gap-2">
        <Text variant="small" tone="muted" className="flex-1">
          {t('payers.remit.hint')}
        </Text>
        <Button
          kind="outline"
          label={t('payers.remit.all')}
          onPress={() =>
            setParts(
              Object.fromEntries(
                orders.map((order) => [order.id, parts[order.id] ?? inFull(order)]),
              ),
            )
          }
        />
      </Box>
      {!query.data && <NotLoaded query={query} />}
      <Box>
        {orders.map((order) => (
          <RemittedOrder key={order.id} order={order} part={parts[order.id]} onChange={setPart} />
        ))}
      </Box>
      {query.data?.next_cursor ? (
        <Notice tone="blue" message={t('payers.remit.first', { shown: orders.length })} />
      ) : null}
      <FormMethod form={form} name="method" label={t('payments.method')} />
      <Columns>
        <FormDay form={form} name="paid_at" label={t('payments.date')} max={openedOn} />
        <FormText form={form} name="note" label={t('payments.note')} />
      </Columns>
      {question}
    </FormDialog>
  );
}
