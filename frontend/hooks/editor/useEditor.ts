import { useTranslation } from '../../context/wording';
import { checkDraft, figureFaults, recordsOn, type Faults } from '../../utils/draft/check';
import { figuresOf, type DraftFigures } from '../../utils/draft/figures';
import type { Draft } from '../../utils/draft/schema';
import { useShopFormat } from '../useShopFormat';
import { useDraftPart } from './useDraft';
import type { EditorBase, EditorControls } from './useEditorBase';

export interface Editor extends EditorControls {
  draft: Draft;
  figures: DraftFigures;
  faults: Faults;
  /** What the order came to on the server, when that was not the total shown. */
  newTotal: number | undefined;
}

/** The draft with its figures and faults. This runs at every keystroke, so queries go in the base. */
export function useEditor(base: EditorBase): Editor {
  const { controls, handle, terms, triedToSave, deletedIds, refusedTotal } = base;
  const { t, language } = useTranslation();
  const { today } = useShopFormat();
  const draft = useDraftPart(handle, (whole) => whole);
  const figures = figuresOf(draft, terms);
  const found = triedToSave
    ? checkDraft(draft, figures, { today: today(), language }).faults
    : figureFaults(draft, figures, language);
  const deleted = recordsOn(draft)
    .filter(({ id }) => deletedIds.includes(id))
    .map(({ field, kind, name }) => [field, t(`editor.deleted.${kind}`, { name })] as const);
  const faults = { ...found, ...Object.fromEntries(deleted) };
  // It is news until the person changes the order.
  const isNews = [refusedTotal?.shown, refusedTotal?.now].includes(figures.total);
  return { ...controls, draft, figures, faults, newTotal: isNews ? refusedTotal?.now : undefined };
}
