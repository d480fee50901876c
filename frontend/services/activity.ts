let listener: (() => void) | undefined;

/** Someone has touched, typed or scanned. */
export const noteActivity = (): void => listener?.();

export function onActivity(next: () => void): () => void {
  listener = next;
  return () => (listener = undefined);
}
