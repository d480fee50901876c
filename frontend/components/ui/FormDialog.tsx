import type { ReactElement, ReactNode } from 'react';
import { useFormState, type Control, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { Tone } from '../../constants/theme';
import { useOnline } from '../../context/connection';
import { useFormSubmit } from '../../hooks/useSubmit';
import { Dialog } from './Dialog';
import { SaveButton } from './SaveButton';

interface Props<Values extends FieldValues, Checked> {
  title: string;
  form: UseFormReturn<Values, unknown, Checked>;
  onSubmit: (values: Checked) => void;
  onClose: () => void;
  pending?: boolean;
  saveLabel?: string;
  /** Stands above Save, and so is in view however the form is scrolled. */
  notice?: ReactNode;
  tone?: Tone;
  wide?: boolean;
  children: ReactNode;
}

function useStateOf<Values extends FieldValues, Checked>(
  control: Control<Values, unknown, Checked>,
): { isReady: boolean; dirty: boolean } {
  'use no memo'; // react-hook-form changes its state in place.
  const { isReady, dirtyFields } = useFormState({ control });
  return { isReady, dirty: Object.keys(dirtyFields).length > 0 };
}

export function FormDialog<Values extends FieldValues, Checked>({
  form,
  onSubmit,
  pending,
  saveLabel,
  notice,
  tone,
  ...dialog
}: Props<Values, Checked>): ReactElement | null {
  const online = useOnline();
  const { isReady, dirty } = useStateOf(form.control);
  const submit = useFormSubmit(form, onSubmit);
  // A new form is ready before the first paint, and would then draw every field again.
  if (!isReady) return null;
  return (
    <Dialog
      {...dialog}
      dirty={dirty}
      onSubmit={() => online && submit()}
      footer={
        <>
          {notice}
          <SaveButton label={saveLabel} tone={tone} busy={pending} onPress={submit} />
        </>
      }
    />
  );
}
