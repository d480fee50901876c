import { readFigure } from '../prescription-figures';
import { SIDES, type Side } from '../prescriptions';
import { takeDates } from './dates';
import { eyesFirst, headingsAt, type Headings } from './layouts';
import { fill, isAxisLike, place, type Assumption, type Sheet } from './sheet';
import { plainText, tokensOf, type Part, type Token } from './tokens';

export const LONGEST_PASTE = 2000;

export interface Pasted {
  values: Sheet['values'];
  /** The pieces of the text that went into no box, as they were written. */
  unread: string[];
  assumed: Assumption[];
}

interface Reader extends Sheet {
  tokens: Token[];
  /** The eyes being read, and all that were named so far. */
  sides: Side[];
  named: Set<Side>;
  headings?: Headings['columns'];
  /** What the next figures without a label are, in order. */
  ahead: Headings['columns'];
  /** The label that waits for its figure, and one that holds for each eye: "PD R 31 L 32". */
  label?: Part;
  lineLabel?: Part;
  /** Eyes said to have no cylinder, unless one follows: "-2.00 DS -0.75 DC x 180". */
  spheres: Set<Side>;
  /** An ADD that came after both eyes, or before either. */
  lastAdd?: Token;
}

/** Reads a prescription as a prescriber writes it. `dayFirst` settles a date such as 03/04/2026. */
export function readPasted(text: string, dayFirst = true): Pasted {
  const sheet: Sheet = { values: {}, unread: [], assumed: new Set() };
  const plain = takeDates(sheet, plainText(text.slice(0, LONGEST_PASTE)), dayFirst);
  const tokens = eyesFirst(tokensOf(plain));
  const reader: Reader = {
    ...sheet,
    tokens,
    sides: [],
    named: new Set(),
    ahead: [],
    spheres: new Set(),
  };
  for (let at = 0; at < tokens.length;) at += readAt(reader, at);

  for (const side of reader.spheres) fill(sheet, [`${side}_cyl`], 0);
  if (reader.lastAdd) spreadAdd(sheet, reader.lastAdd);
  if (text.length > LONGEST_PASTE) sheet.unread.push({ start: LONGEST_PASTE, end: text.length });
  return { values: sheet.values, unread: quote(text, sheet.unread), assumed: [...sheet.assumed] };
}

/** Answers how many tokens it used. */
function readAt(reader: Reader, at: number): number {
  const token = reader.tokens[at];
  if (token?.type === 'label') return readLabel(reader, token.part, at);
  if (token?.type === 'figure') return readValue(reader, token, at);
  if (token?.type === 'eye') startEye(reader, token.sides, at);
  else if (token?.type === 'newline') reader.lineLabel = undefined;
  else if (token?.type === 'blank') skipBlank(reader);
  else if (token?.type === 'sphere') noteSphere(reader);
  else if (token?.type === 'base') {
    const fields = reader.sides.map((side) => `${side}_base` as const);
    const hasPrism = reader.sides.every((side) => reader.values[`${side}_prism`] !== undefined);
    if (!hasPrism || !fill(reader, fields, token.base)) reader.unread.push(token);
    if (reader.ahead[0] === 'base') reader.ahead.shift();
    reader.label = undefined;
  } else if (token) {
    // What follows a strange word belongs to that word: "VA 1.0", "BVD 12".
    reader.unread.push(token);
    if (reader.headings) reader.ahead.shift();
    else reader.ahead = [];
    reader.label = undefined;
  }
  return 1;
}

function startEye(reader: Reader, sides: Side[], at: number): void {
  if (reader.tokens[at - 1]?.type === 'label') reader.lineLabel = reader.label;
  reader.label = reader.lineLabel;
  reader.sides = sides;
  for (const side of sides) reader.named.add(side);
  reader.ahead = [...(reader.headings ?? ['sph', 'cyl', 'axis', 'add'])];
}

/** Outside a table, a dash may be mere punctuation. */
function skipBlank(reader: Reader): void {
  if (reader.label) reader.label = undefined;
  else if (reader.headings) reader.ahead.shift();
}

function noteSphere(reader: Reader): void {
  for (const side of reader.sides) reader.spheres.add(side);
  if (reader.headings && reader.ahead[0] === 'cyl') reader.ahead.shift();
  reader.label = undefined;
}

