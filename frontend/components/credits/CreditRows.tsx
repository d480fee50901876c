import { latestStanding } from '@optical-shop/domain/credits';
import type { Order } from '@optical-shop/domain/orders';
import { useState, type ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { kindOfCredit, type Credited } from '../../hooks/credits';
import { useShopFormat } from '../../hooks/useShopFormat';
import { MoneyRow } from '../payments/MoneyRow';
import { SaveButton } from '../ui/SaveButton';
import { UndoCreditDialog } from './UndoCreditDialog';

/** An order's returns and credits, oldest first. The owner can undo the latest that stands. */
export function CreditRows({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useShopFormat();
  const isOwner = useIsOwner();
  const [undoing, setUndoing] = useState<Credited>();
  const entries: Credited[] = [...order.returns, ...order.credits].sort((a, b) =>
    a.id < b.id ? -1 : 1,
  );
  const undoable = isOwner && latestStanding(entries);
  return (
    <>
      {entries.map((entry) => (
        <MoneyRow
          key={entry.id}
          title={t('lines' in entry ? 'payments.return' : 'credits.credit')}
          particulars={[
            day(entry.day),
            entry.reason,
            'lines' in entry
              ? t(entry.restock ? 'payments.restocked' : 'payments.notRestocked')
              : null,
            entry.undo_reason,
          ]}
          amount={entry.amount}
          isVoid={entry.undone_at !== null}
          voidLabel={t('credits.undo.badge')}
          action={
            entry === undoable && (
              <SaveButton
                quiet
                kind="plain"
                tone="gray"
                icon="arrow-undo-outline"
                className="-mb-2 -mr-3"
                label={t('credits.undo.action')}
                accessibilityLabel={t(`credits.undo.${kindOfCredit(entry)}`, {
                  amount: money(entry.amount),
                })}
                onPress={() => setUndoing(entry)}
              />
            )
          }
        />
      ))}
      {undoing && (
        <UndoCreditDialog order={order} entry={undoing} onClose={() => setUndoing(undefined)} />
      )}
    </>
  );
}
