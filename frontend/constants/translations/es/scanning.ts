import type { scanning as english } from '../en/scanning';

export const scanning: typeof english = {};
