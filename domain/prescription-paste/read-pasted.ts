import type { PrescriptionKind } from '../prescriptions';
import { takeDates } from './dates';
import { isEye, linesOf } from './lines';
import { isIdleDash, statementsOf } from './read-lines';
import { withoutSetAside } from './set-aside';
import { settle } from './settle';
import type { Assumption, Sheet, Span } from './sheet';
import { isLabel, plainText, tokensOf, type Token } from './tokens';

export const LONGEST_PASTE = 2000;

export interface Pasted {
  values: Sheet['values'];
  /** The pieces of the text that went into no box, as they were written. */
  unread: string[];
  assumed: Assumption[];
}

const QUOTED: Token['type'][] = ['figure', 'broken', 'aside', 'near', 'unknown'];

/**
 * Reads a prescription as a prescriber writes it. A figure goes into a box only when its sign, its
 * eye and its column are certain. `dayFirst` settles a date such as 03/04/2026.
 */
export function readPasted(
  text: string,
  dayFirst = true,
  kind: PrescriptionKind = 'glasses',
): Pasted {
  const sheet: Sheet = {
    kind,
    values: {},
    used: new Set(),
    unreadDates: [],
    assumed: new Set(),
    hasIdleDashes: false,
  };
  const tokens = tokensOf(
    takeDates(sheet, plainText(text.slice(0, LONGEST_PASTE)), dayFirst),
    text,
  );
  sheet.hasIdleDashes = tokens.some((_, at) => showsIdleDash(tokens, at));
  settle(sheet, statementsOf(linesOf(withoutSetAside(sheet, tokens))));

  const isUnread = (token: Token | undefined): boolean =>
    token !== undefined && QUOTED.includes(token.type) && !sheet.used.has(token);
  const unread: Span[] = tokens.filter(
    (token, at) => isUnread(token) || (isLabel(token, 'bc', 'dia') && isUnread(tokens[at + 1])),
  );
  if (text.length > LONGEST_PASTE) unread.push({ start: LONGEST_PASTE, end: text.length });
  return {
    values: sheet.values,
    unread: quote(text, [...unread, ...sheet.unreadDates]),
    assumed: [...sheet.assumed],
  };
}

/** "OD - -1.00", "SPH - +1.00" and "AXIS - 90". */
function showsIdleDash(tokens: Token[], at: number): boolean {
  const [before, token, after] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (token?.text.startsWith('- ')) return isLabel(before, 'axis', 'add', 'pd');
  const isAfterEye = isEye(before) && token?.text === '-' && token.cell === after?.cell;
  return isIdleDash(tokens, at) || (isAfterEye && /^[+-]./.test(after.text));
}

/** Pieces of one line are quoted together, unless a figure that was read lies between them. */
function quote(text: string, spans: Span[]): string[] {
  const joined: Span[] = [];
  for (const { start, end } of [...spans].sort((one, other) => one.start - other.start)) {
    const last = joined.at(-1);
    if (last && !/[\n\d]/.test(text.slice(last.end, start))) last.end = end;
    else joined.push({ start, end });
  }
  return joined.map(({ start, end }) => text.slice(start, end).trim());
}
