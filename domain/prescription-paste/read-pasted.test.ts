import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPasted } from './read-pasted';

const eye = (side, figures) =>
  Object.fromEntries(
    figures.flatMap((value, at) =>
      value === null ? [] : [[`${side}_${['sph', 'cyl', 'axis', 'add'][at]}`, value]],
    ),
  );
const eyes = (right, left, rest = {}) => ({ ...eye('r', right), ...eye('l', left), ...rest });
const USUAL = eyes([-2.25, -0.75, 180], [-2, -0.5, 5]);
const adds = (r_add, l_add) => ({ r_add, l_add });

test.each([
  [
    'OD -2.25 -0.75 x 180 OS -2.00 DS ADD +1.50 PD 63',
    eyes([-2.25, -0.75, 180, 1.5], [-2, 0, null, 1.5], { pd: 63 }),
    ['addForBoth'],
  ],
  [
    'R: +1,00/-0,50x90  L: pl/-0,25x85  pd 31.5/32',
    eyes([1, -0.5, 90], [0, -0.25, 85], { r_pd: 31.5, l_pd: 32 }),
  ],
  [
    'RE -125 -050 010; LE -150 sph; PD 60/57',
    eyes([-1.25, -0.5, 10], [-1.5, 0], { pd: 60, near_pd: 57 }),
  ],
  ['O.D. −2.25 −0.75 × 180°\r\nO.S. –2.00 –0.50 × 5°', USUAL],
  ['OS -2.00 -0.50 x5 OD-2.25-0.75x180', USUAL],
  ['Right eye: axis 180, cyl -0.75, sph -2.25\nLeft eye: sph -2.00 cyl -0.50 axis 5', USUAL],
  ['R -2.25 DS / -0.75 DC x 180  L -2.00 sph -0.50 cyl x 5', USUAL],
  ['OD S-2.25 C-0.75 Ax180 OG -2.00 (-0.50) 5°', USUAL],
  ['-2.25 -0.75 x 180 OD, -2.00 -0.50 x 5 OS', USUAL],
  [
    'OD\nSphere: -2.25\nCylinder: -0.75\nAxis: 180\nOS\nSphere: -2.00\nCylinder: -0.50\nAxis: 5',
    USUAL,
  ],
  ['\tOD\tOS\nSPH\t-2.25\t-2.00\nCYL\t-0.75\t-0.50\nAXIS\t180\t5', USUAL],
  ['SPH OD -2.25 OS -2.00\nCYL OD -0.75 OS -0.50\nAXIS OD 180 OS 5', USUAL],
  ['SPH\nCYL\nAXIS\nOD\n-2.25\n-0.75\n180\nOS\n-2.00\n-0.50\n5', USUAL],
  ['Right\nSPH CYL AXIS\n-2.25 -0.75 180\nLeft\nSPH CYL AXIS\n-2.00 -0.50 5', USUAL],
  [
    '| Eye | SPH | CYL | AXIS |\n|---|---|---|---|\n| OD | -2.25 | -0.75 | 180 |\n| OS | -2.00 | -0.50 | 5 |',
    USUAL,
  ],
  ['Eje Cilindro Esfera\nOjo derecho 180 -0,75 -2,25\nOjo izquierdo 5 -0,50 -2,00', USUAL],
  ['OD 180º -0,75 -2,25 OI 5º -0,50 -2,00', USUAL, ['axisFirst']],
  [
    'OD esf -2,25 cil -0,75 eje 180 OI esf -2 cil -0,5 eje 5 Adición +2 DIP 62',
    { ...USUAL, ...adds(2, 2), pd: 62 },
    ['addForBoth'],
  ],
  [
    '\tSPH\tCYL\tAXIS\tADD\tPD\nOD\t-2.25\t\t\t+1.50\t31\nOS\t-2.00\tDS\t\t+1.50\t32',
    eyes([-2.25, null, null, 1.5], [-2, 0, null, 1.5], { r_pd: 31, l_pd: 32 }),
  ],
  ['OD -1.00 ADD +1.50 OS -1.25 ADD +1.75', eyes([-1, null, null, 1.5], [-1.25, null, null, 1.75])],
  ['OD -1.00 ADD +1.50 OS -1.25', eyes([-1, null, null, 1.5], [-1.25])],
  ['OD -1.00 OS -1.25 ADD +1.50/+1.75', eyes([-1], [-1.25], adds(1.5, 1.75))],
  [
    'OD -1.00 OS -1.25 ADD R +1.50 L +1.75 PD R 31 L 32',
    eyes([-1], [-1.25], { ...adds(1.5, 1.75), r_pd: 31, l_pd: 32 }),
  ],
  ['OD -1.00 OS -1.25 Add +2.00 OU', eyes([-1], [-1.25], adds(2, 2))],
  ['OD -1.00 OS -1.25 ADD +2.00 OS', eyes([-1], [-1.25], { l_add: 2 })],
  ['OU +1.50 DS, near PD 58', eyes([1.5, 0], [1.5, 0], { near_pd: 58 })],
  [
    'OD -2.25 -0.75 180 +2.00 OS -2.00 -0.50 5 +2.00',
    { ...USUAL, ...adds(2, 2) },
    ['unlabelledAdd'],
  ],
  [
    'OD -1.00 2Δ BI OS -1.25 prism 1.5 base up',
    eyes([-1], [-1.25], { r_prism: 2, r_base: 'in', l_prism: 1.5, l_base: 'up' }),
  ],
  [
    'SPH CYL AXIS PRISM BASE ADD\nR -1.00 - - 2 out +1.00',
    eyes([-1, null, null, 1], [], { r_prism: 2, r_base: 'out' }),
  ],
  ['OD -0.75 x 90 OS +1.25', eyes([null, -0.75, 90], [1.25]), ['cylinderAlone']],
  ['OD -2.25 · OS ADD +2.00', eyes([-2.25], [], { l_add: 2 })],
  ['Sph: -1 (R), -1.25 (L)\nCyl: -0.5 (R), -0.25 (L)', eyes([-1, -0.5], [-1.25, -0.25])],
  [
    'OD -1 prism 2 BI, 1.5 BU',
    eyes([-1], [], { r_prism: 2, r_base: 'in', r_prism2: 1.5, r_base2: 'up' }),
  ],
  ['OD +1 OE +1,25\nAdição para perto: +2', eyes([1], [1.25], adds(2, 2)), ['addForBoth']],
  ['R +1 L +1.25 Add +2.00 R&L', eyes([1], [1.25], adds(2, 2))],
  ['OD - 2.5', eyes([-2.5], []), ['looseSign']],
  ['OD +1.75 - .50 x 85', eyes([1.75, -0.5, 85], []), ['looseSign']],
  [
    'OD\tOS\nSPH\t-2.25\t-2.00\nCYL\t-0.75\t\nAXIS\t180\t\nPD\t31\t32',
    eyes([-2.25, -0.75, 180], [-2], { r_pd: 31, l_pd: 32 }),
  ],
  ['OD -0.75 cyl x 90\nOS -0.50 cyl x 85', eyes([null, -0.75, 90], [null, -0.5, 85])],
  ['RE +1.50 DS +2.00 Add\nLE +1.25 DS +2.00 Add', eyes([1.5, 0], [1.25, 0], adds(2, 2))],
  ['OD +1.00\nOS +1.25\n+2.25 ADD', eyes([1], [1.25], adds(2.25, 2.25)), ['addForBoth']],
  [
    'OD -2.00 -0.75 x 180 OS -1.75 -0.50 x 175 +2.00 add OU',
    eyes([-2, -0.75, 180, 2], [-1.75, -0.5, 175, 2]),
  ],
  ['Sphere Cylinder Axis Prism Add\nOD -2.25 -0.75 180 +2.00', eyes([-2.25, -0.75, 180, 2], [])],
  [
    'Right Sph Cyl Axis Left Sph Cyl Axis\n-2.25 -0.75 180 -2.00 -0.50 175',
    eyes([-2.25, -0.75, 180], [-2, -0.5, 175]),
  ],
  ['Right\t\t\tLeft\nSph\tCyl\tAxis\tSph\tCyl\tAxis\n-2.25\t-0.75\t180\t-2.00\t-0.50\t5', USUAL],
  ['OD (-1,25) 0°', eyes([null, -1.25, 0], []), ['cylinderAlone']],
  ['OD +2.25 -0.75 a 100º', eyes([2.25, -0.75, 100], [])],
  ['OD -2.00DS/-0.75DCx180', eyes([-2, -0.75, 180], [])],
  ['*OD* -1.00', eyes([-1], [])],
  ['Valid till 25/12/2027\nOD -3.25', eyes([-3.25], [], { expires_on: '2027-12-25' })],
  ['Œil droit : -2,25 (-0,75 à 180°)\nŒil gauche : -2,00 (5° -0,50)', USUAL],
  ['OD sphère -2,25 et le cylindre -0,75 axe 180\nOG sphère -2 cylindre -0,50 axe 5', USUAL],
  ['R sph -2,25 zyl -0,75 A 180°\nL sph -2,00 dpt zyl -0,50 dpt Achse 5 Grad', USUAL],
  ['Esférico Cilíndrico Eixo\nOlho direito -2,25 -0,75 180\nOE -2,00 -0,50 5', USUAL],
  ['OD -1.00 OS -1.25 PD 31 R 32 L', eyes([-1], [-1.25], { r_pd: 31, l_pd: 32 })],
  ['OD -1.00\nOS -1.25 ADD +2.00', eyes([-1], [-1.25], { l_add: 2 })],
  ['OD - 2.25', eyes([-2.25], []), ['looseSign']],
  [
    'Date: 14/03/2026 OD -1 Expires March 14th, 2028',
    eyes([-1], [], { date: '2026-03-14', expires_on: '2028-03-14' }),
  ],
  [
    '2026-03-04\nOD -1\nVálida hasta el 4 de abril de 2027',
    eyes([-1], [], { date: '2026-03-04', expires_on: '2027-04-04' }),
    ['unlabelledDate'],
  ],
  ['Fecha 03.04.26 OD -1', eyes([-1], [], { date: '2026-04-03' }), ['dayOrder']],
])('reads %j', (text, values, assumed = []) => {
  expect(readPasted(text)).toEqual({ values, unread: [], assumed });
});

