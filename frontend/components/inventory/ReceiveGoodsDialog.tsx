import { MAX_RECEIVED_LINES, type Item } from '@optical-shop/domain/items';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReceiveGoods } from '../../hooks/inventory';
import { showErrorToast, showToast } from '../../services/toasts';
import { Dialog } from '../ui/Dialog';
import { EmptyState } from '../ui/EmptyState';
import { SaveButton } from '../ui/SaveButton';
import { TextField } from '../ui/TextField';
import { ReceivedLine, type Arrival } from './ReceivedLine';
import { ReceivedItemSearch } from './ReceivedItemSearch';

/** The latest item goes to the top, where the person scanning can see it. */
function withOneMore(arrivals: readonly Arrival[], item: Item): Arrival[] {
  const earlier = arrivals.find((arrival) => arrival.item.id === item.id);
  return [{ item, qty: (earlier?.qty ?? 0) + 1 }, ...arrivals.filter((other) => other !== earlier)];
}

export function ReceiveGoodsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [arrivals, setArrivals] = useState<Arrival[]>([]);
  const [note, setNote] = useState('');
  const count = arrivals.reduce((sum, { qty }) => sum + qty, 0);
  const unread = arrivals.find(({ qty }) => Number.isNaN(qty));
  const save = useReceiveGoods({
    onDone() {
      onClose();
      showToast(t('inventory.delivery.saved', { count }));
    },
    onAlreadySaved: onClose,
  });

  function add(item: Item): void {
    if (withOneMore(arrivals, item).length > MAX_RECEIVED_LINES)
      showErrorToast(t('inventory.delivery.full', { limit: MAX_RECEIVED_LINES }));
    else setArrivals((now) => withOneMore(now, item));
  }

  function recount(item: Item, qty: number): void {
    // From the latest list, since a scan's answer may have arrived since this one was drawn.
    setArrivals((now) =>
      now
        .map((old) => (old.item.id === item.id ? { item, qty } : old))
        .filter((arrival) => arrival.qty !== 0),
    );
  }

  const lines = arrivals.map(({ item, qty }) => ({ item_id: item.id, qty }));
  return (
    <Dialog
      wide
      title={t('inventory.delivery.title')}
      dirty={arrivals.length > 0 || note !== ''}
      onClose={onClose}
      footer={
        <SaveButton
          tone="emerald"
          label={count > 0 ? t('inventory.delivery.save', { count }) : undefined}
          disabled={count === 0}
          busy={save.pending}
          onPress={() =>
            unread
              ? showErrorToast(t('inventory.delivery.unread', { name: unread.item.name }))
              : save.run({ lines, note })
          }
        />
      }
    >
      <ReceivedItemSearch onItem={add} />
      {count === 0 && (
        <EmptyState
          icon="cube-outline"
          title={t('inventory.delivery.emptyTitle')}
          hint={t('inventory.delivery.empty')}
        />
      )}
      {arrivals.map((arrival) => (
        <ReceivedLine
          key={arrival.item.id}
          {...arrival}
          onRecount={(qty) => recount(arrival.item, qty)}
        />
      ))}
      <TextField
        label={t('inventory.delivery.note')}
        value={note}
        onChange={setNote}
        maxLength={500}
      />
    </Dialog>
  );
}
