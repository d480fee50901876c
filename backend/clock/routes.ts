import { clockConfirmationSchema, clockSchema } from '@optical-shop/domain/clock';
import { Refusal } from '../http/refusal';
import { shopRoute, type Route } from '../http/route';
import { acceptInstant, readClock } from './clock';

export const clockRoutes: Route[] = [
  shopRoute({
    method: 'GET',
    url: '/clock',
    summary: 'The server’s day, and whether writes are held because its clock fell back',
    access: 'member',
    answer: clockSchema,
    run: ({ db, shop }) => readClock(db, shop),
  }),
  shopRoute({
    method: 'PUT',
    url: '/clock',
    summary: 'Confirm that the server’s day is right, so that writes go on',
    access: 'owner',
    body: clockConfirmationSchema,
    answer: clockSchema,
    async run({ db, shop, now, today }, { body }) {
      if (body.today !== today) throw new Refusal(409, 'changed_meanwhile');
      await acceptInstant(db, shop, now);
      return readClock(db, shop);
    },
  }),
];
