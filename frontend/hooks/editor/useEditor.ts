import { MAX_LINES } from '@optical-shop/domain/order-requests';
import { useCallback, useState } from 'react';
import { useShop } from '../../context/account';
import { useTranslation } from '../../context/wording';
import type { Refusal } from '../../services/api/refusal';
import { showErrorToast } from '../../services/toasts';
import { checkDraft, figureFaults, type Faults } from '../../utils/draft/check';
import type { ChangeDraft, Draft } from '../../utils/draft/draft';
import { figuresOf, type DraftFigures } from '../../utils/draft/figures';
import { lineFor, withLine, type Sellable } from '../../utils/draft/lines';
import { useLatest } from '../useLatest';
import { useLanguage } from '../useLanguage';
import { useShopFormat } from '../useShopFormat';
import { noteStock } from './lookups';
import { useDraft } from './useDraft';
import { useDraftSave, type DraftSave } from './useDraftSave';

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
  change: ChangeDraft;
  current: () => Draft;
  add: (goods: Sellable) => void;
  save: () => void;
}

/** The editor shows these as a notice of their own, once the order has been read again. */
const OVERTAKEN = ['stale_version', 'order_closed'];

export function useEditor(opened: Draft, onFault: (field: string) => void): Editor {
  const { t } = useTranslation();
  const language = useLanguage();
  const { today } = useShopFormat();
  const [draft, handle] = useDraft(opened);
  const { change, current } = handle;
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest>();
  const [triedToSave, setTriedToSave] = useState(false);
  const figures = figuresOf(draft, useShop().tax_rate);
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
    const [field] = Object.keys(fields);
    if (field) pointAt(field);
    return OVERTAKEN.includes(code);
  }

  const { send, ...saving } = useDraftSave(draft, handle, explain);

  const save = useLatest(() => {
    const { request, faults } = check();
    setTriedToSave(true);
    if (request) send(request);
    else pointAt(Object.keys(faults)[0] ?? '');
  });

  const add = useCallback(
    (goods: Sellable) => {
      const line = lineFor(current(), goods);
      const lines = withLine(current().lines, line);
      if (lines.length > MAX_LINES) return showErrorToast(t('editor.full', { limit: MAX_LINES }));
      change({ lines });
      setScrollRequest({ field: `lines.${lines.indexOf(line)}`, reason: 'added' });
    },
    [change, current, t],
  );

  const faults = triedToSave ? check().faults : figureFaults(draft, figures, language);
  return { ...saving, draft, figures, faults, scrollRequest, change, current, add, save };
}
