import type { first as english } from '../en/first';
import { accounts } from './accounts';
import { chart } from './chart';
import { common } from './common';
import { home } from './home';
import { sharing } from './sharing';
import { upkeep } from './upkeep';

export const first: typeof english = { accounts, chart, common, home, sharing, upkeep };
