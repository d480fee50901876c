import type { NewOrder } from '@optical-shop/domain/order-requests';
import type { Order } from '@optical-shop/domain/orders';
import { useEffect, useState } from 'react';
import { createOrder, editOrder, fetchOrder } from '../../services/api/orders';
import { asRefusal, type Refusal } from '../../services/api/refusal';
import { storeDraft, forgetDraft } from '../../services/draft-storage';
import { hideToast } from '../../services/toasts';
import { addresses } from '../../utils/addresses';
import { blankDraft, contentsOf, type Draft } from '../../utils/draft/draft';
import { changedParts } from '../../utils/draft/merge';
import { newKey } from '../../utils/new-key';
import { useOrderWrite } from '../orders';
import { useNavigate } from '../navigation';
import { useShopFormat } from '../useShopFormat';
import type { DraftHandle } from './useDraft';

export interface DraftSave {
  send: (request: NewOrder) => void;
  pending: boolean;
  /** The order that an earlier attempt made, although its reply never came. */
  savedAs: string | undefined;
  /** Drops the draft and shows this order. */
  finish: (orderId: string) => void;
}

/** An edit whose reply was lost comes back as outdated, with the order already as it asks. */
async function sendEdit(draft: Draft, began: Order, request: NewOrder): Promise<Order> {
  try {
    return await editOrder(began.id, { ...request, version: began.version });
  } catch (error) {
    if (asRefusal(error).code !== 'stale_version') throw error;
    const latest = await fetchOrder(began.id);
    const sent: Draft = { ...draft, discount: { as: 'amount', value: request.discount } };
    if (changedParts(contentsOf(latest), sent).length > 0) throw error;
    return latest;
  }
}

/** `onRefused` answers true when the editor shows the refusal itself. */
export function useDraftSave(
  draft: Draft,
  { change, setLocked }: DraftHandle,
  onRefused: (refusal: Refusal) => boolean,
): DraftSave {
  const navigate = useNavigate();
  const { today } = useShopFormat();
  const [savedAs, setSavedAs] = useState<string>();
  const [retryable, setRetryable] = useState(false);

  function finish(orderId: string): void {
    setLocked(true);
    forgetDraft(draft);
    // The next New order starts blank, and leaves the drafts on hold where they are.
    if (!draft.editing) storeDraft(blankDraft(newKey(), today()));
    // In the Orders tab, and not above the editor, or a day's orders would pile up there.
    navigate({ ...addresses.orders(), params: { id: orderId } });
  }

  const write = useOrderWrite({
    idempotencyKey: draft.key,
    send(request: NewOrder, key) {
      // Noted first, so that it also holds after a reload in the middle of the save.
      change({ unanswered: !draft.editing });
      setRetryable(false);
      setLocked(true);
      return draft.editing ? sendEdit(draft, draft.editing, request) : createOrder(request, key);
    },
    onDone: (order) => finish(order.id),
    onRefused(refusal) {
      setLocked(false);
      setRetryable(refusal.isWorthRetrying);
      if (!refusal.isWorthRetrying) change({ unanswered: false });
      return onRefused(refusal);
    },
    onAlreadySaved(orderId) {
      hideToast();
      setLocked(false);
      setSavedAs(orderId);
    },
  });

  // The toast's Retry sends the draft as it was, so it goes when the draft changes or closes.
  useEffect(() => (retryable ? hideToast : undefined), [retryable, draft]);

  return { send: write.run, pending: write.pending, savedAs, finish };
}
