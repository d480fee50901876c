import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { Editor } from '../../hooks/editor/useEditor';
import { useShopFormat } from '../../hooks/useShopFormat';
import { withSellNow } from '../../utils/draft/draft';
import { Box } from '../ui/Box';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';
import { SwitchField } from '../ui/SwitchField';
import { AlreadySaved } from './AlreadySaved';
import { ChangedElsewhere } from './ChangedElsewhere';
import { EditNotices } from './EditNotices';
import { useOpenEditor } from './editor-context';

interface ControlProps extends Pick<
  Editor,
  'pending' | 'quoting' | 'save' | 'saveQuote' | 'change'
> {
  /** What the draft would be as a quote. One that takes money or is already an order is none. */
  asQuote: 'new' | 'saved' | null;
  /** null where the draft cannot be sold at once. */
  sellNow: boolean | null;
  /** A walk-in sale can be nothing else. */
  isWalkIn: boolean;
}

function SaveControls(props: ControlProps): ReactElement {
  const { sellNow, isWalkIn, asQuote, pending, quoting, save, saveQuote, change } = props;
  const { t } = useTranslation();
  return (
    <Box className="flex-row flex-wrap items-start gap-x-4 gap-y-1">
      {sellNow !== null && !isWalkIn && (
        <SwitchField
          label={t('editor.sellNow')}
          value={sellNow}
          onChange={(now) => change((draft) => withSellNow(draft, now))}
          className="pt-0.5"
        />
      )}
      {asQuote && (
        <SaveButton
          quiet
          kind="outline"
          label={t(asQuote === 'new' ? 'quotes.save' : 'quotes.saveAgain')}
          busy={quoting}
          onPress={saveQuote}
          className="grow"
        />
      )}
      <SaveButton
        icon="checkmark-circle"
        tone={sellNow ? 'emerald' : 'blue'}
        label={t(sellNow ? 'editor.saveSale' : 'editor.save')}
        busy={pending && !quoting}
        onPress={save}
        className="grow"
      />
    </Box>
  );
}

/** Save, or in its place whatever must be settled before the draft can be saved. */
export function SaveBar(): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const { draft, change, save, saveQuote, pending, quoting, savedAs, newTotal } = useOpenEditor();
  if (savedAs) return <AlreadySaved orderId={savedAs} />;

  const sellNow = draft.editing || draft.remake ? null : draft.deliver_now;
  const mayQuote = sellNow === false && draft.advance === null && !draft.payer && !draft.unanswered;
  const asQuote = mayQuote ? (draft.quote ? 'saved' : 'new') : null;
  const controls = (
    <>
      {newTotal !== undefined && !pending && (
        <Notice tone="amber" message={t('editor.newTotal', { total: money(newTotal) })} />
      )}
      <SaveControls
        isWalkIn={draft.walk_in}
        {...{ sellNow, asQuote, pending, quoting, save, saveQuote, change }}
      />
    </>
  );
  if (draft.editing)
    return (
      <ChangedElsewhere began={draft.editing}>
        <EditNotices began={draft.editing} />
        {controls}
      </ChangedElsewhere>
    );
  return (
    <>
      {draft.unanswered && !pending && <Notice tone="amber" message={t('editor.unanswered')} />}
      {controls}
    </>
  );
}
