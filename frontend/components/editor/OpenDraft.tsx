import { day as realDay } from '@optical-shop/domain/fields';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useDraft, type HeldDraft } from '../../hooks/editor/useDraft';
import type { SwitchDraft } from '../../hooks/editor/useOpenDraft';
import { useEditor } from '../../hooks/editor/useEditor';
import { useEditorBase, type EditorBase } from '../../hooks/editor/useEditorBase';
import { useShopFormat } from '../../hooks/useShopFormat';
import { useHasOrderPanel } from '../../hooks/useWide';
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

/** In the wide layout, many lines push the due date's field out of view. */
function useDueDay(typed: string | null): string | undefined {
  const { day } = useShopFormat();
  const dueDate = useHasOrderPanel() && realDay.safeParse(typed).data;
  return dueDate ? day(dueDate) : undefined;
}

interface LiveProps {
  base: EditorBase;
  sheetOpen: boolean;
  setSheetOpen: (open: boolean) => void;
}

/** A keystroke is drawn from here down. */
function LiveDraft({ base, sheetOpen, setSheetOpen }: LiveProps): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor(base);
  const { draft, pending, save } = editor;
  const dueDay = useDueDay(draft.deliver_now ? null : draft.due_date);
  return (
    <EditorContext value={editor}>
      <EditorLayout
        title={titleOf(draft, t)}
        subtitle={subtitleOf(draft, t, dueDay)}
        sheetTitle={draft.customer?.name ?? t('editor.order')}
        hasActions={holdsWork(draft) && !pending}
        startsAtGoods={(draft.customer !== null || draft.walk_in) && !draft.remake}
        {...{ sheetOpen, setSheetOpen, save }}
      />
    </EditorContext>
  );
}

interface HeldProps extends HeldDraft {
  startsInSheet: boolean;
  switchTo: SwitchDraft;
}

function DraftWithBase({ switchTo, startsInSheet, ...held }: HeldProps): ReactElement {
  const [sheetChosen, setSheetOpen] = useState<boolean>();
  const sheetOpen = sheetChosen ?? startsInSheet;
  const base = useEditorBase(held, switchTo, (field) =>
    setSheetOpen(!PARTY_FIELDS.includes(field)),
  );
  return <LiveDraft {...{ base, sheetOpen, setSheetOpen }} />;
}

interface Props {
  opened: Draft;
  switchTo: SwitchDraft;
}

/** Opening an editor that was drawn ahead stops here, unless it brings another draft. */
export function OpenDraft({ opened, switchTo }: Props): ReactElement {
  const { handle, unstored } = useDraft(opened);
  const startsInSheet = Boolean(opened.remake ?? opened.quote ?? opened.again?.boxes_only);
  return <DraftWithBase {...{ handle, unstored, startsInSheet, switchTo }} />;
}
