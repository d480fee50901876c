import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { print } from '../installation/output';

/** How long requests under way get to finish once the server is told to stop. */
export const GRACE_MS = 5000;
/** Every acknowledged save is already on the disk, so leaving without a clean close loses none. */
const DEADLINE_MS = 15_000;

export function stopOnSignal(server: FastifyInstance, cleanUp: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  async function stop(): Promise<void> {
    setTimeout(() => server.server.closeAllConnections(), GRACE_MS).unref();
    setTimeout(() => {
      print('Stopped, without waiting any longer for work under way.');
      process.exit(1);
    }, DEADLINE_MS);
    // A connection stuck in its TLS handshake is not yet the HTTP server's to close.
    await Promise.race([server.close(), pause(GRACE_MS + 1000)]);
    await cleanUp();
    print('Stopped.');
    // Output that nobody reads, or a silent mail server, would keep the process alive.
    process.exit(0);
  }
  // Ctrl+C can arrive twice: from the terminal, and passed on by npm.
  const stopOnce = (): void => void (stopping ??= stop());
  process.on('SIGINT', stopOnce).on('SIGTERM', stopOnce);
  // Windows ends a process soon after its window closes, whatever it does.
  if (process.platform === 'win32') process.on('SIGHUP', stopOnce);
}
