import { meSchema, ownNameSchema, signInSchema } from '@optical-shop/domain/accounts';
import { optional, text } from '@optical-shop/domain/fields';
import { z } from 'zod';
import { Refusal } from '../http/refusal';
import { callerOf, openRoute, type Route } from '../http/route';
import { deviceRoutes } from './device-routes';
import { dropRefreshCookie, handOver, refreshCookieOf } from './handover';
import { linkRoutes } from './link-routes';
import { readMe } from './me';
import { passwordRoutes } from './password-routes';
import { endSignIn, renewSignIn } from './sign-ins';
import { staffRoutes } from './staff-routes';
import { renameUser } from './users';

const refreshSchema = z.object({ refresh_token: optional(text(2000)) }).nullish();

export const accountRoutes: Route[] = [
  ...linkRoutes,
  ...passwordRoutes,
  openRoute({
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair of tokens',
    access: 'public',
    status: 200,
    body: refreshSchema,
    answer: signInSchema,
    async run({ dependencies, body, request, reply }) {
      const token = body?.refresh_token ?? refreshCookieOf(request);
      const grant = token && (await dependencies.database.write((db) => renewSignIn(db, token)));
      if (!grant) throw new Refusal(401, 'not_signed_in');
      return handOver(reply, grant);
    },
  }),
  openRoute({
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'End the sign-in that a refresh token belongs to',
    access: 'public',
    status: 204,
    body: refreshSchema,
    async run({ dependencies, body, request, reply }) {
      const token = body?.refresh_token ?? refreshCookieOf(request);
      if (token) await endSignIn(dependencies.database.db, token);
      dropRefreshCookie(reply);
    },
  }),
  openRoute({
    method: 'GET',
    url: '/me',
    summary: 'The account, with its role and shop once it has them',
    access: 'account',
    answer: meSchema,
    run: ({ dependencies, request }) => readMe(dependencies.database.db, callerOf(request)),
  }),
  openRoute({
    method: 'PATCH',
    url: '/me',
    summary: 'Set the name that stands on this account’s entries',
    access: 'account',
    body: ownNameSchema,
    answer: meSchema,
    run: ({ dependencies, request, body }) =>
      dependencies.database.write(async (db) => {
        const caller = callerOf(request);
        if (body.name !== undefined) await renameUser(db, caller.user_id, body.name);
        return readMe(db, caller);
      }),
  }),
  ...deviceRoutes,
  ...staffRoutes,
];
