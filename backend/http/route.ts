import type { FileHandle } from 'node:fs/promises';
import type { BackupStatus } from '@optical-shop/domain/backups';
import { todayIn } from '@optical-shop/domain/days';
import { languageOf, type Language } from '@optical-shop/domain/messages';
import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { z } from 'zod';
import type { Database, Db } from '../db/database';
import type { Mailer } from '../mail/mailer';
import type { FileAnswer } from './files';
import type { Access, Caller } from './guard';
import { onlyOnce } from './idempotency';
import { Refusal } from './refusal';
import type { Scope } from './scope';

export interface Backups {
  status(): Promise<BackupStatus>;
  /** A fresh, checked copy of the database. */
  download(): Promise<FileHandle>;
  noteDownloaded(): void;
}

export interface Dependencies {
  database: Database;
  mailer: Mailer;
  /** There are none on PostgreSQL. */
  backups?: Backups;
  /** The built script of an import's thread. Without it, files are read on this one. */
  importScript?: URL;
  /** The configured address that mailed links are built from. */
  publicUrl: () => string;
  /** No SMTP, loopback only and no PUBLIC_URL: the very first account needs no confirmation. */
  trustsFirstAccount: boolean;
  /** SMTP and no OPEN_SIGN_UP: once a real shop exists, newcomers need an invitation. */
  keepsToOneShop?: boolean;
}

interface Declaration<Params, Query, Body, Answer> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Only the fields named here are sent. Left out for a file or for no content. */
  answer?: z.ZodType<Answer>;
  /** By default 201 for POST, 204 for DELETE and 200 otherwise. */
  status?: number;
  options?: Pick<RouteShorthandOptions, 'bodyLimit' | 'config'>;
}

interface Call<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  dependencies: Dependencies;
  request: FastifyRequest;
  reply: FastifyReply;
  language: Language;
}

type Outcome<Answer> = Promise<NoInfer<Answer> | FileAnswer>;

export interface Route extends Declaration<unknown, unknown, unknown, unknown> {
  access: Access;
  handle(
    dependencies: Dependencies,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<unknown>;
}

function callOf<Params, Query, Body>(
  dependencies: Dependencies,
  request: FastifyRequest,
  reply: FastifyReply,
): Call<Params, Query, Body> {
  const { params, query, body } = request as unknown as Call<Params, Query, Body>;
  const language = languageOf(request.headers['accept-language']);
  return { params, query, body, dependencies, request, reply, language };
}

/** The guard has run for every route that is not public. */
export function callerOf(request: FastifyRequest): Caller {
  if (!request.caller) throw new Refusal(401, 'not_signed_in');
  return request.caller;
}

/** A route outside any shop's data, which opens its own transactions. */
export function openRoute<Params, Query, Body, Answer = void>(
  route: Declaration<Params, Query, Body, Answer> & {
    access: Access;
    run: (call: Call<Params, Query, Body>) => Outcome<Answer>;
  },
): Route {
  return { ...route, handle: (...received) => route.run(callOf(...received)) };
}

interface ShopWork<Input, Prepared, Answer> {
  access: 'member' | 'owner';
  /** A GET that reads much, or in several queries that must agree, runs on a snapshot. */
  snapshot?: true;
  /** Slow work that needs no database, done before the transaction opens. */
  prepare?: (scope: Omit<Scope, 'db'>, call: Input) => Promise<Prepared>;
  run: (
    scope: Scope,
    call: Input & { prepared: Prepared; afterCommit: (task: () => Promise<void>) => void },
  ) => Outcome<Answer>;
}

/** A route on a shop's data. Anything but a GET is one transaction, and a POST takes effect once. */
export function shopRoute<Params, Query, Body, Answer = void, Prepared = undefined>(
  route: Declaration<Params, Query, Body, Answer> &
    ShopWork<Call<Params, Query, Body>, Prepared, Answer>,
): Route {
  async function handle(
    dependencies: Dependencies,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<unknown> {
    const call = callOf<Params, Query, Body>(dependencies, request, reply);
    const whose = whoseRequest(callerOf(request), call.language);
    const prepared = (await route.prepare?.(whose, call)) as Prepared;
    const tasks: (() => Promise<void>)[] = [];
    const run = (db: Db): Promise<unknown> =>
      route.run({ db, ...whose }, { prepared, afterCommit: (task) => tasks.push(task), ...call });

    const { database } = dependencies;
    if (route.method === 'GET') return route.snapshot ? database.snapshot(run) : run(database.db);
    const answer = await database.write((db) => onlyOnce({ db, ...whose }, request, () => run(db)));
    for (const task of tasks) await task();
    return answer;
  }
  return { ...route, handle };
}

export function whoseRequest(
  { user_id, email, name, membership }: Caller,
  language: Language,
): Omit<Scope, 'db'> {
  if (!membership) throw new Refusal(403, 'no_shop');
  const { shop, role } = membership;
  const now = new Date();
  const user = { id: user_id, email, name, role };
  return { shop, user, now: now.toISOString(), today: todayIn(shop.time_zone, now), language };
}
