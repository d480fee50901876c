import { describe, expect, test } from 'vitest';
import {
  clientWith,
  confirmedAccount,
  mailedToken,
  newEmail,
  PASSWORD,
  visitorOf,
} from '../testing/accounts';
import { backendForSuite, setClock } from '../testing/suite';
import { forgetExpiredTokens } from './pruning';
import { DAY_MS, MINUTE_MS } from './secrets';

const backend = backendForSuite();
const password = PASSWORD;
const later = (milliseconds) => setClock(Date.now() + milliseconds);
const statusesOf = async (requests) => (await Promise.all(requests)).map(({ status }) => status);

describe('a refresh token', () => {
  test('renews an expired access token for five requests at once', async () => {
    const { post, tokens, api } = await confirmedAccount(backend);
    later(15 * MINUTE_MS + 1000);
    expect((await api.get('/me')).status).toBe(401);
    const renewals = await Promise.all([1, 2, 3, 4, 5].map(() => post('/auth/refresh', tokens)));
    const uses = renewals.map(({ body }) => clientWith(backend, body).get('/me'));
    expect(await statusesOf(uses)).toEqual([200, 200, 200, 200, 200]);
    later(DAY_MS);
    expect((await post('/auth/refresh', renewals[2].body)).status).toBe(200);
  });

  test('stays good while its successor is unused, as after a lost reply', async () => {
    const { post, tokens } = await confirmedAccount(backend);
    await post('/auth/refresh', tokens);
    later(3 * DAY_MS);
    expect((await post('/auth/refresh', tokens)).status).toBe(200);
  });

  test('has 30 s after its successor is used, and then ends that sign-in alone', async () => {
    setClock(Date.now());
    const { email, post, tokens: first } = await confirmedAccount(backend);
    const { body: elsewhere } = await post('/auth/sign-in', { email, password });
    const { body: second } = await post('/auth/refresh', first);
    const { body: third } = await post('/auth/refresh', second);
    later(30_000);
    expect((await post('/auth/refresh', first)).status).toBe(200);
    later(1);
    expect((await post('/auth/refresh', first)).status).toBe(401);
    expect((await post('/auth/refresh', third)).status).toBe(401);
    expect((await clientWith(backend, third).get('/me')).status).toBe(401);
    expect((await post('/auth/refresh', elsewhere)).status).toBe(200);
  });

  test('expires after 30 unused days', async () => {
    const { post, tokens } = await confirmedAccount(backend);
    later(29 * DAY_MS);
    const { body: second } = await post('/auth/refresh', tokens);
    later(29 * DAY_MS);
    const { status, body: third } = await post('/auth/refresh', second);
    expect(status).toBe(200);
    later(30 * DAY_MS);
    expect((await post('/auth/refresh', third)).status).toBe(401);
  });

  test('ends at sign-out, with its access token', async () => {
    const { post, tokens, api } = await confirmedAccount(backend);
    expect((await post('/auth/sign-out', tokens)).status).toBe(204);
    expect(await statusesOf([post('/auth/refresh', tokens), api.get('/me')])).toEqual([401, 401]);
  });

  test('goes to a browser in a cookie, which counts only beside its header', async () => {
    const { email, post } = await confirmedAccount(backend);
    const asBrowser = { 'x-refresh-cookie': '1' };
    const { body, headers } = await post('/auth/sign-in', { email, password }, asBrowser);
    expect(Object.keys(body)).toEqual(['access_token']);
    const [cookie, ...attributes] = headers['set-cookie'].split('; ');
    expect(attributes.sort()).toEqual([
      'HttpOnly',
      'Max-Age=2592000',
      'Path=/auth',
      'SameSite=Strict',
    ]);

    expect((await post('/auth/refresh', {}, { cookie })).status).toBe(401);
    expect((await post('/auth/refresh', undefined, { cookie, ...asBrowser })).status).toBe(200);
    const out = await post('/auth/sign-out', {}, { cookie, ...asBrowser });
    expect(out.headers['set-cookie']).toContain('Max-Age=0');
    expect((await post('/auth/refresh', {}, { cookie, ...asBrowser })).status).toBe(401);
  });
});

