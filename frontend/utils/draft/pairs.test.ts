import { withGoods } from './add-goods';
import { checkDraft } from './check';
import { blankDraft, editOf } from './draft';
import { figuresOf } from './figures';
import { isSavedAs, mergedWith } from './merge';
import { remarksOn } from './pair-remarks';
import { withAnotherPair, withoutLines, withPairChanged } from './pairs';
import { againOf, remakeChoices, remakeOf } from './repeats';
import { rowsOf, withEyePressed } from './rows';

const TODAY = '2030-01-10';
const SHOP = {
  prices_include_tax: false,
  prescription_tax_rate_id: 'low',
  rates: [
    { id: 'standard', rate: 20 },
    { id: 'low', rate: 5 },
  ],
};
const blank = () => ({ ...blankDraft('k', TODAY), customer: { id: 'ana', name: 'Ana' } });
const item = (name, category, sph = null) => ({
  ...{ item_id: name, description: name, unit_price: 1000, category },
  stock: { name, brand: null, sph, cyl: null },
});
const [frame, sun] = [item('Frame', 'frame'), item('Sun', 'frame')];
const [lens, progressive] = [item('Lens', 'lens'), item('Progressive', 'lens')];
const coating = { item_id: null, description: 'Coating', unit_price: 1000 };
const FIGURES = ['sph', 'cyl', 'axis', 'add', 'pd', 'prism', 'prism2', 'bc', 'dia', 'brand'];
const written = (fields = {}) => ({
  ...Object.fromEntries(
    FIGURES.flatMap((name) => ['r', 'l'].map((eye) => [`${eye}_${name}`, null])),
  ),
  ...{ kind: 'glasses', pd: 62, near_pd: null, r_sph: -1.25, l_sph: -2.25 },
  ...fields,
});

/** Each step is goods to add, or a change to make. */
const after = (steps, draft = blank(), glasses = written()) =>
  steps.reduce(
    (now, step) => ({
      ...now,
      ...(typeof step === 'function' ? step(now) : withGoods(now, step, { glasses })),
    }),
    draft,
  );
const check = (draft) =>
  checkDraft(draft, figuresOf(draft, SHOP), { today: TODAY, language: 'en' });
const sent = (draft) =>
  check(draft)
    .request.lines.map(
      ({ description, eye, pair }) => `${description}${eye ? `:${eye[0]}` : ''}@${pair ?? '-'}`,
    )
    .join(' ');
const press = (row, eye) => (draft) => withEyePressed(draft, rowsOf(draft.lines)[row], eye);

test.each([
  ['a frame alone', [frame], 'Frame@-'],
  ['a service alone', [coating], 'Coating@-'],
  ['a frame and a service', [frame, coating], 'Frame@0 Coating@0'],
  ['a service and a frame', [coating, frame], 'Coating@0 Frame@0'],
  ['a service for an eye', [coating, press(0, 'left')], 'Coating:l@0'],
  ['a service for both', [coating, press(0, 'left'), press(0, 'right')], 'Coating:r@0 Coating:l@0'],
  ['lenses before their frame', [lens, frame], 'Lens:r@0 Lens:l@0 Frame@0'],
  ['a lens picked twice', [lens, lens], 'Lens:r@0 Lens:l@0'],
  ['a lens taken off one eye', [lens, press(0, 'right')], 'Lens:l@0'],
  [
    'a case and a box',
    [lens, item('Case', 'accessory'), item('Box', 'contact_lens')],
    'Lens:r@0 Lens:l@0 Case@- Box@-',
  ],
  ['sunglasses first', [sun, frame, lens], 'Sun@- Frame@0 Lens:r@0 Lens:l@0'],
  [
    'a second frame that meets lenses',
    [frame, lens, sun, lens],
    'Frame@0 Lens:r@0 Lens:l@0 Sun@1 Lens:r@1 Lens:l@1',
  ],
  [
    'another pair after sunglasses',
    [frame, coating, sun, withAnotherPair, frame, lens],
    'Frame@0 Coating@0 Sun@- Frame@1 Lens:r@1 Lens:l@1',
  ],
  ['stock lenses', [item('A', 'lens', -2.25), item('B', 'lens', -1.25)], 'A:l@0 B:r@0'],
  ['lenses that are removed', [frame, lens, (now) => withoutLines(now, [1, 2])], 'Frame@-'],
  ['a walk-in', [() => ({ walk_in: true, customer: null }), frame, coating], 'Frame@- Coating@-'],
])('%s', (_name, steps, expected) => expect(sent(after(steps))).toBe(expected));

