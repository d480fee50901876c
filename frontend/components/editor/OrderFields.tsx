import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { DiscountField } from './DiscountField';
import { DueDate } from './DueDate';
import { LabFields } from './LabFields';
import { requestFor, ScrollTarget } from './ScrollTarget';
import { useOpenEditor } from './editor-context';

export function RemakeReason(): ReactElement | null {
  const editor = useOpenEditor();
  const { t } = useTranslation();
  const { remake } = editor.draft;
  if (!remake) return null;
  return (
    <ScrollTarget request={requestFor(editor.scrollRequest, 'remake')} className="px-4 pt-3">
      <Notice tone="blue" message={t('editor.remake.hint')}>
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

export function ForTheLab(): ReactElement {
  const { draft, faults, scrollRequest, change } = useOpenEditor();
  return (
    <ScrollTarget
      request={requestFor(scrollRequest, 'r_fitting_height', 'l_fitting_height', 'notes')}
      className="gap-2 border-t border-gray-200 px-4 py-2"
    >
      <LabFields
        r_fitting_height={draft.r_fitting_height}
        l_fitting_height={draft.l_fitting_height}
        notes={draft.notes}
        rightFault={faults.r_fitting_height}
        leftFault={faults.l_fitting_height}
        notesFault={faults.notes}
        change={change}
      />
    </ScrollTarget>
  );
}
