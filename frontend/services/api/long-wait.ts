/** A large file, up or down, takes longer than the 15 s that count as offline elsewhere. */
export const LONG_WAIT_MS = 600_000;
