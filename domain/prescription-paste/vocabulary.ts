import type { PrismBase, Side } from '../prescriptions';

export type Part = 'sph' | 'cyl' | 'axis' | 'add' | 'pd' | 'near_pd' | 'prism' | 'bc' | 'dia';

export type Meaning =
  /** No sides is an eye that cannot be told: "the other one". */
  | { type: 'eye'; sides: Side[] }
  /** A unit, such as DS, only follows its figure. An operator, such as ×, only leads it. */
  | { type: 'label'; part: Part; role?: 'unit' | 'operator' }
  /** A bare direction, such as "in", is an ordinary word unless a prism stands before it. */
  | { type: 'base'; base: PrismBase; bare: boolean }
  /** `broken` stands where a figure would, but is none. `aside` is a figure that has no box. */
  | { type: 'figure' | 'broken' | 'aside' | 'blank' | 'newline' | 'near' | 'unknown' };

/** Whole words, which a figure may touch: OD-2.25, x180. */
const words = (choices: string): string => `(?:${choices})(?![a-z])(?:\\.(?!\\d))?`;
const label = (part: Part, role?: 'unit' | 'operator'): Meaning => ({ type: 'label', part, role });

const BASE = '(?:base|basis|b\\.)[ :]*';
const bases = (base: PrismBase, short: string, names: string): [string, Meaning][] => [
  [words(`${short}|${BASE}(?:${names})`), { type: 'base', base, bare: false }],
  [words(names), { type: 'base', base, bare: true }],
];

export const MINUS_WORDS = 'minus|negative|menos|moins';
export const PLUS_WORDS = 'plus|positive';
const FIGURE_NEXT = '(?=[ :=.]*[+-]? ?\\.?\\d)';
const NEAR = 'near|reading|nv|cerca|pres|vp|perto|nahe?';
const PD =
  'i?pd|p\\.d|d\\.?n?\\.?p|dip|ep|pupill?ary distance|distancia (?:inter|naso)?-?pupilar' +
  '|ecarts?(?: (?:inter)?pupillaires?)?|pupillen(?:distanz|abstand)';
const ACUITY = '(?:20|6)/\\d{1,3}(?![.,]?\\d)(?:[+-]\\d?(?![\\d.,]))?|\\d\\d?/10(?!\\d)e?';

