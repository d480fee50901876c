import type { ReactElement } from 'react';
import type { Editor } from '../../hooks/editor/useEditor';
import { AdvanceFields } from './AdvanceFields';
import { lightOn, Spot } from './Spot';
import { TotalsBlock } from './TotalsBlock';

interface Props {
  editor: Editor;
  sideBySide?: boolean;
}

/** The totals and the advance. An order that is being edited takes payments on its own page. */
export function Checkout({ editor, sideBySide }: Props): ReactElement {
  const { draft, figures, faults, spotlight, change } = editor;
  return (
    <Spot light={lightOn(spotlight, 'advance')} className="gap-2">
      <TotalsBlock figures={figures} sideBySide={sideBySide} />
      {!draft.editing && (
        <AdvanceFields
          advance={draft.advance}
          method={draft.method}
          deliver_now={draft.deliver_now}
          shortcutAmount={typeof draft.advance === 'string' ? figures.paid : null}
          fault={faults['advance.amount']}
          change={change}
        />
      )}
    </Spot>
  );
}
