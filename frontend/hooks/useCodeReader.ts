import type { Item } from '@optical-shop/domain/items';
import { useState } from 'react';
import { noteActivity } from '../services/activity';
import { meaningOf, type Meaning } from '../services/api/codes';
import { asRefusal } from '../services/api/refusal';
import { useLatest } from './useLatest';

/** A code that came to nothing. Without a reason, no item or order has it. */
export interface Miss {
  code: string;
  reason?: string;
}

/** Each answers with a reason when it turns the code down. */
interface Takers {
  onItem: (item: Item) => string | void;
  onOrder: (orderId: string) => string | void;
}

interface CodeReading {
  read: (scanned: string) => void;
  /** They add up until they are dismissed, since whoever scans is looking at the goods. */
  misses: Miss[];
  dismiss: (code?: string) => void;
}

export function useCodeReader({ onItem, onOrder }: Takers): CodeReading {
  const [misses, setMisses] = useState<Miss[]>([]);
  const dismiss = (code?: string): void =>
    setMisses((now) => now.filter((miss) => code !== undefined && miss.code !== code));

  function miss(code: string, reason?: string): void {
    dismiss(code);
    setMisses((now) => [...now, { code, reason }]);
  }

  // The answer must reach the screen as it is by then, with the lines of any scan in between.
  const follow = useLatest((code: string, meaning: Meaning) => {
    if (meaning.kind === 'unknown') return miss(code);
    const reason = meaning.kind === 'item' ? onItem(meaning.item) : onOrder(meaning.orderId);
    if (reason) miss(code, reason);
  });

  function read(scanned: string): void {
    const code = scanned.trim();
    if (code === '') return;
    noteActivity();
    meaningOf(code).then(
      (meaning) => follow(code, meaning),
      (failure) => miss(code, asRefusal(failure).message),
    );
  }
  return { read, misses, dismiss };
}
