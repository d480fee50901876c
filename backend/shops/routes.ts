import {
  newShopSchema,
  regionsSchema,
  shopChangeSchema,
  shopSchema,
  type Shop,
} from '@optical-shop/domain/shops';
import { refuseClosedSignUp } from '../accounts/closed-sign-up';
import { oneAtATime } from '../db/one-at-a-time';
import { onlyOnce } from '../http/idempotency';
import { callerOf, openRoute, shopRoute, type Route } from '../http/route';
import { changeShop } from './change-shop';
import { readLogo } from './logo';
import { openShop } from './open-shop';
import { regionsIn } from './regions';

export const shopRoutes: Route[] = [
  openRoute({
    method: 'POST',
    url: '/shops',
    summary: 'Set up a shop, with this account as its owner',
    access: 'account',
    body: newShopSchema,
    answer: shopSchema,
    run({ dependencies, request, body }) {
      const caller = callerOf(request);
      const [user, now] = [{ id: caller.user_id }, new Date().toISOString()];
      return dependencies.database.write((db) =>
        onlyOnce({ db, user, now }, request, async () => {
          await oneAtATime(db);
          if (!caller.membership) await refuseClosedSignUp(db, dependencies);
          return openShop(db, caller, body, now);
        }),
      ) as Promise<Shop>;
    },
  }),
  shopRoute({
    method: 'GET',
    url: '/shops/current',
    summary: 'The shop’s profile',
    access: 'member',
    answer: shopSchema,
    run: ({ shop }) => Promise.resolve(shop),
  }),
  shopRoute({
    method: 'PATCH',
    url: '/shops/current',
    summary: 'Change the shop’s profile',
    access: 'owner',
    body: shopChangeSchema,
    answer: shopSchema,
    run: (scope, { body }) => changeShop(scope, body),
  }),
  shopRoute({
    method: 'GET',
    url: '/shops/current/logo',
    summary: 'The shop’s logo, as a PNG or JPEG file',
    access: 'member',
    run: readLogo,
  }),
  openRoute({
    method: 'GET',
    url: '/regions',
    summary: 'The countries, currencies and time zones that a shop can choose, by name',
    access: 'account',
    answer: regionsSchema,
    run: ({ language }) => Promise.resolve(regionsIn(language)),
  }),
];
