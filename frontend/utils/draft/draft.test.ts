import { checkDraft } from './check';
import { blankDraft, editOf, withoutCustomer, withSellNow } from './draft';
import { discountAs, figuresOf } from './figures';
import { lineFor, stockProblem, withLine } from './lines';
import { carriedInto, mergedWith } from './merge';
import { withPrescriber, withPrescription } from './prescriptions';
import { againOf, remakeOf } from './repeats';
import { draftLineSchema, draftPairSchema } from './schema';
import { draftAt, draftsOnHold, withDraftOnTop } from './stored-drafts';

const shopAt = (rate) => ({ prices_include_tax: false, rates: [{ id: 'standard', rate }] });
const TODAY = '2030-01-10';
const ana = { id: 'ana', name: 'Ana' };
const blank = (key = 'k') => blankDraft(key, TODAY);
const line = (description, unit_price, fields = {}) => {
  return { ...draftLineSchema.parse({ key: 0, description, qty: 1 }), unit_price, ...fields };
};
const draftOf = (lines, fields = {}) => ({
  ...blank(),
  customer: ana,
  lines: lines.map((one, key) => ({ ...one, key })),
  ...fields,
});
const orderOf = (lines, fields = {}) => ({
  ...{ id: 'o1', order_no: 'INV-1', version: 1, customer_id: 'ana', customer_name: 'Ana' },
  ...{ prescription_id: null, doctor_id: null, contact_prescription_id: null, pairs: [] },
  ...{ discount: 0, tax_rate: 10, paid: 0, refunded: 0, due_date: '2029-05-05', notes: null },
  ...fields,
  lines: lines.map((one) => ({ ...one, returned_qty: 0, discount: one.discount.value ?? 0 })),
});
const check = (draft) =>
  checkDraft(draft, figuresOf(draft, shopAt(10)), { today: TODAY, language: 'en' });
const summary = ({ lines }) =>
  lines.map((one) => `${one.qty} ${one.description} ${one.unit_price}`);

describe('figures', () => {
  test('a percentage becomes an amount, rounded once', () => {
    const draft = draftOf([line('Frame', 10075)], { discount: { as: 'percent', value: 10 } });
    expect(figuresOf(draft, shopAt(10))).toMatchObject({ discount: 1008, tax: 907, total: 9974 });
    expect(check(draft).request.discount).toBe(1008);
  });

  test('half and all follow the total', () => {
    const draft = draftOf([line('Frame', 8075)], { advance: 'half' });
    expect(figuresOf(draft, shopAt(10))).toMatchObject({ total: 8883, paid: 4442, balance: 4441 });
    expect(check({ ...draft, advance: 'all' }).request.advance.amount).toBe(8883);
  });

  test('an edit keeps the tax rate of its order, and shows a refund when it gets cheaper', () => {
    const edit = editOf(orderOf([line('Frame', 10000)], { paid: 19800 }), blank());
    expect(figuresOf(edit, shopAt(20))).toMatchObject({
      total: 11000,
      balance: 0,
      refund_due: 8800,
    });
    expect(check(edit).faults).toEqual({});
  });

  test('an edit of an insured order shows the customer’s part of the balance', () => {
    const insured = {
      paid: 3000,
      payer_paid: 1000,
      payer: { name: 'Mutual', amount: 5000, reference: null },
    };
    const edit = editOf(orderOf([line('Frame', 10000)], insured), blank());
    expect(figuresOf(edit, shopAt(10))).toMatchObject({
      total: 11000,
      paid: 3000,
      payer: { amount: 4000 },
      balance: 4000,
    });
  });

  test('the typed discount reads the same after its kind is switched', () => {
    expect(discountAs('percent', { as: 'amount', value: 1250 }, 'EUR').value).toBe(12.5);
    expect(discountAs('amount', { as: 'percent', value: 12.5 }, 'EUR').value).toBe(1250);
    expect(discountAs('amount', { as: 'percent', value: 12.5 }, 'JPY').value).toBeNull();
  });
});

