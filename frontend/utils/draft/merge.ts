import { amountDiscount, contentsOf } from './draft';
import { lineDiscount, orderDiscount } from './figures';
import { nextLineKey } from './lines';
import {
  contentsSchema,
  draftLineSchema,
  editedOrderSchema,
  type Draft,
  type DraftContents,
  type DraftLine,
  type EditedOrder,
  type TypedDiscount,
} from './schema';

export type Part = keyof DraftContents;

const PARTS = contentsSchema.keyof().options;
const LINE_FIELDS = draftLineSchema.omit({ key: true }).keyof().options;

const differ = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) !== JSON.stringify(other);

const discountFacts = ({ as, value }: TypedDiscount): unknown => (value ? [as, value] : null);

function lineFacts(line: DraftLine): unknown[] {
  const facts = { ...line, discount: discountFacts(line.discount) };
  return LINE_FIELDS.map((field) => facts[field]);
}

/** Without the differences that change nothing on the order. */
function factsOf(contents: DraftContents): Record<Part, unknown> {
  return {
    ...contents,
    lines: contents.lines.map(lineFacts),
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

/** Saving gives lines new ids, so a line is known by its goods, its eye, and which such line it is. */
function byGoods(lines: readonly DraftLine[]): Map<string, DraftLine> {
  const known = new Map<string, DraftLine>();
  for (const line of lines) {
    let name = JSON.stringify([line.item_id ?? line.description, line.eye]);
    while (known.has(name)) name += '+';
    known.set(name, line);
  }
  return known;
}

function mergeLine(base: DraftLine, mine: DraftLine, theirs: DraftLine): DraftLine {
  const untouched = LINE_FIELDS.filter((field) => !differ(base[field], mine[field]));
  return { ...mine, ...Object.fromEntries(untouched.map((field) => [field, theirs[field]])) };
}

function mergeLines(base: DraftLine[], mine: DraftLine[], theirs: DraftLine[]): DraftLine[] {
  const [was, here, there] = [byGoods(base), byGoods(mine), byGoods(theirs)];
  const kept = [...here].flatMap(([name, line]) => {
    const [old, other] = [was.get(name), there.get(name)];
    if (!old) return line;
    if (other) return mergeLine(old, line, other);
    return differ(lineFacts(old), lineFacts(line)) ? line : [];
  });
  const added = [...there].filter(([name]) => !was.has(name) && !here.has(name));
  const firstKey = nextLineKey(mine);
  return [...kept, ...added.map(([, line], index) => ({ ...line, key: firstKey + index }))];
}

/** Moves an edit onto the latest copy of its order. Where both changed a thing, the edit wins. */
export function mergedWith(draft: Draft, began: EditedOrder, latest: EditedOrder): Draft {
  const [base, theirs] = [contentsOf(began), contentsOf(latest)];
  const mine = Object.fromEntries(changedParts(base, draft).map((part) => [part, draft[part]]));
  const lines = mergeLines(base.lines, draft.lines, theirs.lines);
  return { ...draft, ...theirs, ...mine, lines, editing: editedOrderSchema.parse(latest) };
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
  };
  const editing = editedOrderSchema.parse(saved);
  return { ...draft, ...startingOnly, key, editing, unanswered: false };
}
