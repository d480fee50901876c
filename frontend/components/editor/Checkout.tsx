import type { ReactElement } from 'react';
import { AdvanceFields } from './AdvanceFields';
import { requestFor, ScrollTarget } from './ScrollTarget';
import { TotalsBlock } from './TotalsBlock';
import { useOpenEditor } from './editor-context';

interface Props {
  sideBySide?: boolean;
}

/** The totals and the advance. An order that is being edited takes payments on its own page. */
export function Checkout({ sideBySide }: Props): ReactElement {
  const { draft, figures, faults, scrollRequest, change } = useOpenEditor();
  return (
    <ScrollTarget request={requestFor(scrollRequest, 'advance')} className="gap-2">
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
    </ScrollTarget>
  );
}
