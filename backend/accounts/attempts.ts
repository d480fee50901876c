import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { invalidField, Refusal } from '../http/refusal';
import { callerOf, type Dependencies } from '../http/route';
import { isPassword } from './passwords';
import { MINUTE_MS } from './secrets';
import { userAt } from './users';

type Limit = ReturnType<FastifyInstance['createRateLimit']>;

interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Counted across routes, so they belong to the server and not to one route. */
const limitsByServer = new WeakMap<FastifyInstance, Record<'mail' | 'passwords', Limit>>();

/** Guesses count against one stored password, so choosing a new one lifts a lock-out. */
const guessedAt = new WeakMap<FastifyRequest, string>();

function guesserAndTarget(request: FastifyRequest): string {
  const email = request.caller?.email ?? (request.body as { email: string }).email;
  return `${email} ${normalizeIP(request.ip)} ${guessedAt.get(request) ?? ''}`;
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
      keyGenerator: guesserAndTarget,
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
  isConfirmed = true,
): Promise<boolean> {
  // Anyone can replace an unconfirmed password, and a lifted lock-out would show that they had.
  if (stored && isConfirmed) guessedAt.set(exchange.request, stored);
  await count('passwords', exchange, false);
  const right = await isPassword(password, stored);
  await count('passwords', exchange, !right);
  return right;
}

/** Has the caller give their password again, if they have one. Answers its hash. */
export async function confirmPassword(
  call: Exchange & { dependencies: Dependencies; body: { current_password?: string | null } },
): Promise<string | null | undefined> {
  const { email } = callerOf(call.request);
  const stored = (await userAt(call.dependencies.database.db, email))?.password_hash;
  if (!stored) return stored;
  const { current_password } = call.body;
  if (!current_password) throw invalidField('current_password', { key: 'required' });
  if (await tryPassword(call, current_password, stored)) return stored;
  throw invalidField('current_password', { key: 'wrong_password' });
}
