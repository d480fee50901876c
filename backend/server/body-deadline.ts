import type { FastifyInstance } from 'fastify';
import { Refusal } from '../http/refusal';

const MS_FOR_EACH_MB = 20_000;
/** Node's own limit, for what no route reads, such as the body of a request that was refused. */
export const LONGEST_REQUEST_MS = 600_000;

/** A body that stops halfway would hold its memory for good. A route for files waits longer. */
export function refuseSlowBodies(server: FastifyInstance): void {
  server.addHook('preParsing', ({ method, raw, routeOptions }, reply, payload, done) => {
    if (method !== 'GET' && !raw.complete) {
      const refuse = (): void => {
        if (raw.complete || reply.sent) return;
        void reply.header('connection', 'close').send(new Refusal(408, 'too_slow'));
      };
      const timer = setTimeout(
        refuse,
        MS_FOR_EACH_MB * Math.ceil(routeOptions.bodyLimit / 2 ** 20),
      );
      reply.raw.once('close', () => clearTimeout(timer));
      timer.unref();
    }
    done(null, payload);
  });
}