test.each([
  [
    'Dr. Müller\nOD -1.00 6/6 OS -1.25 VA 1.0',
    eyes([-1], [-1.25]),
    ['Dr. Müller', '6/6', 'VA 1.0'],
  ],
  ['OD -2.30 -0.75 x 190', eyes([null, -0.75], []), ['-2.30', '190']],
  ['OD -1.00 OS -1.25\nNear OD +1.00 OS +0.75', eyes([-1], [-1.25]), ['Near OD +1.00 OS +0.75']],
  [
    'Near OD +1.00 -0.50 x 90\nDistance OD -1.00 OS -1.25',
    eyes([-1], [-1.25]),
    ['Near OD +1.00 -0.50 x 90'],
    ['secondPrescription'],
  ],
  ['OD -1.00 -0.50 x 17O', eyes([-1, -0.5], []), ['17O']],
  ['OD -1.O0 -0.50 x l80', eyes([null, -0.5], []), ['-1.O0', 'l80']],
  ['Sample Name 11/25/1980\nOD -3.25 OS -2.00', eyes([-3.25], [-2]), ['Sample Name 11/25/1980']],
  ['OD -1.00 OS 1.25', eyes([-1], []), ['1.25'], ['noSign']],
  ['OD SPH - 1.25 CYL - -0.50 AXIS - 90', eyes([null, -0.5, 90], []), ['- 1.25'], ['noSign']],
  ['OD -1 OS -2 ADD +2.00 OD PD 63', eyes([-1], [-2], { pd: 63 }), ['+2.00']],
  ['OD -1 2 BI 1 BO', eyes([-1], [], { r_prism: 2, r_base: 'in' }), ['1 BO']],
  [
    '20/200 OD, 20/400 OS, -3.00 +0.50 x 90 OD and -4.00 OS',
    eyes([-3, 0.5, 90], [-4]),
    ['20/200 OD, 20/400'],
  ],
  ['Right eye worse, so -3.00 -0.50 x 90 OD, -2.00 OS', eyes([-3, -0.5, 90], [-2]), ['worse, so']],
  [
    'K: OD 43.00/44.00 @ 90\nOD -1.00 -0.50 x 180',
    eyes([-1, -0.5, 180], []),
    ['K: OD 43.00/44.00 @ 90'],
  ],
  ['-1.00 -0.50 x 90\nOD\n-2.00 DS\nOS', {}, ['-1.00 -0.50 x 90', '-2.00']],
  ['R +1.00 Inter Add +1.00 Near Add +2.00', eyes([1, null, null, 2], []), ['Inter Add +1.00']],
  ['OD +1.00 +2.00', eyes([1], []), ['+2.00']],
  ['OD OS\nSPH -2.25 -2.00\nCYL -0.75', eyes([-2.25], [-2]), ['-0.75']],
  ['OD -1.00\nOS -1.25\nPrism 2 BI', eyes([-1], [-1.25]), ['2 BI']],
  ['My right eye changed by -0.25', {}, ['changed by -0.25']],
  ['-2.25 -0.75\n-2.00', {}, ['-2.25 -0.75', '-2.00']],
  ['DOB 01/02/1980 OD -1', eyes([-1], []), ['DOB 01/02/1980']],
  ['Date 31/02/2026 OD -1', eyes([-1], []), ['Date 31/02/2026']],
  ['OI -1 prisma 2 BI', eyes([], [-1], { l_prism: 2 }), ['BI']],
  ['OD\t\t\t\t+2.00\nOS\t\t\t\t+2.00', {}, ['+2.00', '+2.00']],
  ['Spherical equivalent OD -2.25, OS -2.50', {}, ['equivalent OD -2.25, OS -2.50']],
  ['OD -1.00 BC 8.6 DIA 14.2', eyes([-1], []), ['BC 8.6 DIA 14.2'], ['contactLenses']],
  ['OD -1.00 OS -1.25 PD 32', eyes([-1], [-1.25]), ['32']],
  ['OD 2.25- 0.75- 180', { r_axis: 180 }, ['2.25- 0.75-']],
  ['SPH CYL AXIS VA ADD\nOD -1.00 -0.50 90 1.0 +2.00', eyes([-1, -0.5, 90, 2], []), ['VA', '1.0']],
])('says what it did not read of %j', (text, values, unread, assumed = []) => {
  expect(readPasted(text)).toEqual({ values, unread, assumed });
});

