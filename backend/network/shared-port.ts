import type { Socket } from 'node:net';
import { createServer } from 'node:tls';
import type { FastifyInstance } from 'fastify';

/** The first byte of TLS, with which no HTTP request starts. */
const HANDSHAKE = 0x16;
const OPENING_MS = 20_000;

/**
 * Lets the server's one port speak HTTPS too, so that an address typed either way gets an answer.
 * Both kinds end up in the same HTTP server, with its time limits and its way of stopping.
 */
export function acceptHttps(app: FastifyInstance, currentPem: () => Promise<string>): void {
  const { server } = app;
  const httpListeners = server.listeners('connection');
  const speakHttp = (socket: Socket): void => {
    for (const listener of httpListeners) listener.call(server, socket);
  };
  const tls = createServer({ handshakeTimeout: OPENING_MS }, speakHttp);
  tls.on('tlsClientError', (_, socket) => socket.destroy());
  let pemInUse: string | undefined;

  async function speakHttps(socket: Socket): Promise<void> {
    const pem = await currentPem();
    if (pem !== pemInUse) tls.setSecureContext({ cert: pem, key: pem });
    pemInUse = pem;
    if (!socket.destroyed) tls.emit('connection', socket);
  }

  // Browsers open spare connections and say nothing on them, which would hold up a stop.
  const silent = new Set<Socket>();
  app.addHook('preClose', async () => silent.forEach((socket) => socket.destroy()));

  server.removeAllListeners('connection').on('connection', (socket: Socket) => {
    const drop = (): void => void socket.destroy();
    const timer = setTimeout(drop, OPENING_MS);
    const stopWaiting = (): void => {
      clearTimeout(timer);
      silent.delete(socket);
    };
    silent.add(socket);
    socket.on('error', drop).once('close', stopWaiting);
    socket.once('readable', () => {
      stopWaiting();
      const opening = socket.read() as Buffer | null;
      if (!opening) return drop();
      socket.unshift(opening);
      if (opening[0] !== HANDSHAKE) return speakHttp(socket);
      speakHttps(socket).catch(({ name, code }: NodeJS.ErrnoException) => {
        app.log.error({ chore: 'certificate', name, code });
        drop();
      });
    });
  });
}
