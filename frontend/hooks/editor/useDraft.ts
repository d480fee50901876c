import { useState, useSyncExternalStore } from 'react';
import { storeDraft } from '../../services/draft-storage';
import type { ChangeDraft } from '../../utils/draft/draft';
import type { Draft } from '../../utils/draft/schema';

export interface DraftHandle {
  change: ChangeDraft;
  /** The draft as it is now, for handlers. What is drawn takes `useDraftPart`. */
  current: () => Draft;
  onChange: (listener: () => void) => () => void;
  /** Answers whether the device has the draft as it is now. */
  store: () => Promise<boolean>;
  /** A locked draft ignores changes: one made while it is being saved would be lost unseen. */
  setLocked: (locked: boolean) => void;
  isLocked: () => boolean;
}

function handleOf(opened: Draft, setUnstored: (unstored: boolean) => void): DraftHandle {
  const listeners = new Set<() => void>();
  let draft = opened;
  let locked = false;

  async function store(): Promise<boolean> {
    const stored = await storeDraft(draft);
    setUnstored(!stored);
    return stored;
  }

  return {
    change(change) {
      if (locked) return;
      const changes = typeof change === 'function' ? change(draft) : change;
      if (Object.keys(changes).length === 0) return;
      draft = { ...draft, ...changes };
      listeners.forEach((notify) => notify());
      void store();
    },
    current: () => draft,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    store,
    setLocked(next) {
      locked = next;
    },
    isLocked: () => locked,
  };
}

/** The open draft. Every change is stored on the device at once; `unstored` says that it failed. */
export function useDraft(opened: Draft): { handle: DraftHandle; unstored: boolean } {
  const [unstored, setUnstored] = useState(false);
  const [handle] = useState(() => handleOf(opened, setUnstored));
  return { handle, unstored };
}

/** Draws its caller again only when this part changes. `pick` must not make a new object. */
export function useDraftPart<Part>(handle: DraftHandle, pick: (draft: Draft) => Part): Part {
  return useSyncExternalStore(handle.onChange, () => pick(handle.current()));
}