test.each([
  ['Old glasses: OD -1.00 OS -1.25\nNew Rx: OD -1.50 OS -1.75', eyes([-1.5], [-1.75])],
  ['Current glasses\nOD -1.00\nOS -1.25\nFinal\nOD -1.50\nOS -1.75', eyes([-1.5], [-1.75])],
  ['Autorefraction: OD -3.12 -0.62 x 177\nSubjective: OD -3 -0.5 x 180', eyes([-3, -0.5, 180], [])],
  ['Previous: OD -1.00 -0.25 x 90\nToday OS -1.75', eyes([], [-1.75])],
  ['Anterior\nCIL ESF\nOD -0,25 -1,00\nNueva\nOD -0,50 -1,50', eyes([-1.5, -0.5], [])],
])('of an old and a new prescription, the new is read: %j', (text, values) => {
  expect(readPasted(text)).toMatchObject({ assumed: ['secondPrescription'] });
  expect(readPasted(text).values).toEqual(values);
});

test.each([
  'My old prescription: OD -1.00 OS -1.25',
  'I am 45 years old. OD -1.00\nNow the other line: OS -1.25',
  'OD -1.00 (previous -0.75)\nOS -1.25 (previous -1.00)',
])('a word for "old" sets nothing aside in %j', (text) => {
  expect(readPasted(text).values).toEqual(eyes([-1], [-1.25]));
});

