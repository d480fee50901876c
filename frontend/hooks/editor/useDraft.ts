import { useMemo, useRef, useState } from 'react';
import { storeDraft } from '../../services/draft-storage';
import type { ChangeDraft, Draft } from '../../utils/draft/draft';

export interface DraftHandle {
  change: ChangeDraft;
  /** The draft as it is now, for handlers that must not be rebuilt at every keystroke. */
  current: () => Draft;
  /** A locked draft ignores changes: one made while it is being saved would be lost unseen. */
  setLocked: (locked: boolean) => void;
}

/** The open draft. Every change is stored on the device at once. */
export function useDraft(opened: Draft): [Draft, DraftHandle] {
  const [draft, setDraft] = useState(opened);
  const latest = useRef(opened);
  const locked = useRef(false);
  const handle = useMemo<DraftHandle>(
    () => ({
      change(change) {
        if (locked.current) return;
        const changes = typeof change === 'function' ? change(latest.current) : change;
        latest.current = { ...latest.current, ...changes };
        setDraft(latest.current);
        storeDraft(latest.current);
      },
      current: () => latest.current,
      setLocked(next) {
        locked.current = next;
      },
    }),
    [],
  );
  return [draft, handle];
}
