import { randomBytes } from 'node:crypto';
import cookie from '@fastify/cookie';
import jwt from '@fastify/jwt';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Db } from '../db/database';
import { answerError } from '../http/errors';
import { print } from '../installation/output';
import { LONGEST_REQUEST_MS, refuseSlowBodies } from './body-deadline';
import { startHousekeeping } from './housekeeping';
import { mountRoute } from '../http/mount';
import { notFound } from '../http/refusal';
import type { Dependencies } from '../http/route';
import { ROUTE_TABLE } from './route-table';

export interface ServerSettings extends Dependencies {
  trustProxy?: FastifyServerOptions['trustProxy'];
  /** Logs faults only, and never a request's address, headers or body. */
  log?: boolean;
}

const UPLOAD_TYPES = [
  'application/octet-stream',
  'text/csv',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export async function buildServer(settings: ServerSettings): Promise<FastifyInstance> {
  const server = Fastify({
    logger: settings.log ? { level: 'error', stream: { write: print } } : false,
    trustProxy: settings.trustProxy ?? false,
    frameworkErrors: answerError,
    requestTimeout: LONGEST_REQUEST_MS,
  });
  refuseSlowBodies(server);
  server.decorateRequest('caller', null);
  // The type provider's own compiler drops the refused input, by which a message is chosen.
  server.setValidatorCompiler<z.ZodType>(({ schema }) => (data) => {
    const { error, data: value } = schema.safeParse(data, { reportInput: true });
    return error ? { error } : { value };
  });
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(answerError);
  server.setNotFoundHandler(() => {
    throw notFound();
  });
  server.addContentTypeParser(UPLOAD_TYPES, { parseAs: 'buffer' }, (_, bytes, done) =>
    done(null, bytes),
  );
  const parseJson = server.getDefaultJsonParser('error', 'error');
  // Many clients name JSON on every request, also on one without a body.
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => (json === '' ? done(null) : void parseJson(request, json, done)),
  );

  await server.register(cookie);
  await server.register(jwt, {
    secret: await signingSecret(settings.database.db),
    sign: { expiresIn: '15m' },
  });
  await server.register(rateLimit, { global: false });

  for (const route of ROUTE_TABLE) mountRoute(server, settings, route);
  let description: Promise<object> | undefined;
  server.get('/openapi.json', () => {
    return (description ??= import('./openapi').then(({ describeApi }) => describeApi(settings)));
  });
  startHousekeeping(server, settings.database);
  return server;
}

/** Kept in the database, so that every process on it, and a restored backup, honours a token. */
async function signingSecret(db: Db): Promise<string> {
  const name = 'access_tokens';
  await db
    .insertInto('server_secrets')
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('server_secrets')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return value;
}