/** English, Spanish, French, German and Portuguese. The first match wins; null says nothing. */
export const VOCABULARY: [pattern: string, meaning: Meaning | null][] = [
  ['\\n|[.?!](?= +[a-z])', { type: 'newline' }],
  [
    `(?:(?:[bcdnu]*va|av|visus|v|vcc|acuity)[ :=]*)?(?:${ACUITY})` +
      '|(?:[bcdnu]*va|av|visus|vcc|acuity|[bc]?vd|hsa)[ :=]*\\d+(?:[.,]\\d+)?' +
      '|int(?:er|ermediate)?\\.? add[ :=]*\\+?\\d[.,]?\\d*' +
      '|[njp]\\d\\d?(?![\\d.,])|\\d+ (?:years?|months?|pairs?|anos|ans|jahre)\\b',
    { type: 'aside' },
  ],
  [
    // A sign behind its figure or in doubt, two decimal marks, a gap inside, a telephone number.
    '\\d+[.,]\\d\\d[+-](?=\\s|$)|(?:±|\\+/?-) ?[\\d.,]*\\d|[+-]?\\d+(?:\\.\\d+){2,}' +
      '|[+-]\\d\\d?(?:[.,:]? | [.,]|:)(?:00|25|50|75)(?![\\d°])|\\d{3,}(?:-\\d{3,})+',
    { type: 'broken' },
  ],
  [
    `(?:\\+ *|- ?|(?:${MINUS_WORDS}|${PLUS_WORDS}) )?(?:\\d+(?:[.,]\\d+)?|\\.\\d+)` +
      '(?: ?(?:[°δ∆^]|(?:deg|degrees?|degres?|grados?|grad)\\b))?|[+-] ?,\\d+',
    { type: 'figure' },
  ],
  [`${words('pl|plan[oa]?|neutro')}|∞`, { type: 'figure' }],
  [`${words('n/a|none|nil')}|-+|_+`, { type: 'blank' }],
  [words('r ?& ?l'), { type: 'eye', sides: ['r', 'l'] }],
  [`${words('r ?/ ?l|od ?/ ?o[sige]')}|[ld]['’](?=[a-z])`, null],
  [`${words("(?:i|it|that|here|there|eye)['’](?:m|s|ve)")}`, null],
  ["[a-z]+['’][a-z]+", { type: 'unknown' }],
  [
    words(
      'o\\.? ?d|r\\.?[ea]|rt?|right(?:eye)?|oculus dexter|derecho|der|dcho|droite?|rechte?[smn]?|direito',
    ),
    { type: 'eye', sides: ['r'] },
  ],
  [
    words(
      'o\\.?[sige]|o\\. [sige]|l\\.?[ea]|lt?|li|left(?:eye)?|oculus sinister|izquierdo|izq|izdo|gauche' +
        '|link(?:s|e[smn]?)|esquerdo',
    ),
    { type: 'eye', sides: ['l'] },
  ],
  [
    words('o\\.?u|a\\.?o|odg|both|each eye|ambos|deux yeux|beide|beidseits|bds'),
    { type: 'eye', sides: ['r', 'l'] },
  ],
  [words('other|otro|autre|anderen?|outro'), { type: 'eye', sides: [] }],
  [words(`npd|(?:${NEAR})[ -](?:${PD})|(?:${PD}) \\(?(?:de )?(?:${NEAR})`), label('near_pd')],
  [words(PD), label('pd')],
  [words('d\\.?s'), label('sph', 'unit')],
  [`dc(?=x)|${words('d\\.?c')}`, label('cyl', 'unit')],
  [
    words('(?:sph|sphere|spherical|sphare|esf|esfera|esferic[oa])(?: power)?|pwr|myopi[ae]|miopia'),
    label('sph'),
  ],
  [
    words(
      '(?:[cz]yl|[cz]ylinder|cylindrical|cylindre|cil|cilindro|cilindric[oa])(?: power)?' +
        '|astigmatism[oe]?|astigmatismus',
    ),
    label('cyl'),
  ],
  [words('axis|ax|axe|eje|achse|ach|eixo'), label('axis')],
  [`s${FIGURE_NEXT}`, label('sph', 'operator')],
  [`[cz]${FIGURE_NEXT}`, label('cyl', 'operator')],
  [`${words('x')}|[×@]|\\*(?= ?\\d)`, label('axis', 'operator')],
  [
    words(
      `(?:(?:${NEAR})[ -]?)?(?:add|addition|adicion|adicao|adic|ad)` +
        `(?: power| (?:for|para|de) (?:${NEAR}))?|nahzusatz`,
    ),
    label('add'),
  ],
  [words('prism[ae]?'), label('prism')],
  [words('b\\.?c|base curve|curva base|radio|rayon|radius|basiskurve'), label('bc')],
  [words('dia|diam|diameter|diametr[oe]|durchmesser'), label('dia')],
  ...bases('up', 'b\\.?u|bs', 'up|superior|superieure|arriba|oben'),
  ...bases('down', 'b\\.?d', 'down|inferior|inferieure|abajo|unten'),
  ...bases('in', 'b\\.?i|bn', 'in|nasale?|intern[ae]|innen'),
  ...bases('out', 'b\\.?o|bt', 'out|temporale?|extern[ae]|au[sß]+en'),
  [words(NEAR), { type: 'near' }],
  [
    words(
      'eyes?|ojos?|[oœ]e?il|augen?|olhos?|rx|prescription|receta|receita|ordonnance|base|basis|power' +
        '|mm|d|dpt|diopt[a-z]+|distance|dist|dv|far|lejos|loin|vl|ferne?|longe' +
        '|and|is|are|was|of|with|an?|at|the|my|for|on|has|have|i|y|de|del|con|el|en|es|mi' +
        '|et|est|avec|und|mit|ist|e|com|no|em',
    ),
    null,
  ],
  ['[\\s/\\\\|:;,.=()[\\]{}·•<>°*#"“”«»&\']', null],
  ['[a-z]+|[^\\s\\d]', { type: 'unknown' }],
];
