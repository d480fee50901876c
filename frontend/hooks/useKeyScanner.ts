/** A device gives an app keys only through a text field: there, scan into a search or the scan dialog. */
export function useKeyScanner(_onCode: (code: string) => void, _dialogsOpen: number): void {}
