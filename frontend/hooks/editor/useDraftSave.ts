import type { NewOrder } from '@optical-shop/domain/order-requests';
import type { Order } from '@optical-shop/domain/orders';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsInView } from '../../context/in-view';
import { useTranslation } from '../../context/wording';
import { createOrder, editOrder, fetchOrder } from '../../services/api/orders';
import { asRefusal, type Refusal } from '../../services/api/refusal';
import { markBeingSaved, replaceDraft } from '../../services/draft-storage';
import { hideToast, showErrorToast, showToast } from '../../services/toasts';
import { addresses, type ScreenParams } from '../../utils/addresses';
import { blankDraft } from '../../utils/draft/draft';
import { isSavedAs } from '../../utils/draft/merge';
import type { Draft, EditedOrder } from '../../utils/draft/schema';
import { tenderOf } from '../../utils/draft/tender';
import { newKey } from '../../utils/new-key';
import { useNavigate } from '../navigation';
import { useOrderWrite } from '../orders';
import { useShopFormat } from '../useShopFormat';
import { useDraftPart, type DraftHandle } from './useDraft';
import { refreshStoredDrafts } from './useStoredDrafts';

export interface DraftSave {
  send: (request: NewOrder) => void;
  pending: boolean;
  /** The order that an earlier attempt made, although its reply never came. */
  savedAs: string | undefined;
  /** Drops the draft and shows this order, or this quote. */
  finish: (id: string, kind?: 'quote') => void;
}

/** An edit whose reply was lost comes back as outdated, with the order already as it asks. */
async function sendEdit(draft: Draft, began: EditedOrder, request: NewOrder): Promise<Order> {
  try {
    return await editOrder(began.id, {
      ...request,
      customer_id: request.customer_id ?? '',
      version: began.version,
    });
  } catch (error) {
    if (asRefusal(error).code !== 'stale_version') throw error;
    const latest = await fetchOrder(began.id);
    if (!isSavedAs(latest, draft)) throw error;
    return latest;
  }
}

/** `onRefused` answers true when the editor shows the refusal itself. */
export function useDraftSave(
  handle: DraftHandle,
  onRefused: (refusal: Refusal) => boolean,
): DraftSave {
  const { change, current, setLocked } = handle;
  const idempotencyKey = useDraftPart(handle, (draft) => draft.key);
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { today, money } = useShopFormat();
  const [savedAs, setSavedAs] = useState<string>();
  const [finishedAs, setFinishedAs] = useState<ScreenParams<'orders'>>();

  // A slow answer may find the person on another screen, or with the next customer.
  const focused = useIsInView();
  const inView = useRef(focused);
  useEffect(() => {
    inView.current = focused;
    return () => void (inView.current = false);
  }, [focused]);

  // In the Orders tab, and not above the editor, or a day's orders would pile up there.
  const show = (params: ScreenParams<'orders'>): void =>
    navigate({ ...addresses.orders(), params });
  const showOnReturn = useEffectEvent(show);
  useEffect(() => {
    if (focused && finishedAs) showOnReturn(finishedAs);
  }, [focused, finishedAs]);

  function finish(id: string, kind?: 'quote'): void {
    const draft = current();
    const params = kind ? { quotes: 'true', id } : { id };
    setLocked(true);
    // The next New order starts blank, and leaves the drafts on hold where they are.
    replaceDraft(draft, draft.editing ? undefined : blankDraft(newKey(), today()));
    if (inView.current) show(params);
    else setFinishedAs(params);
  }

  function answered(): void {
    markBeingSaved(current(), false);
    if (!inView.current) refreshStoredDrafts();
  }

  function reportUnsaved(reason: string): void {
    const { customer, editing } = current();
    const name = customer?.name ?? t('till.walkIn.name');
    const number = editing?.order_no;
    showErrorToast(
      t(number ? 'editor.late.editFailed' : 'editor.late.failed', { name, number, reason }),
    );
  }

  const write = useOrderWrite({
    idempotencyKey,
    send(request: NewOrder, key) {
      const draft = current();
      // Noted first, so that it also holds after a reload in the middle of the save.
      change({ unanswered: !draft.editing });
      setLocked(true);
      markBeingSaved(draft, true);
      return draft.editing ? sendEdit(draft, draft.editing, request) : createOrder(request, key);
    },
    onDone({ id, order_no, customer_name, paid }) {
      const toGive = tenderOf(current(), paid).change;
      if (!inView.current)
        showToast(t('editor.late.saved', { number: order_no, name: customer_name }));
      else if (toGive > 0)
        showToast(`${t('payments.change')}: ${money(toGive)}`, { lasting: true });
      finish(id);
      answered();
    },
    onRefused(refusal) {
      setLocked(false);
      const outcome = refusal.isWorthRetrying ? {} : { unanswered: false };
      if (inView.current) change(outcome);
      else replaceDraft(current(), { ...current(), ...outcome });
      answered();
      if (inView.current) return onRefused(refusal);
      reportUnsaved(refusal.message);
      return true;
    },
    onAlreadySaved(orderId) {
      if (inView.current) hideToast();
      setLocked(false);
      setSavedAs(orderId);
      answered();
    },
  });

  return { send: write.run, pending: write.pending, savedAs, finish };
}