describe('checking', () => {
  test.each([
    [{ customer: null }, 'customer_id'],
    [{ lines: [] }, 'lines'],
    [{ lines: [line('Tint', null)] }, 'lines.0.unit_price'],
    [{ lines: [line('Tint', NaN)] }, 'lines.0.unit_price'],
    [{ lines: [line('Tint', 5, { qty: NaN })] }, 'lines.0.qty'],
    [
      { lines: [line('Tint', 500, { discount: { as: 'amount', value: 501 } })] },
      'lines.0.discount',
    ],
    [
      { lines: [line('Tint', 500, { discount: { as: 'amount', value: NaN } })] },
      'lines.0.discount',
    ],
    [
      { lines: [line('Tint', 500, { discount: { as: 'percent', value: 101 } })] },
      'lines.0.discount',
    ],
    [{ lines: [line('Gold', 10 ** 13, { qty: 999 })] }, 'lines'],
    [{ discount: { as: 'amount', value: NaN } }, 'discount'],
    [{ discount: { as: 'amount', value: 10001 } }, 'discount'],
    [{ discount: { as: 'percent', value: 101 } }, 'discount'],
    [{ discount: { as: 'percent', value: -1 } }, 'discount'],
    [{ discount: { as: 'percent', value: Infinity } }, 'discount'],
    [{ advance: NaN }, 'advance.amount'],
    [{ advance: 11001 }, 'advance.amount'],
    [{ due_date: null }, 'due_date'],
    [{ pairs: [{ key: 'implied', use: null, r_fitting_height: 4 }] }, 'r_fitting_height'],
    [{ remake: { order_id: 'o1', reason: ' ' } }, 'remake.reason'],
  ])('%j is refused at %s', (fields, field) => {
    const { request, faults } = check(draftOf([line('Frame', 10000)], fields));
    expect(Object.keys(faults)).toEqual([field]);
    expect(request).toBeUndefined();
  });

  test('selling now is due today and paid in full, unless an amount was typed', () => {
    const draft = draftOf([line('Case', 1000)]);
    expect(check({ ...draft, ...withSellNow(draft, true) }).request).toMatchObject({
      deliver_now: true,
      due_date: TODAY,
      advance: { amount: 1100, method: 'cash' },
    });
    expect(withSellNow({ ...draft, advance: 500 }, true).advance).toBe(500);
  });

  test('half of nothing is no advance', () => {
    expect(check(draftOf([line('Repair', 0)], { advance: 'half' })).request.advance).toBeNull();
  });
});

describe('lines', () => {
  const lens = { item_id: 'lens', description: 'Lens', unit_price: 4000 };
  const add = (draft, goods) => ({ ...draft, lines: withLine(draft.lines, lineFor(draft, goods)) });

  test('the same item again raises the quantity and keeps an edited price', () => {
    const draft = draftOf([line('Lens', 3500, { item_id: 'lens' })]);
    expect(summary(add(draft, lens))).toEqual(['2 Lens 3500']);
  });

  test('after a lens for one eye, the same lens goes to the other', () => {
    const draft = draftOf([line('Lens', 4000, { item_id: 'lens', eye: 'right' })]);
    expect(add(draft, lens).lines.map(({ eye }) => eye)).toEqual(['right', 'left']);
  });

  test('an order may have what is on the shelf and what it already holds', () => {
    const item = { name: 'Lens', quantity: 3, active: true };
    expect(stockProblem(item, 5, 2)).toBeUndefined();
    expect(stockProblem(item, 6, 2).values).toEqual({ left: 5, item: 'Lens' });
    expect(stockProblem({ ...item, active: false }, 1, 1)).toBeUndefined();
    expect(stockProblem({ ...item, active: false }, 1, 0).key).toBe('inactive');
  });
});

describe('starting from an order', () => {
  const order = orderOf([line('Frame', 10000), line('Tint', 2000, { discount: { value: 300 } })], {
    discount: 500,
  });

  test('again takes today’s prices where there are any, and leaves the discount behind', () => {
    const draft = againOf(order, blank(), [12000, undefined]);
    expect(summary(draft)).toEqual(['1 Frame 12000', '1 Tint 2000']);
    expect(check(draft).request).toMatchObject({
      lines: [{ discount: 0 }, { discount: 0 }],
      discount: 0,
      due_date: '2030-01-17',
    });
  });

  test('a remake is free, also for what is added to it', () => {
    const draft = remakeOf(order, blank());
    expect(figuresOf(draft, shopAt(10)).total).toBe(0);
    expect(draft.lines.map(({ discount }) => discount.value)).toEqual([null, null]);
    expect(lineFor(draft, line('Coating', 900)).unit_price).toBe(0);
  });

  test('another customer gets nothing that was measured for the first', () => {
    const draft = draftOf([], {
      prescription_id: 'p',
      doctor: ana,
      pairs: [draftPairSchema.parse({ key: 'a', l_fitting_height: 18, own_frame: 'Red' })],
      notes: 'Thin',
    });
    expect({ ...draft, ...withoutCustomer(draft) }).toMatchObject({
      notes: '',
      prescription_id: null,
      doctor: null,
      pairs: [{ l_fitting_height: null, own_frame: '' }],
    });
  });
});

