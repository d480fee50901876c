import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../http/refusal';
import { isPassword } from './passwords';
import { MINUTE_MS } from './secrets';

type Limit = ReturnType<FastifyInstance['createRateLimit']>;

interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Counted across routes, so they belong to the server and not to one route. */
const limitsByServer = new WeakMap<FastifyInstance, Record<'mail' | 'passwords', Limit>>();

function accountAndAddress({ ip, caller, body }: FastifyRequest): string {
  return `${caller?.email ?? (body as { email: string }).email} ${normalizeIP(ip)}`;
}

async function count(
  name: 'mail' | 'passwords',
  { request, reply }: Exchange,
  increment: boolean,
): Promise<void> {
  const { server } = request;
  const limits = limitsByServer.get(server) ?? {
    mail: server.createRateLimit({ max: 30, timeWindow: MINUTE_MS }),
    passwords: server.createRateLimit({
      max: 10,
      timeWindow: 15 * MINUTE_MS,
      keyGenerator: accountAndAddress,
    }),
  };
  limitsByServer.set(server, limits);
  const verdict = await limits[name](request, { increment });
  if (verdict.isAllowed || !verdict.isExceeded) return;
  void reply.header('retry-after', verdict.ttlInSeconds);
  throw new Refusal(429, 'too_often');
}

export function countMailRequest(exchange: Exchange): Promise<void> {
  return count('mail', exchange, true);
}

/** Only wrong guesses count. The second look stops a burst that all passed the first. */
export async function tryPassword(
  exchange: Exchange,
  password: string,
  stored?: string | null,
): Promise<boolean> {
  await count('passwords', exchange, false);
  const right = await isPassword(password, stored);
  await count('passwords', exchange, !right);
  return right;
}
