import { MAX_LINES, type NewOrder } from '@optical-shop/domain/order-requests';
import { useState } from 'react';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import type { Refusal } from '../../services/api/refusal';
import { forgetDraft } from '../../services/draft-storage';
import { showErrorToast, showFailure, showToast } from '../../services/toasts';
import { withGoods, type Prescribed } from '../../utils/draft/add-goods';
import { checkDraft, recordsOn } from '../../utils/draft/check';
import type { ChangeDraft } from '../../utils/draft/draft';
import { figuresOf, type TaxTerms } from '../../utils/draft/figures';
import type { Sellable } from '../../utils/draft/lines';
import type { Draft } from '../../utils/draft/schema';
import { holdsWork } from '../../utils/draft/stored-drafts';
import { refreshTopics } from '../topics';
import { useLanguage } from '../useLanguage';
import { useLatest } from '../useLatest';
import { useShopFormat } from '../useShopFormat';
import { noteStock } from './lookups';
import type { DraftHandle, HeldDraft } from './useDraft';
import { usePrescribed } from './useDraftPrescriptions';
import { useDraftSave, type DraftSave } from './useDraftSave';
import type { SwitchDraft } from './useOpenDraft';
import { useQuoteSave } from './useQuoteSave';
import { useTaxTerms } from './useTaxTerms';

/** Where the person should look next. A new object asks again for the same place. */
export interface ScrollRequest {
  field: string;
  reason: 'added' | 'fault';
}

export interface EditorControls extends Omit<DraftSave, 'send'> {
  prescribed: Prescribed;
  scrollRequest: ScrollRequest | undefined;
  /** The device could not store the draft. */
  unstored: boolean;
  change: ChangeDraft;
  add: (goods: Sellable) => void;
  save: () => void;
  saveQuote: () => void;
  /** The save that is pending is the quote's. */
  quoting: boolean;
  /** Puts the draft on hold, and opens this one or a blank one. */
  holdFor: SwitchDraft;
  /** Drops the draft, and opens this one or a blank one. */
  dropFor: SwitchDraft;
  discard: () => void;
}

/** All of an editor that a keystroke leaves as it is. */
export interface EditorBase {
  controls: EditorControls;
  handle: DraftHandle;
  terms: TaxTerms;
  triedToSave: boolean;
  /** Records on the draft that the server no longer has. */
  deletedIds: string[];
  /** The total that a save was refused with, and the server's. */
  refusedTotal: { shown: number; now: number } | undefined;
}

/** The editor shows these as a notice of their own, once the order has been read again. */
const CHANGED_ELSEWHERE = ['stale_version', 'order_closed'];

export function useEditorBase(
  { handle, unstored }: HeldDraft,
  switchTo: SwitchDraft,
  onFault: (field: string) => void,
): EditorBase {
  const { t } = useTranslation();
  const language = useLanguage();
  const { today } = useShopFormat();
  const { current } = handle;
  // The fields are not drawn again for a new handle.
  const change = useLatest(handle.change);
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest>();
  const [triedToSave, setTriedToSave] = useState(false);
  const [deletedIds, setDeletedIds] = useState<string[]>([]);
  const [refusedTotal, setRefusedTotal] = useState<EditorBase['refusedTotal']>();
  const { reloadMe } = useAccount();
  const terms = useTaxTerms();
  const prescribed = usePrescribed(handle);

  function pointAt(field: string): void {
    setScrollRequest({ field, reason: 'fault' });
    onFault(field);
  }

  function explain({ code, details, fields }: Refusal): boolean {
    const draft = current();
    if (code === 'insufficient_stock') {
      const id = String(details.item_id);
      noteStock(id, Number(details.left), draft.editing);
      pointAt(`lines.${draft.lines.findIndex((line) => line.item_id === id)}`);
      return true;
    }
    if (code === 'total_changed') {
      setRefusedTotal({ shown: figuresOf(draft, terms).total, now: Number(details.total) });
      refreshTopics(['shop']);
      reloadMe().catch(showFailure);
      return true;
    }
    const [field] = Object.keys(fields);
    if (code === 'not_found' && draft.quote && (field ?? 'quote_id') === 'quote_id') {
      change({ quote: null });
      showErrorToast(t('quotes.gone'));
      return true;
    }
    if (field) pointAt(field);
    const deleted = code === 'not_found' && recordsOn(draft).find((one) => one.field === field);
    if (!deleted) return CHANGED_ELSEWHERE.includes(code);
    setDeletedIds((ids) => [...ids, deleted.id]);
    refreshTopics(['prescriptions', 'items', 'shop']);
    return true;
  }

  const { send, ...saving } = useDraftSave(handle, explain);

  const quoting = useQuoteSave(handle, ({ id }) => saving.finish(id, 'quote'), explain);

  function submit(to: (request: NewOrder) => void): void {
    if (handle.isLocked()) return;
    const draft = current();
    const figures = figuresOf(draft, terms);
    const { request, faults } = checkDraft(draft, figures, { today: today(), language });
    setTriedToSave(true);
    if (request) to(request);
    else pointAt(Object.keys(faults)[0] ?? '');
  }
  const save = useLatest(() => submit(send));
  const saveQuote = useLatest(() =>
    submit((request) => quoting.run({ ...request, customer_id: request.customer_id ?? '' })),
  );

  const add = useLatest((goods: Sellable) => {
    const name = goods.description;
    if (handle.isLocked()) return showErrorToast(t('editor.tooLate', { name }));
    const next = withGoods(current(), goods, prescribed);
    if (!next) return showToast(t('pairing.hasLenses', { name }));
    const { lines, pairs, added } = next;
    if (lines.length > MAX_LINES) return showErrorToast(t('editor.full', { limit: MAX_LINES }));
    change({ lines, pairs });
    setScrollRequest({ field: `lines.${lines.indexOf(added)}`, reason: 'added' });
  });

  const holdFor = useLatest(async (next?: Draft) => {
    const isSafe = handle.isLocked() || !holdsWork(current()) || (await handle.store());
    if (isSafe) switchTo(next);
    else showErrorToast(t('editor.notHeld'));
  });
  const discard = useLatest(() => forgetDraft(current()));
  const dropFor = useLatest((next?: Draft) => {
    discard();
    switchTo(next);
  });

  const actions = { change, add, save, saveQuote, holdFor, dropFor, discard };
  const waiting = { pending: saving.pending || quoting.pending, quoting: quoting.pending };
  const controls = { ...saving, ...waiting, ...actions, prescribed, scrollRequest, unstored };
  return { controls, handle, terms, triedToSave, deletedIds, refusedTotal };
}
