import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { DiscountField } from './DiscountField';
import { DueDate } from './DueDate';
import { LabFields } from './LabFields';
import { lightOn, Spot } from './Spot';
import { useOpenEditor } from './editor-context';

export function RemakeReason(): ReactElement | null {
  const editor = useOpenEditor();
  const { t } = useTranslation();
  const { remake } = editor.draft;
  if (!remake) return null;
  return (
    <Spot light={lightOn(editor.spotlight, 'remake')} className="px-4 pt-3">
      <Notice tone="blue" message={t('editor.remake.hint')}>
        <TextField
          label={t('editor.remake.reason')}
          value={remake.reason}
          onChange={(reason) => editor.change({ remake: { ...remake, reason } })}
          error={editor.faults['remake.reason']}
        />
      </Notice>
    </Spot>
  );
}

export function Terms(): ReactElement {
  const { draft, faults, spotlight, change } = useOpenEditor();
  return (
    <Spot light={lightOn(spotlight, 'discount', 'due_date')} className="gap-2 px-4 py-3">
      <DiscountField discount={draft.discount} fault={faults.discount} change={change} />
      {!draft.deliver_now && (
        <DueDate value={draft.due_date} fault={faults.due_date} change={change} />
      )}
    </Spot>
  );
}

export function ForTheLab(): ReactElement {
  const { draft, faults, spotlight, change } = useOpenEditor();
  return (
    <Spot
      light={lightOn(spotlight, 'r_fitting_height', 'l_fitting_height', 'notes')}
      className="gap-3 border-t border-gray-200 px-4 py-3"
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
    </Spot>
  );
}
