import { accounts } from './accounts';
import { chart } from './chart';
import { common } from './common';
import { home } from './home';
import { sharing } from './sharing';
import { upkeep } from './upkeep';

/** What the way in and Home say. In a browser, the rest comes with the second script. */
export const first = { accounts, chart, common, home, sharing, upkeep };
