import { amountDiscount, contentsOf } from './draft';
import { lineDiscount, orderDiscount } from './figures';
import { nextLineKey } from './lines';
import { pairIndexOf, type Goods } from './pairs';
import {
  contentsSchema,
  draftLineSchema,
  draftPairSchema,
  editedOrderSchema,
  type Draft,
  type DraftContents,
  type DraftLine,
  type DraftPair,
  type EditedOrder,
  type TypedDiscount,
} from './schema';

export type Part = keyof DraftContents;

const PARTS = contentsSchema.keyof().options;
const LINE_FIELDS = draftLineSchema
  .omit({ key: true, category: true, both_eyes: true })
  .keyof().options;
const PAIR_FIELDS = draftPairSchema
  .omit({ key: true, id: true, use_guessed: true })
  .keyof().options;

const differ = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) !== JSON.stringify(other);

const discountFacts = ({ as, value }: TypedDiscount): unknown => (value ? [as, value] : null);

function lineFacts(line: DraftLine): unknown[] {
  const facts = { ...line, discount: discountFacts(line.discount) };
  return LINE_FIELDS.map((field) => facts[field]);
}

function pairFacts(pair: DraftPair): unknown[] {
  const intermediate_add = pair.use === 'intermediate' ? pair.intermediate_add : null;
  const facts = { ...pair, intermediate_add, own_frame: pair.own_frame.trim() };
  return PAIR_FIELDS.map((field) => facts[field]);
}

/** Without the differences that change nothing on the order. */
function factsOf(contents: DraftContents): Record<Part, unknown> {
  return {
    ...contents,
    lines: contents.lines.map((line) =>
      lineFacts({ ...line, pair: String(pairIndexOf(contents, line)) }),
    ),
    pairs: contents.pairs.map(pairFacts),
    shop_note: contents.shop_note.trim(),
    discount: discountFacts(contents.discount),
    doctor: contents.doctor?.id,
    notes: contents.notes.trim(),
  };
}

export function changedParts(before: DraftContents, after: DraftContents): Part[] {
  const [old, fresh] = [factsOf(before), factsOf(after)];
  return PARTS.filter((part) => differ(old[part], fresh[part]));
}

/** Whether the order is already as the edit asks. It holds each percentage as an amount. */
export function isSavedAs(order: EditedOrder, draft: Draft): boolean {
  const lines = draft.lines.map((line) => ({
    ...line,
    discount: amountDiscount(lineDiscount(line)),
  }));
  const sent = { ...draft, lines, discount: amountDiscount(orderDiscount(draft)) };
  return changedParts(contentsOf(order), sent).length === 0;
}

/** Saving gives lines new ids, so a line is known by its goods, eye and pair, and which such it is. */
function byGoods(lines: readonly DraftLine[]): Map<string, DraftLine> {
  const known = new Map<string, DraftLine>();
  for (const line of lines) {
    let name = JSON.stringify([line.item_id ?? line.description, line.eye, line.pair]);
    while (known.has(name)) name += '+';
    known.set(name, line);
  }
  return known;
}

const byKey = (pairs: readonly DraftPair[]): Map<string, DraftPair> =>
  new Map(pairs.map((pair) => [pair.key, pair]));

/** What stays of the entries here, and what was added there. Each list is given by name. */
function mergeEntries<Entry extends object>(
  [was, here, there]: [Map<string, Entry>, Map<string, Entry>, Map<string, Entry>],
  fields: readonly (keyof Entry)[],
  facts: (entry: Entry) => unknown,
): [kept: Entry[], added: Entry[]] {
  const kept = [...here].flatMap(([name, mine]): Entry[] => {
    const [base, theirs] = [was.get(name), there.get(name)];
    if (!base) return [mine];
    if (!theirs) return differ(facts(base), facts(mine)) ? [mine] : [];
    const untouched = fields.filter((field) => !differ(base[field], mine[field]));
    return [{ ...mine, ...Object.fromEntries(untouched.map((field) => [field, theirs[field]])) }];
  });
  const added = [...there].filter(([name]) => !was.has(name) && !here.has(name));
  return [kept, added.map(([, entry]) => entry)];
}

function mergeGoods(base: Goods, mine: Goods, theirs: Goods): Goods {
  const [kept, added] = mergeEntries(
    [byGoods(base.lines), byGoods(mine.lines), byGoods(theirs.lines)],
    LINE_FIELDS,
    lineFacts,
  );
  const firstKey = nextLineKey(mine.lines);
  const lines = [...kept, ...added.map((line, index) => ({ ...line, key: firstKey + index }))];
  const pairs = mergeEntries(
    [byKey(base.pairs), byKey(mine.pairs), byKey(theirs.pairs)],
    PAIR_FIELDS,
    pairFacts,
  ).flat();
  // A line outlives a pair that the other device undid.
  const isPaired = (line: DraftLine): boolean => pairIndexOf({ pairs }, line) !== null;
  return { pairs, lines: lines.map((line) => (isPaired(line) ? line : { ...line, pair: null })) };
}

/** Moves an edit onto the latest copy of its order. Where both changed a thing, the edit wins. */
export function mergedWith(draft: Draft, began: EditedOrder, latest: EditedOrder): Draft {
  const [base, theirs] = [contentsOf(began), contentsOf(latest)];
  const mine = Object.fromEntries(changedParts(base, draft).map((part) => [part, draft[part]]));
  const goods = mergeGoods(base, draft, theirs);
  return { ...draft, ...theirs, ...mine, ...goods, editing: editedOrderSchema.parse(latest) };
}

/** Turns a draft whose first version was saved after all into an edit of that order. */
export function carriedInto(saved: EditedOrder, draft: Draft, key: string): Draft {
  const startingOnly = {
    advance: null,
    second: null,
    received: null,
    payer: null,
    deliver_now: false,
    again: null,
    remake: null,
    quote: null,
  };
  const editing = editedOrderSchema.parse(saved);
  const pairs = draft.pairs.map((pair, at) => ({ ...pair, id: editing.pairs[at]?.id ?? null }));
  return { ...draft, ...startingOnly, pairs, key, editing, unanswered: false };
}