describe('the referring doctor', () => {
  const [lee, kim] = ['lee', 'kim'].map((id) => ({ id, name: id }));
  const [byLee, byKim] = [lee, kim].map(({ id }) => ({ id: `by-${id}`, doctor_id: id }));
  function switched(draft, last, next, prescriber) {
    const chosen = { ...draft, ...withPrescription(draft, last, next) };
    return { ...chosen, ...withPrescriber(chosen, next.id, prescriber) };
  }

  test('who came with a prescription goes with it', () => {
    expect(switched(draftOf([], { doctor: lee }), byLee, byKim, kim).doctor).toEqual(kim);
  });

  test.each([
    ['picked by hand', { doctor: lee, doctor_by_hand: true }, byLee],
    ['on an earlier order without prescribing for it', { doctor: lee }, undefined],
  ])('who was %s stays through every switch', (_how, fields, first) => {
    const draft = switched(draftOf([], fields), first, byLee, lee);
    expect(switched(draft, byLee, byKim, kim).doctor).toEqual(lee);
  });

  test('who is being looked up is not typed over', () => {
    expect(switched(draftOf([], { doctor_search: 'Dr' }), undefined, byKim, kim).doctor).toBeNull();
  });
});

describe('an outdated edit', () => {
  const [frame, tint, cloth] = [line('Frame', 100), line('Tint', 20), line('Cloth', 5)];
  const began = orderOf([frame, tint, cloth]);
  const merge = (mine, theirs) =>
    mergedWith(
      { ...editOf(began, blank()), ...mine },
      began,
      orderOf(theirs.lines ?? [frame, tint, cloth], { ...theirs, version: 2 }),
    );

  test('keeps the changes of both, and its own where they clash', () => {
    const merged = merge({ notes: 'Mine' }, { notes: 'Theirs', due_date: '2029-06-06' });
    expect(merged).toMatchObject({ notes: 'Mine', due_date: '2029-06-06' });
    expect(merged.editing.version).toBe(2);
  });

  test('combines the lines', () => {
    const mine = draftOf([{ ...frame, qty: 2 }, cloth, line('Case', 9)]).lines;
    const theirs = [{ ...frame, unit_price: 90 }, tint, line('Spray', 7)];
    const merged = merge({ lines: mine }, { lines: theirs });
    expect(summary(merged)).toEqual(['2 Frame 90', '1 Case 9', '1 Spray 7']);
    expect(new Set(merged.lines.map(({ key }) => key)).size).toBe(3);
  });

  test('keeps a line’s discount from there beside its rate from here', () => {
    const mine = draftOf([{ ...frame, tax_rate_id: 'low' }, tint, cloth]).lines;
    const discount = { as: 'amount', value: 10 };
    const merged = merge({ lines: mine }, { lines: [{ ...frame, discount }, tint, cloth] });
    expect(merged.lines[0]).toMatchObject({ tax_rate_id: 'low', discount });
  });

  test('keeps a line changed here that was removed there', () => {
    const mine = draftOf([frame, { ...tint, qty: 2 }, cloth]).lines;
    expect(summary(merge({ lines: mine }, { lines: [frame] }))).toEqual([
      '1 Frame 100',
      '2 Tint 20',
    ]);
  });

  test('tells the right lens from the left', () => {
    const [right, left] = ['right', 'left'].map((eye) => line('Lens', 40, { eye }));
    const pair = orderOf([right, left]);
    const mine = { ...editOf(pair, blank()), lines: [left] };
    const merged = mergedWith(mine, pair, orderOf([{ ...right, unit_price: 55 }, left]));
    expect(merged.lines).toMatchObject([{ eye: 'left', unit_price: 40 }]);
  });

  test('a draft carried into its saved order brings no second advance', () => {
    const edit = carriedInto(began, draftOf([frame], { advance: 50, unanswered: true }), 'new');
    expect(check(edit).request.advance).toBeNull();
    expect(edit).toMatchObject({
      editing: { id: began.id, version: began.version },
      unanswered: false,
    });
  });
});

describe('stored orders', () => {
  const first = draftOf([line('Frame', 100)], { key: 'first' });
  const second = draftOf([], { key: 'second', customer: { id: 'bo', name: 'Bo' } });
  const order = orderOf([line('Frame', 100)]);

  test('another draft leaves the first on hold', () => {
    const drafts = withDraftOnTop([first], second);
    expect(draftAt(drafts, {})).toBe(second);
    expect(draftAt(drafts, { customer: 'ana' })).toBe(first);
    expect(draftsOnHold(drafts, second)).toEqual([first]);
  });

  test('a blank draft on top keeps the others on hold, and goes when covered', () => {
    const drafts = withDraftOnTop([first], blank());
    expect(draftAt(drafts, {})).toBeUndefined();
    expect(withDraftOnTop(drafts, second)).toEqual([second, first]);
  });

  test('an edit is kept only while it differs, and opens only for its order', () => {
    const edit = editOf(order, blank());
    expect(withDraftOnTop([first], edit)).toEqual([first]);
    const drafts = withDraftOnTop([first], { ...edit, notes: 'Rush' });
    expect(draftAt(drafts, { edit: 'o1' }).notes).toBe('Rush');
    expect(draftAt(drafts, {})).toBe(first);
  });
});
