import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';

/**
 * A relay to a test's PostgreSQL. After `muteAfter(pattern)`, a connection whose client sends that
 * text delivers it and then carries nothing more, as if its cable were pulled: neither end is told.
 */
export async function cableTo(url: string) {
  const sockets = [];
  const muted = [];
  let trigger: RegExp | undefined;

  const relay = createServer({ allowHalfOpen: true }, (client) => {
    const server = connect(Number(new URL(url).port), '127.0.0.1');
    const isLive = () => !muted.includes(client);
    sockets.push(client, server);
    for (const [from, to] of [
      [client, server],
      [server, client],
    ]) {
      from.on('error', () => undefined).on('data', (bytes) => isLive() && to.write(bytes));
      from.on('end', () => isLive() && to.end()).on('close', () => isLive() && to.destroy());
    }
    client.on('data', (bytes) => isLive() && trigger?.test(String(bytes)) && muted.push(client));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address() as AddressInfo;

  return {
    url: Object.assign(new URL(url), { port }).href,
    muteAfter: (pattern?: RegExp) => void (trigger = pattern),
    mutedCount: () => muted.length,
    /** What the client sees of a restart. */
    cutMuted: () => muted.splice(0).forEach((client) => client.destroy()),
    remove() {
      sockets.forEach((socket) => socket.destroy());
      relay.close();
    },
  };
}
