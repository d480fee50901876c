export interface BackGuard {
  /** It holds typed text. */
  dirty: boolean;
  /** It is on the screen in view. */
  shown: boolean;
  onBack: () => void;
}

/** Only a browser needs this: a device's Back already asks the dialog or the screen. */
export function useBackGuard(_guard: BackGuard): void {}
