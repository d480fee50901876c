import { foldText } from '../folding';
import { plainNotation } from '../prescription-figures';
import type { PrismBase, Side } from '../prescriptions';

export type Part = 'sph' | 'cyl' | 'axis' | 'add' | 'pd' | 'near_pd' | 'prism' | 'base';

type Meaning =
  | { type: 'eye'; sides: Side[] }
  | { type: 'label'; part: Part }
  | { type: 'base'; base: PrismBase }
  /** `figure` includes `pl`; `sphere` is DS; `blank` is a dash or an empty cell. */
  | { type: 'figure' | 'sphere' | 'blank' | 'newline' | 'unknown' };

export type Token = Meaning & { text: string; start: number; end: number };

/** Lower case and no accents, with every character in its place, so that the original can be quoted. */
export function plainText(text: string): string {
  return text.replace(/[^\t\n]/g, (character) => {
    const plain = /\s/.test(character) ? ' ' : foldText(plainNotation(character));
    return plain.length === 1 ? plain : character;
  });
}

/** Whole words, which a figure may touch: OD-2.25, x180. */
const words = (choices: string): string =>
  `(?:${choices})(?![a-z])\\.?(?!\\d)|(?:${choices})(?![a-z])`;
const label = (part: Part): Meaning => ({ type: 'label', part });
const base = (direction: PrismBase): Meaning => ({ type: 'base', base: direction });

const PD = 'i?pd|p\\.d|d\\.?n?\\.?p|dip|pupillary distance|distancia (?:inter)?pupilar';

/** The first that matches wins. Null is a word or mark that says nothing. */
const VOCABULARY: [pattern: string, meaning: Meaning | null][] = [
  ['\\n', { type: 'newline' }],
  // A sign that follows its figure would be taken for the next one's.
  ['\\d+[.,]\\d\\d[+-](?=\\s|$)', { type: 'unknown' }],
  // Visual acuity, such as 20/20 or 6/9, is not a power.
  ['(?:20|6)/\\d{1,3}(?![.,]?\\d)', { type: 'unknown' }],
  [
    '(?:\\+ ?|-(?: (?=\\d+[.,]\\d\\d))?)?(?:\\d+(?:[.,]\\d+)?|\\.\\d+)(?: ?[°δ∆^])?',
    { type: 'figure' },
  ],
  [`${words('pl|plan[oa]?|neutro')}|∞`, { type: 'figure' }],
  [words('d\\.?s'), { type: 'sphere' }],
  [`${words('n/a|none|nil')}|-+|_+|\\t(?= *\\t)|\\|(?= *\\|)`, { type: 'blank' }],
  [words('o\\.?d|r\\.?e|rt?|right|derecho|der|dcho'), { type: 'eye', sides: ['r'] }],
  [words('o\\.?[sige]|l\\.?e|lt?|left|izquierdo|izq|izdo'), { type: 'eye', sides: ['l'] }],
  [words('o\\.?u|a\\.?o|both|ambos'), { type: 'eye', sides: ['r', 'l'] }],
  [words(`npd|near (?:${PD})|(?:${PD}) \\(?(?:near|(?:de )?cerca)`), label('near_pd')],
  [words(PD), label('pd')],
  [words('sph|sphere|spherical|esf|esfera|s'), label('sph')],
  [words('cyl|cylinder|cylindrical|cil|cilindro|c'), label('cyl')],
  [`${words('axis|ax|axe|eje|x')}|[×@*]`, label('axis')],
  [words('(?:(?:near|reading|nv)[ -])?(?:add|addition)|adicion|adic|ad'), label('add')],
  [words('prisma?'), label('prism')],
  [words('b\\.?u|bs|(?:base )?(?:up|superior|arriba)'), base('up')],
  [words('b\\.?d|(?:base )?(?:down|inferior|abajo)'), base('down')],
  [words('b\\.?i|bn|(?:base )?(?:in|nasal|interna)'), base('in')],
  [words('b\\.?o|bt|(?:base )?(?:out|temporal|externa)'), base('out')],
  [words('base'), label('base')],
  [
    words('eyes?|ojos?|rx|mm|dc?|dpt|deg|distance|dist|dv|far|lejos|and|y|prescription|receta'),
    null,
  ],
  ['[\\s/|:;,.=()[\\]·•<>°]', null],
  ['[a-z]+|[^\\s\\d]', { type: 'unknown' }],
];
const PATTERNS = VOCABULARY.map(
  ([pattern, meaning]) => [new RegExp(pattern, 'y'), meaning] as const,
);

export function tokensOf(plain: string): Token[] {
  // In Spanish, BI may be "base interna" or "base inferior".
  const isSpanish = /\b(?:o\.?i|esf|esfera|cil|eje|prisma)\b/.test(plain);
  const tokens: Token[] = [];
  for (let start = 0; start < plain.length;) {
    const [text, meaning] = matchAt(plain, start);
    const place = { text, start, end: start + text.length };
    if (isSpanish && /^b\.?i\.?$/.test(text)) tokens.push({ type: 'unknown', ...place });
    else if (meaning) tokens.push({ ...meaning, ...place });
    start = place.end;
  }
  return tokens;
}

function matchAt(plain: string, start: number): [text: string, meaning: Meaning | null] {
  for (const [pattern, meaning] of PATTERNS) {
    pattern.lastIndex = start;
    const text = pattern.exec(plain)?.[0];
    if (text) return [text, meaning];
  }
  return [plain.charAt(start), { type: 'unknown' }];
}
