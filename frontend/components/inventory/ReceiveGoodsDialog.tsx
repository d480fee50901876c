import { averageCost } from '@optical-shop/domain/items';
import { stillDue, type SupplierOrder } from '@optical-shop/domain/suppliers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReceiveGoods } from '../../hooks/inventory';
import { useDeliveryDraft } from '../../hooks/useDeliveryDraft';
import { useShopFormat } from '../../hooks/useShopFormat';
import { showErrorToast } from '../../services/toasts';
import { linesToSend, unitsOf, unreadLine, type GoodsLine } from '../../utils/goods-lines';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Dialog } from '../ui/Dialog';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';
import { TextField } from '../ui/TextField';
import { GoodsLines } from './GoodsLines';

interface Props {
  order?: SupplierOrder;
  /** With each item as it is now. */
  onReceived: (lines: GoodsLine[]) => void;
  onClose: () => void;
}

export function ReceiveGoodsDialog({ order, onReceived, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const draft = useDeliveryDraft(order);
  const { lines, note } = draft;
  const [doubt, setDoubt] = useState<string>();
  const [count, unread] = [unitsOf(lines), unreadLine(lines)];
  const ordered = new Map(order?.lines.map((line) => [line.item_id, line]));
  const dueOf = (id: string): number => stillDue(ordered.get(id) ?? { qty: 0, received: 0 });

  function close(): void {
    draft.forget();
    onClose();
  }
  const save = useReceiveGoods({
    idempotencyKey: draft.key,
    onAlreadySaved: close,
    onRefused({ code, message }) {
      if (code !== 'received_meanwhile' && code !== 'received_already') return false;
      setDoubt(message);
      return true;
    },
    onDone({ items }, sent) {
      close();
      onReceived(
        sent.lines.flatMap(({ item_id, qty }) =>
          items.filter(({ id }) => id === item_id).map((item) => ({ item, qty, unit_cost: null })),
        ),
      );
    },
  });

  function detailOf({ item, qty: typed, unit_cost }: GoodsLine): string {
    const [qty, { sku, quantity, cost = 0 }] = [typed || 0, item];
    const arrival = { qty, unit_cost: unit_cost ?? ordered.get(item.id)?.unit_cost ?? cost };
    const after = qty && arrival.unit_cost >= 0 ? averageCost({ quantity, cost }, [arrival]) : cost;
    return [
      t('inventory.delivery.stockChange', { sku, before: quantity, after: quantity + qty }),
      dueOf(item.id) > 0 && t('supplies.delivery.due', { count: dueOf(item.id) }),
      after !== cost && t('supplies.delivery.cost', { before: money(cost), after: money(after) }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function warningOf({ item, qty }: GoodsLine): string | undefined {
    if (!item.active) return t('supplies.delivery.inactive');
    if (!order || !(qty > dueOf(item.id))) return undefined;
    return t(ordered.has(item.id) ? 'supplies.delivery.surplus' : 'supplies.delivery.notOrdered');
  }

  function submit(isAnother = false): void {
    const problem = Number.isNaN(unread?.qty)
      ? 'inventory.delivery.unread'
      : 'supplies.lines.unread';
    if (unread) showErrorToast(t(problem, { name: unread.item.name }));
    else
      save.run({
        lines: linesToSend(lines),
        note,
        supplier_order_id: order?.id,
        ...(!isAnother && { expected_received: draft.receivedBefore, unless_repeated: true }),
      });
  }

  return (
    <Dialog
      wide
      title={order ? t('supplies.delivery.title', order) : t('inventory.delivery.title')}
      dirty={draft.isStarted}
      onClose={close}
      footer={
        <SaveButton
          tone="emerald"
          label={count > 0 ? t('inventory.delivery.save', { count }) : undefined}
          disabled={count === 0}
          busy={save.pending}
          onPress={() => submit()}
        />
      }
    >
      {draft.wasRestored && <Notice tone="blue" message={t('supplies.delivery.restored')} />}
      {order && count === 0 && (
        <Button
          kind="outline"
          tone="emerald"
          icon="checkmark-done"
          label={t('supplies.delivery.all')}
          onPress={() =>
            draft.setLines((now) => now.map((line) => ({ ...line, qty: dueOf(line.item.id) })))
          }
        />
      )}
      <GoodsLines
        purpose="delivery"
        lines={lines}
        onChange={draft.setLines}
        detailOf={detailOf}
        warningOf={warningOf}
        costOf={({ id }) => ordered.get(id)?.unit_cost}
        empty={
          <EmptyState
            icon="cube-outline"
            title={t('inventory.delivery.emptyTitle')}
            hint={t('inventory.delivery.empty')}
          />
        }
      />
      <TextField
        label={t('inventory.delivery.note')}
        value={note}
        onChange={draft.setNote}
        maxLength={500}
      />
      {doubt && (
        <ConfirmDialog
          tone="amber"
          title={t('supplies.delivery.doubt')}
          message={doubt}
          confirmLabel={t('supplies.delivery.another')}
          cancelLabel={t('supplies.delivery.notYet')}
          busy={save.pending}
          onConfirm={() => submit(true)}
          onClose={() => setDoubt(undefined)}
        />
      )}
    </Dialog>
  );
}