describe('changing the password', () => {
  test('needs the current one, and signs out every other device', async () => {
    const { email, post, api } = await confirmedAccount(backend);
    const { body: other } = await post('/auth/sign-in', { email, password });
    for (const current_password of [undefined, 'not the one']) {
      const { status, body } = await api.put('/me/password', {
        current_password,
        password: 'a new password',
      });
      expect([status, Object.keys(body.fields)]).toEqual([422, ['current_password']]);
    }
    await api.ok.put('/me/password', { current_password: password, password: 'a new password' });
    expect(
      await statusesOf([
        api.get('/me'),
        clientWith(backend, other).get('/me'),
        post('/auth/sign-in', { email, password }),
        post('/auth/sign-in', { email, password: 'a new password' }),
      ]),
    ).toEqual([200, 401, 401, 200]);
  });

  test('sets a first one, which matches however its accents are composed', async () => {
    const owner = await backend.openShop();
    await owner.ok.put('/me/password', { password: 'contraseña'.normalize('NFD') });
    const typed = { email: owner.email, password: 'contraseña'.normalize('NFC') };
    expect((await visitorOf(backend)('/auth/sign-in', typed)).status).toBe(200);
  });
});

describe('attempt limits', () => {
  test('ten wrong passwords shut one address out of one account for 15 minutes', async () => {
    const { email, post } = await confirmedAccount(backend);
    const burst = Array.from({ length: 14 }, () =>
      post('/auth/sign-in', { email, password: 'guess' }),
    );
    expect((await statusesOf(burst)).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(4).fill(429),
    ]);

    const shutOut = await post('/auth/sign-in', { email: email.toUpperCase(), password });
    expect(shutOut).toMatchObject({ status: 429, headers: { 'retry-after': expect.any(String) } });
    expect((await visitorOf(backend)('/auth/sign-in', { email, password })).status).toBe(200);
    expect((await post('/auth/sign-in', { email: newEmail(), password })).status).toBe(401);
    later(15 * MINUTE_MS);
    expect((await post('/auth/sign-in', { email, password })).status).toBe(200);
  });

  test('a reset lifts the lock-out, and a stranger’s sign-up does not', async () => {
    const { email, post } = await confirmedAccount(backend);
    const signIn = async (address) =>
      (await post('/auth/sign-in', { email: address, password: 'a new password' })).status;
    for (const address of [email, newEmail()]) {
      await Promise.all(Array.from({ length: 10 }, () => signIn(address)));
      await post('/auth/sign-up', { email: address, password });
      expect(await signIn(address)).toBe(429);
    }
    await post('/auth/password-reset', { email });
    await post('/auth/redeem', { token: mailedToken(backend, email), password: 'a new password' });
    expect(await signIn(email)).toBe(200);
  });

  test('right passwords are not counted', async () => {
    const { email, post } = await confirmedAccount(backend);
    const burst = Array.from({ length: 12 }, () => post('/auth/sign-in', { email, password }));
    expect(await statusesOf(burst)).toEqual(Array(12).fill(200));
  });

  test('the routes that send mail share 30 requests a minute', async () => {
    setClock(Date.now());
    const post = visitorOf(backend);
    const asOwner = { authorization: `Bearer ${(await backend.openShop()).token()}` };
    const urls = ['/auth/magic-link', '/auth/password-reset', '/staff-invites', '/auth/sign-up'];
    const ask = (url) => post(url, { email: newEmail(), password }, asOwner);
    expect(await statusesOf(Array.from({ length: 30 }, (_, n) => ask(urls[n % 3])))).not.toContain(
      429,
    );
    expect(await statusesOf(urls.map(ask))).toEqual([429, 429, 429, 429]);
    later(MINUTE_MS);
    expect((await ask(urls[0])).status).toBe(202);
  });
});

test('pruning drops what has expired and keeps what has not', async () => {
  const [idle, busy] = [await confirmedAccount(backend), await confirmedAccount(backend)];
  const neverConfirmed = newEmail();
  await idle.post('/auth/sign-up', { email: neverConfirmed, password });
  later(20 * DAY_MS);
  const { body: renewed } = await busy.post('/auth/refresh', busy.tokens);
  later(11 * DAY_MS);
  await idle.post('/auth/magic-link', { email: idle.email });

  const { db } = backend.database;
  await forgetExpiredTokens(db);
  const ours = [idle.email, busy.email, neverConfirmed];
  const emailsIn = async (query) =>
    (await query.select('email').where('email', 'in', ours).execute())
      .map(({ email }) => email)
      .sort();
  expect(await emailsIn(db.selectFrom('users'))).toEqual([idle.email, busy.email].sort());
  expect(await emailsIn(db.selectFrom('mailed_links'))).toEqual([idle.email]);
  expect(
    await emailsIn(db.selectFrom('sign_ins').innerJoin('users', 'users.id', 'user_id')),
  ).toEqual([busy.email]);
  expect(
    await statusesOf([
      busy.post('/auth/refresh', renewed),
      idle.post('/auth/redeem', { token: mailedToken(backend, idle.email) }),
    ]),
  ).toEqual([200, 200]);
});
