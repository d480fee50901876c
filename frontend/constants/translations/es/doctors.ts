import type { doctors as english } from '../en/doctors';

export const doctors: typeof english = {};
