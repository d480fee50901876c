import type { Order } from '@optical-shop/domain/orders';
import { contentsOf, type Draft, type DraftContents, type DraftLine } from './draft';
import { nextLineKey } from './lines';

export type Part = keyof DraftContents;

function lineFacts({ item_id, description, qty, unit_price, eye }: DraftLine): string {
  return JSON.stringify([item_id, description, qty, unit_price, eye]);
}

function factsOf(contents: DraftContents): Record<Part, unknown> {
  const { prescription_id, due_date, r_fitting_height, l_fitting_height, discount } = contents;
  return {
    lines: contents.lines.map(lineFacts).join(),
    discount: discount.value ? `${discount.as} ${discount.value}` : null,
    doctor: contents.doctor?.id,
    notes: contents.notes.trim(),
    ...{ prescription_id, due_date, r_fitting_height, l_fitting_height },
  };
}

export function changedParts(before: DraftContents, after: DraftContents): Part[] {
  const [old, fresh] = [factsOf(before), factsOf(after)];
  return (Object.keys(old) as Part[]).filter((part) => old[part] !== fresh[part]);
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
  const { qty } = mine.qty === base.qty ? theirs : mine;
  const { unit_price } = mine.unit_price === base.unit_price ? theirs : mine;
  return { ...mine, qty, unit_price };
}

function mergeLines(base: DraftLine[], mine: DraftLine[], theirs: DraftLine[]): DraftLine[] {
  const [was, here, there] = [byGoods(base), byGoods(mine), byGoods(theirs)];
  const kept = [...here].flatMap(([name, line]) => {
    const [old, other] = [was.get(name), there.get(name)];
    if (!old) return line;
    if (other) return mergeLine(old, line, other);
    return lineFacts(old) === lineFacts(line) ? [] : line;
  });
  const added = [...there].filter(([name]) => !was.has(name) && !here.has(name));
  const firstKey = nextLineKey(mine);
  return [...kept, ...added.map(([, line], index) => ({ ...line, key: firstKey + index }))];
}

/** Moves an edit onto the latest copy of its order. Where both changed a thing, the edit wins. */
export function mergedWith(draft: Draft, began: Order, latest: Order): Draft {
  const [base, theirs] = [contentsOf(began), contentsOf(latest)];
  const mine = Object.fromEntries(changedParts(base, draft).map((part) => [part, draft[part]]));
  const lines = mergeLines(base.lines, draft.lines, theirs.lines);
  return { ...draft, ...theirs, ...mine, lines, editing: latest };
}

/** Turns a draft whose first version was saved after all into an edit of that order. */
export function carriedInto(saved: Order, draft: Draft, key: string): Draft {
  const startingOnly = { advance: null, deliver_now: false, again: null, remake: null };
  return { ...draft, ...startingOnly, key, editing: saved, unanswered: false };
}
