import type { first as english } from '../en/first';
import { accounts } from './accounts';
import { common } from './common';
import { home } from './home';
import { reports } from './reports';
import { sharing } from './sharing';
import { upkeep } from './upkeep';

export const first: typeof english = { accounts, common, home, reports, sharing, upkeep };
