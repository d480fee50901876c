// The thread that the server runs on. `serve-on-thread.ts` starts it, and says why.
import { parentPort, workerData } from 'node:worker_threads';
import { isExplained } from '../installation/operator-error';
import { print, printThrough } from '../installation/output';
import type { Settings } from '../installation/settings';
import { serve, type Listening } from './serve';

export interface ServerOrder extends Listening {
  settings: Settings;
  demo?: true;
}
export type ServerNews = 'listening' | 'stopped' | { line: string } | { refusal: string };

const tell = (news: ServerNews): void => parentPort?.postMessage(news);

// A thread's own output waits for its event loop, which an update of the database holds up.
printThrough((line) => tell({ line }));

try {
  const order = workerData as ServerOrder;
  const demo = order.demo && (await (await import('./demo')).prepareDemo(order.settings));
  const { greeting, stop } = await serve(demo?.settings ?? order.settings, order);
  parentPort?.once('message', () => void stop().then(() => tell('stopped')));
  tell('listening');
  print(demo ? `${greeting}\n\n${demo.signIn}` : greeting);
} catch (error) {
  if (!isExplained(error)) throw error;
  tell({ refusal: error.message });
}
