import { foldText } from '../folding';
import { plainNotation } from '../prescription-figures';
import type { PrismBase } from '../prescriptions';
import { MINUS_WORDS, PLUS_WORDS, VOCABULARY, type Meaning, type Part } from './vocabulary';

export type Token = Meaning & {
  text: string;
  start: number;
  end: number;
  /** What stands between this token and the one before, and between it and the next. */
  gapBefore: string;
  gapAfter: string;
  /** How many tabs or bars come before it in its line. */
  cell: number;
  /** The base of a figure that is a prism. */
  prismBase?: PrismBase;
  /** Alone in brackets, or with only an axis before it. */
  isBracketed?: boolean;
};

export function isLabel(token: Token | undefined, ...parts: Part[]): boolean {
  return token?.type === 'label' && (parts.length === 0 || parts.includes(token.part));
}

export const isFigure = (token: Token | undefined): boolean =>
  token?.type === 'figure' || token?.type === 'broken';

export const followsPause = (token: Token | undefined): boolean =>
  /[,;]/.test(token?.gapBefore ?? '');

/** Lower case and no accents, with every character in its place, so that the original can be quoted. */
export function plainText(text: string): string {
  return text
    .replace(/[^\t\n]/g, (character) => {
      if (/[œß]/i.test(character)) return character.toLowerCase();
      const plain = /\s/.test(character) ? ' ' : foldText(plainNotation(character));
      return plain.length === 1 ? plain : character;
    })
    .replace(/(\d)['’´·](?=\d\d)/g, '$1.');
}

const PATTERNS = VOCABULARY.map(
  ([pattern, meaning]) => [new RegExp(pattern, 'y'), meaning] as const,
);

export function tokensOf(plain: string, original: string): Token[] {
  const tokens: Token[] = [];
  let cell = 0;
  for (let start = 0; start < plain.length;) {
    const [text, meaning] = meaningAt(plain, original, start);
    const end = start + text.length;
    if (meaning) tokens.push({ ...meaning, text, start, end, cell, gapBefore: '', gapAfter: '' });
    if (text === '\n') cell = 0;
    if (text === '\t' || text === '|') cell += 1;
    start = end;
  }
  const whole = joinPrisms(joinBroken(tokens, plain));
  return whole.map((token, at) => ({
    ...token,
    text: token.type === 'figure' ? inSymbols(token.text) : token.text,
    gapBefore: plain.slice(whole[at - 1]?.end ?? 0, token.start),
    gapAfter: plain.slice(token.end, whole[at + 1]?.start),
    isBracketed:
      /^ ?\)/.test(plain.slice(token.end)) &&
      /\( ?(?:\d+ ?° ?)?$/.test(plain.slice(0, token.start)),
  }));
}

function inSymbols(figure: string): string {
  return figure
    .replace(new RegExp(`^(?:${MINUS_WORDS}) `), '-')
    .replace(new RegExp(`^(?:${PLUS_WORDS}|\\+) *`), '+')
    .replace(/(\d) ?[dg][a-z]+$/, '$1°')
    .replace('^', '∆');
}

function meaningAt(plain: string, original: string, start: number): [string, Meaning | null] {
  // A long dash with a space after it is punctuation, and no minus.
  if (original.startsWith('— ', start)) return ['-', { type: 'blank' }];
  for (const [pattern, meaning] of PATTERNS) {
    pattern.lastIndex = start;
    const text = pattern.exec(plain)?.[0];
    if (!text) continue;
    const end = start + text.length;
    const [written, before, after] = [
      original.slice(start, end),
      plain.slice(0, start),
      plain.slice(end),
    ];
    if (meaning?.type === 'eye' && isArticle(written, before, after)) return [text, null];
    // Typed for 1, 0 or 5, inside a figure.
    const isForDigit = written === 'l' && /^\.?\d/.test(after);
    const isInsideFigure = /\d\.?$/.test(before) && /^[lieasd]$/.test(text) && /^\d/.test(after);
    // In Spanish and Portuguese, BI may be "base interna" or "base inferior".
    const isEitherBase = /^b\.?i\.?$/.test(text) && /\b(?:o\.?[ie]|esf|cil|eje|prisma)/.test(plain);
    const isDoubtful = isForDigit || isInsideFigure || isEitherBase;
    return [text, isDoubtful ? { type: 'unknown' } : meaning];
  }
  return [plain.charAt(start), { type: 'unknown' }];
}

/** "le cylindre", "der Zylinder" and "os olhos" name no eye. */
function isArticle(written: string, before: string, after: string): boolean {
  const leadsWord = /^ +(?!(?:sph|esf|cyl|pl|plano|add|eye)\b)[a-z\d]/.test(after);
  if (/^(?:[Ll][ea]|[Dd]er)$/.test(written)) return leadsWord;
  return /^(?:[Oo][su]|[Aa]o)$/.test(written) && leadsWord && !/[\d°] ?$/.test(before);
}

/** A figure that touches a strange letter is one token, and no figure: 17O, -1.O0. */
function joinBroken(tokens: Token[], plain: string): Token[] {
  const isStrange = (token: Token): boolean =>
    token.type === 'broken' || (token.type === 'unknown' && /[a-z]/.test(token.text));
  const joined: Token[] = [];
  for (const token of tokens) {
    const last = joined.at(-1);
    const touches = last && /^\.?$/.test(plain.slice(last.end, token.start));
    const continues = token.type === 'figure' && /^[\d.]/.test(token.text);
    if (touches && ((isFigure(last) && isStrange(token)) || (isStrange(last) && continues))) {
      const text = plain.slice(last.start, token.end);
      joined.splice(-1, 1, { ...last, type: 'broken', text, end: token.end });
    } else joined.push(token);
  }
  return joined;
}

/** A prism and its base become one token: "2Δ BI", "1.5 prism base up", "prism 2⏎base in". */
function joinPrisms(tokens: Token[]): Token[] {
  const hasPrism = tokens.some((token) => isLabel(token, 'prism') || /[δ∆^]$/.test(token.text));
  const joined: Token[] = [];
  for (const [at, token] of tokens.entries()) {
    if (token.type !== 'base') {
      joined.push(token);
      continue;
    }
    const last = joined.at(-1);
    const isOnOwnLine =
      last?.type === 'newline' &&
      isLabel(joined.at(-3), 'prism') &&
      tokens[at + 1]?.type !== 'base';
    const back = isLabel(last, 'prism', 'pd') || isOnOwnLine ? -2 : -1;
    const figure = joined.at(back);
    const isPrism =
      figure?.type === 'figure' &&
      !figure.prismBase &&
      /^(?:- )?[\d.]/.test(figure.text) &&
      !isLabel(joined.at(back - 1), 'axis') &&
      (hasPrism || !token.bare);
    if (isPrism) joined.splice(back, 2, { ...figure, prismBase: token.base, end: token.end });
    else if (token.text !== 'in' || hasPrism) joined.push({ ...token, type: 'unknown' });
  }
  return joined;
}
