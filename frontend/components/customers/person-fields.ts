// A browser would fill in the details of whoever is at the till, so it is told not to.
export const nameField = { autoCapitalize: 'words', autoComplete: 'off' } as const;
export const phoneField = { inputMode: 'tel', autoComplete: 'off' } as const;
