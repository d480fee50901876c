import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { Desk } from '../../hooks/editor/useDesk';
import { useEditor } from '../../hooks/editor/useEditor';
import type { Draft } from '../../utils/draft/draft';
import { holdsWork } from '../../utils/draft/shelf';
import { PARTY_FIELDS } from './Choices';
import { EditorContext } from './editor-context';
import { EditorLayout } from './EditorLayout';

function titleOf({ editing, remake }: Draft, t: TFunction): string {
  if (editing) return t('editor.title.edit', { number: editing.order_no });
  return remake ? t('editor.title.remake') : t('editor.title.new');
}

function subtitleOf(draft: Draft, t: TFunction): string | undefined {
  if (draft.remake) return t('editor.remake.of', { number: draft.remake.order_no });
  if (draft.again) return t('editor.again', { number: draft.again.order_no });
  return holdsWork(draft) ? t('editor.notSaved') : undefined;
}

interface Props extends Desk {
  switchTo: (draft?: Draft) => void;
}

export function OpenDraft({ draft: opened, onHold, switchTo }: Props): ReactElement {
  const { t } = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(opened.remake !== null);
  const editor = useEditor(opened, (field) => setSheetOpen(!PARTY_FIELDS.includes(field)));
  const { draft, pending, save } = editor;
  return (
    <EditorContext value={editor}>
      <EditorLayout
        title={titleOf(draft, t)}
        subtitle={subtitleOf(draft, t)}
        sheetTitle={draft.customer?.name ?? t('editor.order')}
        hasActions={holdsWork(draft) && !pending}
        {...{ onHold, switchTo, sheetOpen, setSheetOpen, save }}
      />
    </EditorContext>
  );
}
