import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPasted } from './read-pasted';

const PARTS = ['sph', 'cyl', 'axis', 'add', 'pd'];
const LANGUAGES = [
  'OD,OS,SPH,CYL,AXIS,ADD,PD',
  'Right eye,Left eye,Sphere,Cylinder,Axis,Add,PD',
  'RE,LE,sph,cyl,ax,add,pd',
  'OD,OI,Esfera,Cilindro,Eje,Adición,DP',
  'Œil droit,Œil gauche,Sphère,Cylindre,Axe,Addition,Écart',
  'Rechts,Links,Sphäre,Zylinder,Achse,Add,PD',
  'OD,OE,Esférico,Cilíndrico,Eixo,Adição,DNP',
].map((names) =>
  Object.fromEntries(['r', 'l', ...PARTS].map((key, at) => [key, names.split(',')[at]])),
);

const quarters = (least, most) => fc.integer({ min: least * 4, max: most * 4 }).map((n) => n / 4);
const anyEye = fc
  .record({
    sph: fc.option(quarters(-9, 6), { freq: 8 }),
    cyl: fc.option(quarters(-3, 2).filter(Boolean), { freq: 3 }),
    axis: fc.integer({ min: 1, max: 180 }),
  })
  .filter(({ sph, cyl }) => sph !== null || cyl !== null)
  .map((eye) => ({ ...eye, axis: eye.cyl === null ? null : eye.axis }));
const anyEyes = fc
  .tuple(
    anyEye,
    anyEye,
    fc.option(quarters(0.75, 3), { freq: 2 }),
    fc.option(fc.nat(12), { freq: 2 }),
  )
  .map(([right, left, add, pd]) => ({
    r: { ...right, add, pd: pd === null ? null : 28 + pd / 2 },
    l: { ...left, add, pd: pd === null ? null : 29 + pd / 2 },
  }));

const anyStyle = fc.record({
  names: fc.constantFrom(...LANGUAGES),
  sides: fc.constantFrom(['r', 'l'], ['r', 'l'], ['l', 'r']),
  minus: fc.constantFrom('-', '−', '- ', '–'),
  mark: fc.constantFrom('.', ','),
  isShort: fc.boolean(),
  degrees: fc.constantFrom('', '°'),
  gap: fc.constantFrom(' ', ', ', ' / ', '  '),
  colon: fc.constantFrom(' ', ': '),
  between: fc.constantFrom('\n', ' ', '; ', '\r\n\r\n'),
  cellGap: fc.constantFrom('\t', ' | ', '  ', ' '),
  empty: fc.constantFrom('', '-', 'n/a'),
  acuity: fc.constantFrom('', '', ' 20/20', ' VA 6/9', ' AV 1.0'),
  before: fc.constantFrom(
    '',
    'Hello, is this right?\n',
    'Sample Name, 45, 11/25/1980\n',
    'Here it is: ',
  ),
  after: fc.constantFrom('', '\nThanks! Call 555-0125', '\nI have 2 pairs left', '\nBVD 12 mm'),
});

function figure(part, value, { minus, mark, isShort, degrees }) {
  if (part === 'axis') return value + degrees;
  const size = (
    isShort || part === 'pd' ? String(Math.abs(value)) : Math.abs(value).toFixed(2)
  ).replace('.', mark);
  return part === 'pd' || value === 0 ? size : (value < 0 ? minus : '+') + size;
}

const lines = (write) => (eyes, style) =>
  style.sides
    .map((side) => {
      const parts = PARTS.filter((part) => eyes[side][part] !== null);
      const figures = parts.map((part) =>
        write(style.names[part], figure(part, eyes[side][part], style), part, style),
      );
      return `${style.names[side]}${style.colon}${figures.join(style.gap)}${style.acuity}`;
    })
    .join(style.between);
const cell = (eyes, side, part, style) =>
  eyes[side][part] === null ? style.empty : figure(part, eyes[side][part], style);
const table = (rows, { cellGap }) => `\n${rows.map((row) => row.join(cellGap)).join('\n')}`;

const LAYOUTS = {
  'labels before': lines((label, text, _, { colon }) => label + colon + text),
  'labels after': lines((label, text) => `${text} ${label}`),
  'few labels': lines((label, text, part) =>
    part === 'sph' || part === 'cyl' ? text : `${part === 'axis' ? 'x' : label} ${text}`,
  ),
  'a line for each figure': (eyes, style) =>
    lines((label, text) => `\n${label}: ${text}`)(eyes, { ...style, between: '\n', gap: '' }),
  'a row for each eye': (eyes, style) =>
    table(
      [
        ['', ...PARTS.map((part) => style.names[part])],
        ...style.sides.map((side) => [
          style.names[side],
          ...PARTS.map((part) => cell(eyes, side, part, style)),
        ]),
      ],
      style,
    ),
  'a column for each eye': (eyes, style) =>
    table(
      [
        style.sides.map((side) => style.names[side]),
        ...PARTS.map((part) => [
          style.names[part],
          ...style.sides.map((side) => cell(eyes, side, part, style)),
        ]),
      ],
      style,
    ),
  'both eyes in one row': (eyes, style) =>
    table(
      [
        style.sides.flatMap((side) =>
          PARTS.map((part) => `${style.names[side]} ${style.names[part]}`),
        ),
        style.sides.flatMap((side) => PARTS.map((part) => cell(eyes, side, part, style))),
      ],
      style,
    ),
};

test.each(Object.entries(LAYOUTS))(
  'with %s, it reads right or partly, never wrongly',
  (_, write) => {
    const samples = fc.sample(fc.tuple(anyEyes, anyStyle), { seed: 4, numRuns: 300 });
    const whole = samples.filter(([eyes, style]) => {
      const text = style.before + write(eyes, style) + style.after;
      const { values, unread } = readPasted(text);
      const written = ['r', 'l'].flatMap((side) =>
        PARTS.flatMap((part) =>
          eyes[side][part] === null ? [] : [[`${side}_${part}`, eyes[side][part]]],
        ),
      );
      // "-1.50 SPH" also says that there is no cylinder.
      const allowed = { r_cyl: 0, l_cyl: 0, ...Object.fromEntries(written) };
      expect(allowed, text).toMatchObject(values);
      const isWhole = written.every(([field]) => field in values);
      expect(isWhole || /\d/.test(unread.join()), text).toBe(true);
      return isWhole;
    });
    // The rest is open to doubt, such as a table whose empty cells are only spaces.
    expect(whole.length / samples.length).toBeGreaterThan(2 / 3);
  },
);