test('where the month comes first, so it does in a date that could be either', () => {
  expect(readPasted('03/04/2026 OD -1', false).values.date).toBe('2026-03-04');
});

test.each([
  ['OD -3.00 BC 8.6 DIA 14.2\nOS PWR -2.75 BC 8.4 DIA 14 PD 63', ['63']],
  ['BC DIA SPH\nOD 8.6 14.2 -3.00\nOS 8.4 14.0 -2.75', []],
])('contact lenses are read from %j, and take no PD', (text, unread) => {
  const values = eyes([-3], [-2.75], { r_bc: 8.6, r_dia: 14.2, l_bc: 8.4, l_dia: 14 });
  expect(readPasted(text, true, 'contact_lenses')).toEqual({ values, unread, assumed: [] });
});

test('text past the limit is left unread', () => {
  expect(readPasted(`OD -1${' '.repeat(2000)}OS -2`)).toMatchObject({
    values: { r_sph: -1 },
    unread: ['OS -2'],
  });
});

test('in any jumble, a figure either lands in a box or is reported', () => {
  const filler = fc.array(
    fc.constantFrom(
      ...'OD OS OU sph cyl x add pd prism BI DS - / \n \t -1.25 +0.50 90 63 word'.split(' '),
    ),
    { maxLength: 8 },
  );
  const holds = (before, after) => {
    const { values, unread } = readPasted([...before, '+3.75', ...after].join(' '));
    expect(Object.values(values).includes(3.75) || unread.join().includes('3.75')).toBe(true);
  };
  fc.assert(fc.property(filler, filler, holds), { seed: 4, numRuns: 3000 });
});