function readLabel(reader: Reader, part: Part, at: number): number {
  const [side] = reader.sides;
  // A label may also follow its figure, as a unit: "-1.50 sph", "-0.75 cyl".
  const followsFigure = reader.tokens[at - 1]?.type === 'figure' || reader.label === 'cyl';
  if (side && followsFigure && (part === 'sph' || part === 'cyl')) {
    const opensClause = reader.tokens[at + 1]?.type === 'eye' && reader.lineLabel !== undefined;
    if (reader.values[`${side}_${part}`] !== undefined && !opensClause) {
      if (part === 'sph') noteSphere(reader);
      return 1;
    }
  }
  const headings = headingsAt(reader.tokens, at);
  if (headings) {
    reader.headings = headings.columns;
    reader.ahead = [...headings.columns];
    reader.label = undefined;
    return headings.length;
  }
  reader.label = part;
  reader.lineLabel = undefined;
  return 1;
}

function readValue(reader: Reader, token: Token, at: number): number {
  const { label, sides } = reader;
  const next = reader.tokens[at + 1];
  reader.label = undefined;
  if (label && next?.type === 'figure' && readPair(reader, label, token, next)) return 2;

  const part = label ?? unlabelledPart(reader, token, next);
  const position = reader.ahead.indexOf(part);
  if (part && position >= 0) reader.ahead.splice(0, position + 1);
  const [side] = sides;
  const other = side === 'r' ? 'l' : 'r';
  // After both eyes, or before either, a clause is not the last eye's unless the other had its own.
  const isShared = (box: 'add' | 'pd'): boolean =>
    label === box &&
    reader.named.size !== 1 &&
    sides.length < 2 &&
    ![at - 1, at - 2].some((before) => reader.tokens[before]?.type === 'eye') &&
    reader.values[`${other}_${box}`] === undefined;
  if (isShared('add') && !reader.lastAdd) {
    reader.lastAdd = token;
    if (!side) return 1;
  }
  // A second sphere starts another prescription, such as the near one, which is left out whole.
  if (part === 'sph' && sides.some((one) => clashes(reader, one, token))) reader.sides = [];
  place(reader, token, part, isShared('pd') ? [] : reader.sides);
  return 1;
}

function clashes({ values }: Sheet, side: Side, sphere: Token): boolean {
  const earlier = values[`${side}_sph`];
  return earlier !== undefined && earlier !== readFigure('sph', sphere.text);
}

/** "PD 31.5/32" and "ADD +1.50/+1.75" are right and left; "PD 60/57" is far and near. */
function readPair(reader: Reader, label: Part, first: Token, second: Token): boolean {
  const isJoined = second.start - first.end <= 3;
  const isPd = label === 'pd' && readFigure('pd', second.text) >= 20;
  if (!isJoined || !(isPd || (label === 'add' && !reader.lineLabel && reader.named.size !== 1)))
    return false;
  const isWhole = label === 'pd' && readFigure('pd', first.text) > 40;
  place(reader, first, label, isWhole ? [] : ['r']);
  place(reader, second, isWhole ? 'near_pd' : label, ['l']);
  return true;
}

function unlabelledPart(reader: Reader, token: Token, next: Token | undefined): Part | undefined {
  const { ahead, headings, assumed } = reader;
  if (/[δ∆^]$/.test(token.text) || next?.type === 'base') return 'prism';
  if (!headings && ahead[0] === 'sph') {
    if (next?.type === 'label' && next.part === 'axis') {
      assumed.add('cylinderAlone');
      return 'cyl';
    }
    if (token.text.endsWith('°')) {
      assumed.add('axisFirst');
      reader.ahead = ['axis', 'cyl', 'sph', 'add'];
      return 'axis';
    }
  }
  if (ahead[0] === 'base' || (ahead[0] === 'axis' && !isAxisLike(token))) ahead.shift();
  if (headings && ahead[0] === undefined) return ahead.shift();
  if (headings || ahead[0] !== 'add') return ahead[0];
  if (!token.text.startsWith('+')) return undefined;
  assumed.add('unlabelledAdd');
  return 'add';
}

function spreadAdd(sheet: Sheet, add: Token): void {
  const lacking = SIDES.filter((side) => sheet.values[`${side}_add`] === undefined);
  const isPlaced = SIDES.some(
    (side) => sheet.values[`${side}_add`] === readFigure('add', add.text),
  );
  if (sheet.unread.includes(add) || (isPlaced && lacking.length === 0)) return;
  place(sheet, add, 'add', lacking);
  if (!sheet.unread.includes(add)) sheet.assumed.add('addForBoth');
}

/** Neighbouring pieces of one line are quoted together. */
function quote(text: string, spans: Sheet['unread']): string[] {
  const joined: Sheet['unread'] = [];
  for (const { start, end } of [...spans].sort((one, other) => one.start - other.start)) {
    const last = joined.at(-1);
    if (last && !/[\n\w]/.test(text.slice(last.end, start))) last.end = end;
    else joined.push({ start, end });
  }
  return joined.map(({ start, end }) => text.slice(start, end).trim());
}
