import { describe, expect, onTestFinished, test } from 'vitest';
import {
  clientWith,
  confirmedAccount,
  mailedToken,
  newEmail,
  PASSWORD,
  visitorOf,
} from '../testing/accounts';
import { startBackend } from '../testing/backend';
import { SHOP_DEFAULTS } from '../testing/shop-defaults';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();
const password = PASSWORD;

describe('signing up', () => {
  test('leads through the mailed link and Shop Setup to a token that carries the shop', async () => {
    const [post, email] = [visitorOf(backend), newEmail()];
    const signUp = await post(
      '/auth/sign-up',
      { email: ` ${email.toUpperCase()}`, password },
      { host: 'elsewhere.test' },
    );
    expect(signUp).toMatchObject({ status: 202, body: { delivery: 'outbox' } });
    expect(backend.letters.at(-1).link).toMatch(
      /^http:\/\/shop\.test\/app\/link\?token=[\w-]{43,}$/,
    );
    expect(await post('/auth/sign-in', { email, password })).toMatchObject({
      status: 403,
      body: { code: 'email_unverified' },
    });
    expect(await post('/auth/sign-in', { email, password: 'short' })).toMatchObject({
      status: 401,
      body: { code: 'bad_credentials' },
    });

    await post('/auth/redeem', { token: mailedToken(backend, email) });
    const { body: tokens } = await post('/auth/sign-in', { email, password });
    const api = clientWith(backend, tokens);
    expect(await api.ok.get('/me')).toMatchObject({
      email,
      role: null,
      shop: null,
      has_password: true,
    });
    expect((await api.get('/shops/current')).status).toBe(403);

    const shop = await api.ok.post('/shops', SHOP_DEFAULTS);
    expect(await api.ok.get('/me')).toMatchObject({ role: 'owner', shop });
    const { body: renewed } = await post('/auth/refresh', tokens);
    const claims = backend.server.jwt.decode(renewed.access_token);
    expect(claims).toMatchObject({ role: 'owner', shop_id: shop.id, exp: claims.iat + 15 * 60 });
  });

  test('stores the password as Argon2id, and no token as it was sent', async () => {
    const { email, post, tokens } = await confirmedAccount(backend);
    await post('/auth/magic-link', { email });
    const tables = ['users', 'mailed_links', 'refresh_tokens'];
    const stored = JSON.stringify(
      await Promise.all(
        tables.map((table) => backend.database.db.selectFrom(table).selectAll().execute()),
      ),
    );
    expect(stored).toContain('$argon2id$');
    for (const secret of [password, tokens.refresh_token, mailedToken(backend, email)]) {
      expect(stored).not.toContain(secret);
    }
  });

  test.each([
    [7, 422],
    [8, 202],
    [128, 202],
    [129, 422],
  ])('a password of %i characters gets %i', async (length, status) => {
    const body = { email: newEmail(), password: 'x'.repeat(length) };
    expect((await visitorOf(backend)('/auth/sign-up', body)).status).toBe(status);
  });

  test('answers alike for a known and an unknown address, and changes no password', async () => {
    const { email, post } = await confirmedAccount(backend);
    for (const url of [
      '/auth/magic-link',
      '/auth/password-reset',
      '/auth/sign-in',
      '/auth/sign-up',
    ]) {
      const known = await post(url, { email, password: 'someone else’s' });
      const unknown = await post(url, { email: newEmail(), password: 'someone else’s' });
      expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
    }
    await post('/auth/redeem', { token: mailedToken(backend, email) });
    expect((await post('/auth/sign-in', { email, password })).status).toBe(200);
  });

  test('keeps only the password of the sign-up whose own link is confirmed', async () => {
    const [post, email] = [visitorOf(backend), newEmail()];
    await post('/auth/sign-up', { email, password });
    const own = mailedToken(backend, email);
    await post('/auth/sign-up', { email, password: 'a stranger’s' });
    await post('/auth/redeem', { token: own });
    await post('/auth/redeem', { token: mailedToken(backend, email) });
    expect((await post('/auth/sign-in', { email, password: 'a stranger’s' })).status).toBe(401);
    expect((await post('/auth/sign-in', { email, password })).status).toBe(200);
  });

  test('by magic link drops a password that someone gave for the address', async () => {
    const [post, email] = [visitorOf(backend), newEmail()];
    await post('/auth/sign-up', { email, password });
    await post('/auth/magic-link', { email });
    const { body } = await post('/auth/redeem', { token: mailedToken(backend, email) });
    expect(await clientWith(backend, body).ok.get('/me')).toMatchObject({
      email,
      has_password: false,
    });
    expect((await post('/auth/sign-in', { email, password })).status).toBe(401);
  });

  test('whose password a link drops is told at each link, and may set one there', async () => {
    const [post, email] = [visitorOf(backend), newEmail()];
    const drops = async (token) => (await post('/auth/link', { token })).body.drops_password;
    await post('/auth/sign-up', { email, password: 'a stranger’s' });
    const confirmation = mailedToken(backend, email);
    await post('/auth/magic-link', { email });
    const magic = mailedToken(backend, email);
    expect([await drops(confirmation), await drops(magic)]).toEqual([false, true]);

    await post('/auth/redeem', { token: magic });
    expect(await drops(confirmation)).toBe(true);
    await post('/auth/redeem', { token: confirmation, password });
    expect((await post('/auth/sign-in', { email, password })).status).toBe(200);

    await post('/auth/magic-link', { email });
    expect(await drops(mailedToken(backend, email))).toBe(false);
    await post('/auth/redeem', { token: mailedToken(backend, email), password: 'not asked for' });
    expect((await post('/auth/sign-in', { email, password })).status).toBe(200);
  });

  test('on a local server verifies the very first account at once, and no other', async () => {
    const local = await startBackend({ trustsFirstAccount: true });
    onTestFinished(local.close);
    const answers = await Promise.all(
      Array.from({ length: 5 }, () =>
        visitorOf(local)('/auth/sign-up', { email: newEmail(), password }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 202, 202, 202, 202]);
    const first = answers.find(({ status }) => status === 201).body;
    expect((await clientWith(local, first).get('/me')).status).toBe(200);
  });
});

describe('a mailed link', () => {
  test('can be looked at any number of times, and used once', async () => {
    const [post, email] = [visitorOf(backend), newEmail()];
    await post('/auth/magic-link', { email });
    const token = mailedToken(backend, email);
    await post('/auth/link', { token });
    expect((await post('/auth/link', { token })).body).toMatchObject({ purpose: 'magic', email });
    const uses = await Promise.all([1, 2, 3, 4].map(() => post('/auth/redeem', { token })));
    expect(uses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  test.each([
    ['/auth/magic-link', 30],
    ['/auth/password-reset', 60],
  ])('from %s lasts %i minutes', async (url, minutes) => {
    const start = Date.now();
    setClock(start);
    const { email, post } = await confirmedAccount(backend);
    await post(url, { email });
    const token = mailedToken(backend, email);
    setClock(start + minutes * 60_000 - 1);
    expect((await post('/auth/link', { token })).status).toBe(200);
    setClock(start + minutes * 60_000);
    expect((await post('/auth/redeem', { token, password })).body.code).toBe('link_expired');
  });

  test('for a reset needs a password, and then ends every other sign-in and link', async () => {
    const { email, post, api, tokens } = await confirmedAccount(backend);
    await post('/auth/magic-link', { email });
    const earlier = mailedToken(backend, email);
    await post('/auth/password-reset', { email });
    const token = mailedToken(backend, email);
    expect((await post('/auth/redeem', { token })).body.fields).toEqual({ password: 'Required' });

    const { body } = await post('/auth/redeem', { token, password: 'a new password' });
    expect((await clientWith(backend, body).get('/me')).status).toBe(200);
    expect((await api.get('/me')).status).toBe(401);
    expect((await post('/auth/refresh', tokens)).status).toBe(401);
    expect((await post('/auth/redeem', { token: earlier })).status).toBe(401);
    expect((await post('/auth/sign-in', { email, password })).status).toBe(401);
    expect((await post('/auth/sign-in', { email, password: 'a new password' })).status).toBe(200);
  });
});
