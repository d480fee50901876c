/** Only a browser hears a keyboard outside a text field. */
export const useKeyPresses: (onKey: (key: string) => void) => void = () => undefined;
