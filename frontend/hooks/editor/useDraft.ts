import { useState, useSyncExternalStore } from 'react';
import { useIsDrawnAhead } from '../../context/drawn-ahead';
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

export interface HeldDraft {
  handle: DraftHandle;
  /** The device could not store the last change. */
  unstored: boolean;
}

/** The open draft. Every change is stored on the device at once. */
export function useDraft(opened: Draft): HeldDraft {
  const [unstored, setUnstored] = useState(false);
  const [handle, setHandle] = useState(() => handleOf(opened, setUnstored));
  // Until it is in view, the editor holds whatever it is given.
  const ahead = useIsDrawnAhead();
  const [unseen, setUnseen] = useState(ahead);
  if (unseen && handle.current() !== opened) setHandle(handleOf(opened, setUnstored));
  if (unseen && !ahead) setUnseen(false);
  return { handle, unstored };
}

/** Draws its caller again only when this part changes. `pick` must not make a new object. */
export function useDraftPart<Part>(handle: DraftHandle, pick: (draft: Draft) => Part): Part {
  return useSyncExternalStore(handle.onChange, () => pick(handle.current()));
}
