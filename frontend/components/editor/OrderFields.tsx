import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { DiscountField } from './DiscountField';
import { DueDate } from './DueDate';
import { NoteFields } from './NoteFields';
import { RemakeChoice } from './RemakeChoice';
import { requestFor } from './scroll-requests';
import { ScrollTarget } from './ScrollTarget';
import { useOpenEditor } from './editor-context';

export function RemakeReason(): ReactElement | null {
  const editor = useOpenEditor();
  const { t } = useTranslation();
  const { remake } = editor.draft;
  if (!remake) return null;
  return (
    <ScrollTarget request={requestFor(editor.scrollRequest, 'remake')} className="px-4 pt-3">
      <Notice tone="blue" message={t('editor.remake.hint')}>
        <RemakeChoice remake={remake} change={editor.change} />
        <TextField
          label={t('editor.remake.reason')}
          value={remake.reason}
          onChange={(reason) => editor.change({ remake: { ...remake, reason } })}
          error={editor.faults['remake.reason']}
        />
      </Notice>
    </ScrollTarget>
  );
}

export function Terms(): ReactElement {
  const { draft, faults, scrollRequest, change } = useOpenEditor();
  return (
    <ScrollTarget
      request={requestFor(scrollRequest, 'discount', 'due_date')}
      className="gap-2 px-4 py-2"
    >
      <DiscountField
        discount={draft.discount}
        fault={faults.discount}
        onChange={(discount) => change({ discount })}
      />
      {!draft.deliver_now && (
        <DueDate value={draft.due_date} fault={faults.due_date} change={change} />
      )}
    </ScrollTarget>
  );
}

export function Notes(): ReactElement {
  const { draft, faults, scrollRequest, change } = useOpenEditor();
  return (
    <ScrollTarget
      request={requestFor(scrollRequest, 'notes', 'shop_note')}
      className="gap-2 border-t border-gray-200 px-4 py-2"
    >
      <NoteFields
        notes={draft.notes}
        shop_note={draft.shop_note}
        notesFault={faults.notes}
        shopNoteFault={faults.shop_note}
        change={change}
      />
    </ScrollTarget>
  );
}
