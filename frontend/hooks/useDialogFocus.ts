/** A device moves the focus into a dialog and back by itself. */
export function useDialogFocus(): { onShow?: () => void } {
  return {};
}
