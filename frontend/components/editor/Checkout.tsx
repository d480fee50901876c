import type { ReactElement } from 'react';
import { Notice } from '../ui/Notice';
import { AdvanceFields } from './AdvanceFields';
import { requestFor } from './scroll-requests';
import { ScrollTarget } from './ScrollTarget';
import { TenderFields } from './TenderFields';
import { TotalsBlock } from './TotalsBlock';
import { useOpenEditor } from './editor-context';

interface Props {
  sideBySide?: boolean;
}

/** The totals and the advance. An order that is being edited takes payments on its own page. */
export function Checkout({ sideBySide }: Props): ReactElement {
  const { draft, figures, faults, scrollRequest, change } = useOpenEditor();
  return (
    <ScrollTarget
      request={requestFor(scrollRequest, 'advance', 'advances', 'received', 'payer')}
      className="gap-2"
    >
      <TotalsBlock figures={figures} sideBySide={sideBySide} />
      {faults['payer.amount'] ? <Notice message={faults['payer.amount']} /> : null}
      {!draft.editing && (
        <AdvanceFields
          advance={draft.advance}
          method={draft.method}
          deliver_now={draft.deliver_now}
          walk_in={draft.walk_in}
          shortcutAmount={typeof draft.advance === 'string' ? figures.paid : null}
          fault={faults['advance.amount']}
          change={change}
        />
      )}
      {draft.deliver_now && draft.advance !== null && <TenderFields />}
    </ScrollTarget>
  );
}
