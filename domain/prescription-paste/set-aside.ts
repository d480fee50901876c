import type { Sheet } from './sheet';
import { isFigure, isLabel, type Token } from './tokens';

const EARLIER =
  /^(?:old|previous|prior|former|habitual|wearing|auto-?refra[a-z]+|anterior|antig[ou]?a|ancien(?:ne)?s?|alte?n?|bisher[a-z]*)$/;
const LATER =
  /^(?:new|final|today|now|subjective|manifest|nuev[oa]|nov[oa]|nouve(?:lle|au)x?|neue?[rsn]?|hoy|hoje|heute)$/;
const EQUIVALENT = /^[ae]quivalent/;

const hasPower = (tokens: Token[]): boolean =>
  tokens.some((token) => isFigure(token) && /^[+-]|^pl/.test(token.text));

/** Leaves out the powers that no lens is to be made to, so that they are quoted. */
export function withoutSetAside(sheet: Sheet, tokens: Token[]): Token[] {
  return withoutEarlier(sheet, withoutEquivalents(tokens));
}

/** A spherical equivalent has half the cylinder in it. It runs to the end of its line. */
function withoutEquivalents(tokens: Token[]): Token[] {
  let isEquivalent = false;
  return tokens.filter(({ type, text }) => {
    isEquivalent = type !== 'newline' && (isEquivalent || EQUIVALENT.test(text));
    return !isEquivalent;
  });
}

/** "Old: … New: …". An old prescription by itself is still the one that is being recorded. */
function withoutEarlier(sheet: Sheet, tokens: Token[]): Token[] {
  const start = tokens.findIndex(
    ({ text }, at) =>
      // "45 years old" names no prescription.
      (EARLIER.test(text) && tokens[at - 1]?.type !== 'aside') ||
      (text === 'current' && /^(?:glasses|spectacles|specs)$/.test(tokens[at + 1]?.text ?? '')),
  );
  const end = tokens.findIndex(({ text }, at) => at > start && LATER.test(text));
  if (start < 0 || end < 0) return tokens;
  const [before, earlier, later] = [
    tokens.slice(0, start),
    tokens.slice(start, end),
    tokens.slice(end),
  ];
  if (hasPower(before) || !hasPower(earlier) || !hasPower(later)) return tokens;
  sheet.assumed.add('secondPrescription');
  // A table's headings may serve both.
  const firstRow = earlier.slice(0, earlier.findIndex(isFigure));
  const headings = firstRow.slice(0, firstRow.map(({ type }) => type).lastIndexOf('newline') + 1);
  return [...before, ...(headings.some((token) => isLabel(token)) ? headings : []), ...later];
}
