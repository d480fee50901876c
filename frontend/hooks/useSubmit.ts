import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { withdrawRetry } from '../services/toasts';
import { useLatest } from './useLatest';

type Submit = () => void;

let underWay: Submit | undefined;
const gone = new WeakSet<Submit>();

/** Its control has left the screen, and no longer follows what is typed. */
export const isGone = (submit: Submit): boolean => gone.has(submit);

/** The submit that is starting a write at this moment. That write's Retry runs it again. */
export const submitUnderWay = (): Submit | undefined => underWay;

function runAs(submit: Submit, start: () => unknown): void {
  const outer = underWay;
  underWay = submit;
  try {
    start();
  } finally {
    underWay = outer;
  }
}

/** One function for the component's life. A Retry that would run it goes with the component. */
function useRepeatable(handler: (itself: Submit) => unknown): Submit {
  const latest = useLatest(handler);
  const [submit] = useState(() => {
    const itself = (): void => latest(itself);
    return itself;
  });
  useEffect(() => {
    gone.delete(submit);
    return () => {
      gone.add(submit);
      withdrawRetry(submit);
    };
  }, [submit]);
  return submit;
}

/** What a Save button or Enter does. Retry does it again, with whatever is on the screen by then. */
export function useSubmit(onSubmit: (() => unknown) | undefined): Submit {
  return useRepeatable((itself) => onSubmit && runAs(itself, onSubmit));
}

/** The same for a form with a schema, which is checked afresh each time. */
export function useFormSubmit<Values extends FieldValues, Checked>(
  form: UseFormReturn<Values, unknown, Checked>,
  onValid: (values: Checked) => unknown,
): Submit {
  return useRepeatable((itself) =>
    form.handleSubmit((values) => runAs(itself, () => onValid(values)))(),
  );
}
