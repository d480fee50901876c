import type { View } from 'react-native';

export function bringToView(field: View): void {
  const frame = field as unknown as HTMLElement;
  frame.querySelector<HTMLElement>('select, input, [tabindex="0"]')?.focus({ preventScroll: true });
  // In the middle, so that the message below it shows too.
  frame.scrollIntoView({ block: 'center' });
}
