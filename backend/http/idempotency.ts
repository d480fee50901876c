import { hash } from 'node:crypto';
import { text } from '@optical-shop/domain/fields';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Database, Db } from '../db/database';
import { preparedQuery, type Parameter } from '../db/prepared-query';
import type { Tables } from '../db/tables';
import { Refusal } from './refusal';
import type { Scope } from './scope';

const KEPT_FOR_MS = 14 * 86_400_000;
const headerSchema = z.object({ 'idempotency-key': text(200).optional() });

type KeyRow = Tables['idempotency_keys'];

const claimKey = preparedQuery((db, parameter: Parameter<Omit<KeyRow, 'answer'>>) =>
  db
    .insertInto('idempotency_keys')
    .values({
      user_id: parameter('user_id'),
      path: parameter('path'),
      key: parameter('key'),
      request_hash: parameter('request_hash'),
      created_at: parameter('created_at'),
    })
    .onConflict((conflict) => conflict.doNothing()),
);

const keepAnswer = preparedQuery(
  (db, parameter: Parameter<Omit<KeyRow, 'request_hash' | 'created_at'>>) =>
    db
      .updateTable('idempotency_keys')
      .set({ answer: parameter('answer') })
      .where('user_id', '=', parameter('user_id'))
      .where('path', '=', parameter('path'))
      .where('key', '=', parameter('key')),
);

/**
 * Runs a write once for each Idempotency-Key. The key is claimed in the write's own transaction,
 * so a rival waits for the outcome, and a refusal rolls the claim back.
 */
export async function onlyOnce(
  { db, user, now }: Pick<Scope, 'db' | 'now'> & { user: { id: string } },
  request: FastifyRequest,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const key = headerSchema.parse(request.headers, { reportInput: true })['idempotency-key'];
  if (key === undefined || request.method !== 'POST') return write();

  const route = [request.routeOptions.url, ...Object.values(request.params as object)];
  const claim = { user_id: user.id, path: route.join(' '), key };
  const request_hash = hashOf(request);
  const { numAffectedRows } = await claimKey(db, { request_hash, created_at: now, ...claim });

  if (numAffectedRows) {
    const answer = await write();
    await keepAnswer(db, { answer: JSON.stringify(answer ?? null), ...claim });
    return answer;
  }

  const first = await db
    .selectFrom('idempotency_keys')
    .select(['request_hash', 'answer'])
    .where((where) => where.and(claim))
    .executeTakeFirstOrThrow();
  const answer = JSON.parse(first.answer ?? 'null') as { id?: string } | null;
  if (first.request_hash === request_hash) return answer;
  // The id lets an app that never got the first answer find what it saved.
  const details = answer?.id === undefined ? undefined : { existing_id: answer.id };
  throw new Refusal(422, 'idempotency_mismatch', { details });
}

class NotYetDone extends Error {}

/**
 * The same, for work of many transactions that is safe to repeat. The key is taken only at its end,
 * so the caller keeps rivals apart.
 */
export async function onlyOnceInSteps(
  database: Database,
  whose: Omit<Scope, 'db'>,
  request: FastifyRequest,
  work: () => Promise<unknown>,
): Promise<unknown> {
  if (request.headers['idempotency-key'] === undefined) return work();
  const underKey = (answer: () => Promise<unknown>): Promise<unknown> =>
    database.write((db) => onlyOnce({ db, ...whose }, request, answer));
  try {
    // A key that is free is given back by the rollback.
    return await underKey(() => Promise.reject(new NotYetDone()));
  } catch (error) {
    if (!(error instanceof NotYetDone)) throw error;
  }
  const answer = await work();
  return underKey(() => Promise.resolve(answer));
}

/** Taken after validation, which puts the fields in one order. */
function hashOf({ body, query }: FastifyRequest): string {
  const content = Buffer.isBuffer(body) ? hash('sha256', body) : body;
  return hash('sha256', JSON.stringify([content, query]), 'base64url');
}

export async function forgetOldKeys(db: Db): Promise<void> {
  const oldest = new Date(Date.now() - KEPT_FOR_MS).toISOString();
  await db.deleteFrom('idempotency_keys').where('created_at', '<', oldest).execute();
}
