import { MAX_LINES } from '@optical-shop/domain/order-requests';
import { useState } from 'react';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import type { Refusal } from '../../services/api/refusal';
import { forgetDraft } from '../../services/draft-storage';
import { showErrorToast, showFailure } from '../../services/toasts';
import { checkDraft, figureFaults, recordsOn, type Faults } from '../../utils/draft/check';
import type { ChangeDraft } from '../../utils/draft/draft';
import { figuresOf, type DraftFigures } from '../../utils/draft/figures';
import { lineFor, withLine, type Sellable } from '../../utils/draft/lines';
import type { Draft } from '../../utils/draft/schema';
import { holdsWork } from '../../utils/draft/stored-drafts';
import { refreshTopics } from '../topics';
import { useLanguage } from '../useLanguage';
import { useLatest } from '../useLatest';
import { useShopFormat } from '../useShopFormat';
import { noteStock } from './lookups';
import { useDraft } from './useDraft';
import { useDraftSave, type DraftSave } from './useDraftSave';
import type { SwitchDraft } from './useOpenDraft';
import { useTaxTerms } from './useTaxTerms';

/** Where the person should look next. A new object asks again for the same place. */
export interface ScrollRequest {
  field: string;
  reason: 'added' | 'fault';
}

export interface Editor extends Omit<DraftSave, 'send'> {
  draft: Draft;
  figures: DraftFigures;
  faults: Faults;
  scrollRequest: ScrollRequest | undefined;
  /** The device could not store the draft. */
  unstored: boolean;
  /** What the order came to on the server, when that was not the total shown. */
  newTotal: number | undefined;
  change: ChangeDraft;
  add: (goods: Sellable) => void;
  save: () => void;
  /** Puts the draft on hold, and opens this one or a blank one. */
  holdFor: SwitchDraft;
  /** Drops the draft, and opens this one or a blank one. */
  dropFor: SwitchDraft;
  discard: () => void;
}

/** The editor shows these as a notice of their own, once the order has been read again. */
const CHANGED_ELSEWHERE = ['stale_version', 'order_closed'];

export function useEditor(
  opened: Draft,
  switchTo: SwitchDraft,
  onFault: (field: string) => void,
): Editor {
  const { t } = useTranslation();
  const language = useLanguage();
  const { today } = useShopFormat();
  const { draft, handle, unstored } = useDraft(opened);
  const { change, current } = handle;
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest>();
  const [triedToSave, setTriedToSave] = useState(false);
  const [deletedIds, setDeletedIds] = useState<string[]>([]);
  const [refusedTotal, setRefusedTotal] = useState<{ shown: number; now: number }>();
  const { reloadMe } = useAccount();
  const figures = figuresOf(draft, useTaxTerms());
  const check = (): ReturnType<typeof checkDraft> =>
    checkDraft(draft, figures, { today: today(), language });

  function pointAt(field: string): void {
    setScrollRequest({ field, reason: 'fault' });
    onFault(field);
  }

  function explain({ code, details, fields }: Refusal): boolean {
    if (code === 'insufficient_stock') {
      const id = String(details.item_id);
      noteStock(id, Number(details.left), draft.editing);
      pointAt(`lines.${draft.lines.findIndex((line) => line.item_id === id)}`);
      return true;
    }
    if (code === 'total_changed') {
      setRefusedTotal({ shown: figures.total, now: Number(details.total) });
      refreshTopics(['shop']);
      reloadMe().catch(showFailure);
      return true;
    }
    const [field] = Object.keys(fields);
    if (field) pointAt(field);
    const deleted = code === 'not_found' && recordsOn(draft).find((one) => one.field === field);
    if (!deleted) return CHANGED_ELSEWHERE.includes(code);
    setDeletedIds((ids) => [...ids, deleted.id]);
    refreshTopics(['prescriptions', 'items', 'shop']);
    return true;
  }

  const { send, ...saving } = useDraftSave(draft, handle, explain);

  const save = useLatest(() => {
    const { request, faults } = check();
    setTriedToSave(true);
    if (request) send(request);
    else pointAt(Object.keys(faults)[0] ?? '');
  });

  const add = useLatest((goods: Sellable) => {
    if (handle.isLocked()) return showErrorToast(t('editor.tooLate', { name: goods.description }));
    const line = lineFor(current(), goods);
    const lines = withLine(current().lines, line);
    if (lines.length > MAX_LINES) return showErrorToast(t('editor.full', { limit: MAX_LINES }));
    change({ lines });
    setScrollRequest({ field: `lines.${lines.indexOf(line)}`, reason: 'added' });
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

  const deleted = recordsOn(draft)
    .filter(({ id }) => deletedIds.includes(id))
    .map(({ field, kind, name }) => [field, t(`editor.deleted.${kind}`, { name })] as const);
  const faults = {
    ...(triedToSave ? check().faults : figureFaults(draft, figures, language)),
    ...Object.fromEntries(deleted),
  };
  // It is news until the person changes the order.
  const isNews = [refusedTotal?.shown, refusedTotal?.now].includes(figures.total);
  const newTotal = isNews ? refusedTotal?.now : undefined;
  const actions = { change, add, save, holdFor, dropFor, discard };
  return { ...saving, ...actions, draft, figures, faults, scrollRequest, unstored, newTotal };
}
