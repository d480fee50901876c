import { day as realDay } from '@optical-shop/domain/fields';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { SwitchDraft } from '../../hooks/editor/useOpenDraft';
import { useEditor } from '../../hooks/editor/useEditor';
import { useShopFormat } from '../../hooks/useShopFormat';
import { useHasOrderPanel } from '../../hooks/useWide';
import type { TaxTerms } from '../../utils/draft/figures';
import type { Draft } from '../../utils/draft/schema';
import { holdsWork } from '../../utils/draft/stored-drafts';
import { PARTY_FIELDS } from './CustomerAndGoods';
import { EditorContext } from './editor-context';
import { EditorLayout } from './EditorLayout';

function titleOf({ editing, remake, quote }: Draft, t: TFunction): string {
  if (quote) return t('quotes.editing', { number: quote.quote_no });
  if (editing) return t('editor.title.edit', { number: editing.order_no });
  return remake ? t('editor.title.remake') : t('editor.title.new');
}

function subtitleOf(draft: Draft, t: TFunction, dueDay: string | undefined): string | undefined {
  if (draft.remake) return t('editor.remake.of', { number: draft.remake.order_no });
  if (draft.again) return t('editor.again', { number: draft.again.order_no });
  if (!holdsWork(draft)) return undefined;
  return dueDay ? t('editor.notSavedDue', { day: dueDay }) : t('editor.notSaved');
}

interface Props {
  opened: Draft;
  terms: TaxTerms;
  switchTo: SwitchDraft;
}

export function OpenDraft({ opened, terms, switchTo }: Props): ReactElement {
  const { t } = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(
    Boolean(opened.remake ?? opened.quote ?? opened.again?.boxes_only),
  );
  const editor = useEditor(opened, terms, switchTo, (field) =>
    setSheetOpen(!PARTY_FIELDS.includes(field)),
  );
  const { draft, pending, save } = editor;
  const { day } = useShopFormat();
  // In the wide layout, many lines push the due date's field out of view.
  const dueDate =
    useHasOrderPanel() && !draft.deliver_now && realDay.safeParse(draft.due_date).data;
  const dueDay = dueDate ? day(dueDate) : undefined;
  return (
    <EditorContext value={editor}>
      <EditorLayout
        title={titleOf(draft, t)}
        subtitle={subtitleOf(draft, t, dueDay)}
        sheetTitle={draft.customer?.name ?? t('editor.order')}
        hasActions={holdsWork(draft) && !pending}
        {...{ sheetOpen, setSheetOpen, save }}
      />
    </EditorContext>
  );
}
