import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { asRefusal } from './api/refusal';

const SHOWN_MS = 3000;
const LONG_SHOWN_MS = 8000;
const RETRY_SHOWN_MS = 20_000;

let latest: { toast: ToastShowParams; until: number } | undefined;

function show(toast: ToastShowParams, visibilityTime: number): void {
  latest = { toast, until: Date.now() + visibilityTime };
  Toast.show({ ...toast, visibilityTime });
}

/** A `lasting` message has a figure to act on, such as the change to give. */
export function showToast(message: string, { lasting = false } = {}): void {
  show({ type: 'success', text1: message }, lasting ? LONG_SHOWN_MS : SHOWN_MS);
}

export function showErrorToast(message: string, onRetry?: () => void): void {
  show(
    { type: 'error', text1: message, props: { onRetry } },
    onRetry ? RETRY_SHOWN_MS : LONG_SHOWN_MS,
  );
}

export function showFailure(error: unknown): void {
  showErrorToast(asRefusal(error).message);
}

export function hideToast(): void {
  latest = undefined;
  Toast.hide();
}

/** A new attempt outdates the last one's failure, and not the news of an earlier success. */
export function hideErrorToast(): void {
  if (latest?.toast.type === 'error') hideToast();
}

export function withdrawRetry(onRetry: () => void): void {
  if (latest?.toast.props?.onRetry === onRetry) hideToast();
}

/** A dialog shows its own toasts. When it closes they move down, but a Retry goes with its form. */
export function handToastDown(): void {
  const left = (latest?.until ?? 0) - Date.now();
  if (latest && left > 0 && !latest.toast.props?.onRetry) show(latest.toast, left);
}
