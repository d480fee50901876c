import type { CountLine } from '@optical-shop/domain/stock-counts';
import { useRef, useState } from 'react';
import { asRefusal, type Refusal } from '../services/api/refusal';
import { postScan } from '../services/api/stock-counts';
import { showErrorToast } from '../services/toasts';
import { newKey } from '../utils/new-key';
import { refreshCount } from './stock-counts';

/** The lists are asked for again when the scanning pauses. */
const PAUSE_MS = 300;

interface SentScan {
  item_id: string;
  name: string;
  qty: number;
  /** Kept for a retry, so that a scan whose answer was lost counts once. */
  key: string;
}

type FailedScan = SentScan & { refusal: Refusal };

export interface CountScans {
  add: (item_id: string, name: string, qty?: number) => void;
  /** The answer to the latest scan. */
  last: CountLine | undefined;
  forgetLast: () => void;
  waiting: number;
  /** They stay listed, since whoever scans is looking at the goods. */
  failed: FailedScan[];
  retry: () => void;
  dismiss: () => void;
}

/** Not `useWrite`, which ignores a second tap: here each scan counts, and waits its turn. */
export function useCountScans(countId: string): CountScans {
  const [last, setLast] = useState<CountLine>();
  const [waiting, setWaiting] = useState(0);
  const [failed, setFailed] = useState<FailedScan[]>([]);
  const queue = useRef(Promise.resolve());
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);

  function send(scan: SentScan): void {
    setWaiting((now) => now + 1);
    queue.current = queue.current
      .then(() => postScan(countId, { item_id: scan.item_id, qty: scan.qty }, scan.key))
      .then(setLast, (error: unknown) => {
        const refusal = asRefusal(error);
        setFailed((now) => [...now, { ...scan, refusal }]);
        // The camera may be covering the list.
        showErrorToast(refusal.message);
      })
      .then(() => {
        setWaiting((now) => now - 1);
        clearTimeout(pause.current);
        pause.current = setTimeout(() => refreshCount(countId), PAUSE_MS);
      });
  }

  return {
    last,
    waiting,
    failed,
    add: (item_id, name, qty = 1) => send({ item_id, name, qty, key: newKey() }),
    forgetLast: () => setLast(undefined),
    retry() {
      setFailed(failed.filter(({ refusal }) => !refusal.isWorthRetrying));
      failed.filter(({ refusal }) => refusal.isWorthRetrying).forEach(send);
    },
    dismiss: () => setFailed([]),
  };
}
