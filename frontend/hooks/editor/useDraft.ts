import { useRef, useState } from 'react';
import { storeDraft } from '../../services/draft-storage';
import type { ChangeDraft } from '../../utils/draft/draft';
import type { Draft } from '../../utils/draft/schema';

export interface DraftHandle {
  change: ChangeDraft;
  /** The draft as it is now, for handlers that must not be rebuilt at every keystroke. */
  current: () => Draft;
  /** Answers whether the device has the draft as it is now. */
  store: () => Promise<boolean>;
  /** A locked draft ignores changes: one made while it is being saved would be lost unseen. */
  setLocked: (locked: boolean) => void;
  isLocked: () => boolean;
}

/** The open draft. Every change is stored on the device at once; `unstored` says that it failed. */
export function useDraft(opened: Draft): { draft: Draft; handle: DraftHandle; unstored: boolean } {
  const [draft, setDraft] = useState(opened);
  const [unstored, setUnstored] = useState(false);
  const latest = useRef(opened);
  const locked = useRef(false);

  async function store(): Promise<boolean> {
    const stored = await storeDraft(latest.current);
    setUnstored(!stored);
    return stored;
  }

  const handle: DraftHandle = {
    change(change) {
      if (locked.current) return;
      const changes = typeof change === 'function' ? change(latest.current) : change;
      if (Object.keys(changes).length === 0) return;
      latest.current = { ...latest.current, ...changes };
      setDraft(latest.current);
      void store();
    },
    current: () => latest.current,
    store,
    setLocked(next) {
      locked.current = next;
    },
    isLocked: () => locked.current,
  };
  return { draft, handle, unstored };
}
