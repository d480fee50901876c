import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from '../context/wording';
import { whoIsSignedIn } from '../services/account';
import { asRefusal, type Refusal } from '../services/api/refusal';
import { hideErrorToast, showErrorToast } from '../services/toasts';
import { newKey } from '../utils/new-key';
import { refreshTopics, type Topic } from './topics';
import { isGone, submitUnderWay } from './useSubmit';

/** Any react-hook-form form, whatever its fields are named. */
interface FormErrors {
  getValues: (name: never) => unknown;
  setError: (name: never, error: { message: string }, how: { shouldFocus: boolean }) => void;
}

/** A component's part in a write. The area's hook adds the request. */
export interface WriteHandlers<Result = unknown, Input = unknown> {
  onDone?: (result: Result, input: Input) => unknown;
  /** The form that shows the server's complaints about its fields. */
  form?: FormErrors;
  /** Answers true when the caller shows this refusal itself. */
  onRefused?: (refusal: Refusal, input: Input) => boolean | void;
  /** A key that outlives the screen, such as a draft's. */
  idempotencyKey?: string;
  /** An earlier attempt, whose reply was lost, took effect with other values than these. */
  onAlreadySaved?: (existingId: string | undefined) => void;
}

export interface WriteOptions<Input, Result> extends WriteHandlers<Result, Input> {
  send: (input: Input, idempotencyKey: string) => Promise<Result>;
  refresh?: readonly Topic[];
  /** Puts the answer in the cache. */
  keep?: (result: Result) => void;
}

export interface Write<Input> {
  run: (input: Input) => void;
  pending: boolean;
  refusal: Refusal | undefined;
  reset: () => void;
}

/** Every write goes through here, and takes effect once however often it is tapped or retried. */
export function useWrite<Input = void, Result = unknown>(
  options: WriteOptions<Input, Result>,
): Write<Input> {
  const { t } = useTranslation();
  const key = useRef<string>(undefined);
  const sending = useRef(false);
  const sender = useRef<string>(undefined);
  const retry = useRef<() => void>(undefined);

  function settle(): void {
    key.current = undefined;
    refreshTopics(options.refresh ?? []);
  }

  function explain(refusal: Refusal, input: Input): void {
    if (refusal.code === 'idempotency_mismatch') {
      settle();
      showErrorToast(t('common.failure.alreadySaved'));
      options.onAlreadySaved?.(refusal.details.existing_id?.toString());
      return;
    }
    // The refusal came from a state that this device has not seen yet.
    if (refusal.status === 409) refreshTopics(options.refresh ?? []);
    if (refusal.code === 'clock_behind') refreshTopics(['shop']);
    if (options.onRefused?.(refusal, input)) return;
    if (options.form && markFields(options.form, refusal)) return;
    const again = refusal.isWorthRetrying ? retry.current : undefined;
    showErrorToast(refusal.message, again && !isGone(again) ? again : undefined);
  }

  const mutation = useMutation({
    mutationFn: (input: Input) =>
      options.send(input, options.idempotencyKey ?? (key.current ??= newKey())),
    onSuccess: async (result, input) => {
      settle();
      // On a shared device, a slow answer may arrive in the next person's turn.
      if (sender.current === whoIsSignedIn()?.user_id) options.keep?.(result);
      await options.onDone?.(result, input);
    },
    onError: (error, input) => explain(asRefusal(error), input),
    onSettled: () => {
      sending.current = false;
    },
  });

  function run(input: Input): void {
    if (sending.current) return;
    sending.current = true;
    sender.current = whoIsSignedIn()?.user_id;
    // A form may be corrected before Retry is tapped, so its old values are never sent again.
    retry.current = submitUnderWay() ?? (options.form ? undefined : () => run(input));
    hideErrorToast();
    mutation.mutate(input);
  }

  const refusal = mutation.error ? asRefusal(mutation.error) : undefined;
  return { run, pending: mutation.isPending, refusal, reset: mutation.reset };
}

function markFields(form: FormErrors, refusal: Refusal): boolean {
  const known = Object.entries(refusal.fields).filter(
    ([name]) => form.getValues(name as never) !== undefined,
  );
  known.forEach(([name, message], index) =>
    form.setError(name as never, { message }, { shouldFocus: index === 0 }),
  );
  return known.length > 0;
}
