import { stillDue, unitsReceived, type SupplierOrder } from '@optical-shop/domain/suppliers';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { readStored, userStorage } from '../services/user-storage';
import { storedLineSchema, unitsOf, type GoodsLine } from '../utils/goods-lines';
import { newKey } from '../utils/new-key';

/** The key is kept with it, so that a delivery saved just before a reload is not received twice. */
const draftSchema = z.object({
  key: z.string(),
  lines: z.array(storedLineSchema),
  note: z.string(),
  receivedBefore: z.number().optional(),
});
type Draft = z.output<typeof draftSchema>;

export interface DeliveryDraft extends Draft {
  isStarted: boolean;
  wasRestored: boolean;
  setLines: (change: (lines: GoodsLine[]) => GoodsLine[]) => void;
  setNote: (note: string) => void;
  forget: () => void;
}

const isStarted = ({ lines, note }: Draft): boolean => unitsOf(lines) !== 0 || note !== '';

/** The delivery being counted, against an order or not. It is stored at each change. */
export function useDeliveryDraft(order: SupplierOrder | undefined): DeliveryDraft {
  const name = `delivery.${order?.id ?? 'loose'}`;
  const [draft, setDraft] = useState<Draft>(() => {
    const due = order?.lines.filter(stillDue) ?? [];
    const lines = due.map(({ item, unit_cost }) => ({ item, unit_cost, qty: 0 }));
    return { key: newKey(), lines, note: '', receivedBefore: order && unitsReceived(order) };
  });
  const [reading, setReading] = useState<'waiting' | 'nothing' | 'restored'>('waiting');

  useEffect(() => {
    void readStored(name).then((stored) => {
      const { data } = draftSchema.safeParse(stored);
      if (data) setDraft(data);
      setReading(data ? 'restored' : 'nothing');
    });
  }, [name]);

  useEffect(() => {
    if (reading === 'waiting') return;
    if (isStarted(draft)) void userStorage.setItem(name, JSON.stringify(draft));
    else void userStorage.removeItem(name);
  }, [name, draft, reading]);

  return {
    ...draft,
    isStarted: isStarted(draft),
    wasRestored: reading === 'restored',
    setLines: (change) => setDraft((now) => ({ ...now, lines: change(now.lines) })),
    setNote: (note) => setDraft((now) => ({ ...now, note })),
    forget: () => void userStorage.removeItem(name),
  };
}
