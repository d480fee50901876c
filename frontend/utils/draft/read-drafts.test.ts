import { checkDraft } from './check';
import { contentsOf } from './draft';
import { figuresOf } from './figures';
import { changedParts } from './merge';
import { parseDrafts, remainsOf, writeDrafts } from './read-drafts';
// What a browser held after these were typed into version 1.0.0, for a sample customer.
import released from './released/1.0.0.json';

const { drafts, unreadable } = parseDrafts(JSON.stringify(released));
const [, again, remake, edit, fresh] = drafts;

describe('what version 1.0.0 stored', () => {
  test('opens whole', () => {
    expect(unreadable).toEqual([]);
    released.forEach(({ editing: _order, r_fitting_height, l_fitting_height, ...typed }, at) => {
      expect(drafts[at]).toMatchObject(typed);
      const [pair = { r_fitting_height: null, l_fitting_height: null }] = drafts[at].pairs;
      expect(pair).toMatchObject({ r_fitting_height, l_fitting_height });
    });
  });

  test('a job for glasses is sent as it was then, for the server to imply its pair', () => {
    const [job] = parseDrafts(JSON.stringify({ ...released[4], r_fitting_height: 18 })).drafts;
    const figures = figuresOf(job, { prices_include_tax: false, rates: [] });
    const { request } = checkDraft(job, figures, { today: '2027-01-10', language: 'en' });
    expect([request.pairs, request.r_fitting_height]).toEqual([undefined, 18]);
  });

  test('an edit knows its order, and what it changed', () => {
    const { id, version, order_no } = released[3].editing;
    expect(edit.editing).toMatchObject({ id, version, order_no });
    expect(changedParts(contentsOf(edit.editing), edit)).toEqual(['lines']);
  });

  test.each([
    ['a new order', fresh, { total: 11880, paid: 5940 }],
    ['an edit', edit, { total: 25850, paid: 5000 }],
    ['a remake', remake, { total: 0, paid: 0 }],
    ['an order again', again, { total: 15400, paid: 3000 }],
  ])('%s has the figures it had, and can be saved', (_kind, draft, expected) => {
    const figures = figuresOf(draft, {
      prices_include_tax: false,
      rates: [{ id: 'standard', rate: 10 }],
    });
    expect(figures).toMatchObject(expected);
    expect(checkDraft(draft, figures, { today: '2027-01-10', language: 'en' }).faults).toEqual({});
  });
});

test('an unreadable draft spoils no other, is stored again as it was, and shows what it can', () => {
  const broken = { ...released[4], discount: 'ten' };
  const stored = parseDrafts(JSON.stringify([broken, released[1]]), '[{"key":"cut sho');
  expect(stored).toEqual({ drafts: [again], unreadable: [broken, '[{"key":"cut sho'] });
  expect(parseDrafts(writeDrafts(stored))).toEqual(stored);
  expect(stored.unreadable.map(remainsOf)).toEqual([['Sample Ana', 'Aviator', 'Tint'], []]);
});

test('figures that could not be read leave the draft readable', () => {
  const lines = [{ ...fresh.lines[0], qty: NaN, unit_price: NaN }];
  const text = writeDrafts({ drafts: [{ ...fresh, lines, advance: NaN }], unreadable: [] });
  expect(parseDrafts(text).drafts).toMatchObject([{ lines: [{ qty: NaN, unit_price: null }] }]);
});
