import type { ScreenParams } from '../addresses';
import { contentsOf, isBlank } from './draft';
import { changedParts } from './merge';
import type { Draft } from './schema';

// `drafts` is every unfinished draft on this device, the one last worked on first.

export function holdsWork(draft: Draft): boolean {
  if (draft.editing) return changedParts(contentsOf(draft.editing), draft).length > 0;
  return !isBlank(draft);
}

/** A blank draft stays only while it is on top, where it keeps the others from reopening. */
export function withDraftOnTop(drafts: readonly Draft[], draft: Draft): Draft[] {
  const others = drafts.filter((other) => other.key !== draft.key && holdsWork(other));
  return draft.editing && !holdsWork(draft) ? others : [draft, ...others];
}

/** The unfinished draft that this address asks for, if there is one. */
export function draftAt(
  drafts: readonly Draft[],
  params: ScreenParams<'orderEditor'>,
): Draft | undefined {
  if (params.edit) return drafts.find((draft) => draft.editing?.id === params.edit);
  if (params.remake) return drafts.find((draft) => draft.remake?.order_id === params.remake);
  if (params.quote) return drafts.find((draft) => draft.quote?.id === params.quote);
  const repeated = params.again ?? params.boxes;
  if (repeated) {
    const boxesOnly = repeated === params.boxes;
    return drafts.find(
      ({ again }) => again?.order_id === repeated && again.boxes_only === boxesOnly,
    );
  }
  const newOrders = drafts.filter((draft) => !draft.editing);
  if (params.customer) {
    return newOrders.find(
      (draft) => draft.customer?.id === params.customer && !draft.remake && !draft.quote,
    );
  }
  return newOrders
    .slice(0, 1)
    .find((draft) => holdsWork(draft) && (draft.walk_in || !params.walk_in));
}

/** The new orders that wait while `open` is worked on. */
export function draftsOnHold(
  drafts: readonly Draft[],
  open: Pick<Draft, 'key' | 'editing'>,
): Draft[] {
  if (open.editing) return [];
  return drafts.filter((draft) => draft.key !== open.key && !draft.editing && holdsWork(draft));
}
