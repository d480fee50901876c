import type { prescriptions as english } from '../en/prescriptions';

export const prescriptions: typeof english = {};