test('a near pair takes the stock lens of its made-to power', () => {
  const near = (now) => withPairChanged(now, now.pairs[0].key, { use: 'near', use_guessed: false });
  const steps = [frame, coating, near, item('Reader', 'lens', -0.25)];
  expect(sent(after(steps, blank(), written({ r_add: 2, l_add: 2 })))).toContain(
    'Coating@0 Reader:l@0',
  );
});

test('an empty pair stops the save, and so does a height out of range', () => {
  const low = (now) => withPairChanged(now, now.pairs[0].key, { r_fitting_height: 4 });
  const { faults } = check(after([lens, low, withAnotherPair]));
  expect(Object.keys(faults)).toEqual(['pairs.0.r_fitting_height', 'pairs.1']);
});

test('the prescription rate takes a prescription and a pair', () => {
  const draft = after([frame, coating, sun]);
  const rates = (fields) =>
    figuresOf({ ...draft, ...fields }, SHOP).lines.map((line) => line.tax_rate);
  expect(rates({})).toEqual([20, 20, 20]);
  expect(rates({ prescription_id: 'p' })).toEqual([5, 5, 20]);
});

test.each([
  [progressive, written(), ['add', 'heights']],
  [lens, written({ pd: null, r_pd: 31 }), ['pd']],
  [lens, written({ r_add: 2 }), ['unused_add']],
  [lens, undefined, ['prescription']],
  [lens, written(), []],
])('what is pointed out, case %#', (goods, values, expected) => {
  const { pairs, lines } = after([frame, goods]);
  expect(remarksOn(pairs[0], lines, values)).toEqual(expected);
});

describe('a saved order of two pairs and sunglasses', () => {
  const draft = after([frame, progressive, withAnotherPair, lens, frame, sun]);
  const { request } = check(draft);
  const order = {
    ...request,
    ...{ id: 'o', order_no: 'INV-1', version: 1, tax_rate: 20, paid: 0, refunded: 0, notes: null },
    pairs: request.pairs.map((pair, at) => ({ ...pair, id: `p${at}` })),
    lines: request.lines.map((line, at) => ({
      ...line,
      category: draft.lines[at].category,
      returned_qty: at === 5 ? 1 : 0,
    })),
  };

  test('is known as the draft’s own, and opens with a row for each lens', () => {
    expect(isSavedAs({ ...order, shop_note: null }, draft)).toBe(true);
    const edit = editOf(order, blank());
    expect(rowsOf(edit.lines)).toHaveLength(5);
    expect(check(edit).request.pairs).toMatchObject([
      { id: 'p0', use: 'progressive' },
      { id: 'p1' },
    ]);
  });

  test('merges a height from here with a use from there', () => {
    const edit = after(
      [(now) => withPairChanged(now, 'p1', { l_fitting_height: 19 })],
      editOf(order, blank()),
    );
    const theirs = { ...order, pairs: [order.pairs[0], { ...order.pairs[1], use: 'near' }] };
    const merged = mergedWith(edit, edit.editing, editOf(theirs, blank()).editing);
    expect(merged.pairs[1]).toMatchObject({ id: 'p1', use: 'near', l_fitting_height: 19 });
    expect(sent(merged)).toBe(sent(draft));
  });

  test('is remade a pair at a time, less what was returned', () => {
    expect(remakeChoices(order)).toEqual([0, 1, null]);
    const remake = remakeOf(order, blank(), 1);
    expect(sent({ ...remake, remake: { ...remake.remake, reason: 'Axis' } })).toBe(
      'Lens:r@0 Lens:l@0',
    );
    expect(remake.remake.pair).toBe(1);
  });

  test('is ordered again with pairs of its own', () => {
    const again = againOf(order, blank(), []);
    expect(sent(again)).toBe(sent(draft));
    expect(again.pairs.map(({ id }) => id)).toEqual([null, null]);
  });
});
