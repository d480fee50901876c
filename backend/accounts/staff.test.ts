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
import { DAY_MS } from './secrets';

const backend = backendForSuite();
const password = PASSWORD;
const redeem = (token, extra = {}) => visitorOf(backend)('/auth/redeem', { token, ...extra });
const signIn = (email) => visitorOf(backend)('/auth/sign-in', { email, password });

async function invite(owner, email = newEmail(), role = 'staff') {
  const { id } = await owner.ok.post('/staff-invites', { email, role });
  return { id, email, token: mailedToken(backend, email) };
}

describe('an invitation', () => {
  test('signs a new person in to the shop, with a password if they choose one', async () => {
    const owner = await backend.openShop();
    const { email, token } = await invite(owner);
    expect((await owner.ok.get('/staff-invites')).items).toMatchObject([{ email, role: 'staff' }]);

    const { body } = await redeem(token, { password });
    expect(backend.server.jwt.decode(body.access_token)).toMatchObject({
      shop_id: owner.shop.id,
      role: 'staff',
    });
    expect((await signIn(email)).status).toBe(200);
    expect((await owner.ok.get('/staff-invites')).items).toEqual([]);
    expect((await owner.ok.get('/members')).items).toMatchObject([
      { email: owner.email, role: 'owner' },
      { email, invited_email: email, role: 'staff', active: true },
    ]);
    expect((await owner.post('/staff-invites', { email })).body.code).toBe('already_member');
  });

  test('leaves the password of an account that has one', async () => {
    const { email } = await confirmedAccount(backend);
    const { token } = await invite(await backend.openShop(), email);
    expect((await redeem(token, { password: 'another password' })).status).toBe(200);
    expect((await signIn(email)).status).toBe(200);
  });

  test('never moves an account out of its shop', async () => {
    const [ours, theirs] = [await backend.openShop(), await backend.openShop()];
    const { token } = await invite(ours, theirs.email);
    expect(await redeem(token)).toMatchObject({ status: 409, body: { code: 'in_another_shop' } });
    expect(await theirs.ok.get('/me')).toMatchObject({
      role: 'owner',
      shop: { id: theirs.shop.id },
    });
  });

  test('from two shops, accepted at once, joins one', async () => {
    const first = await invite(await backend.openShop());
    const second = await invite(await backend.openShop(), first.email);
    const answers = await Promise.all([redeem(first.token), redeem(second.token)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('stops working when it is replaced, withdrawn or a week old', async () => {
    const [owner, stranger] = [await backend.openShop(), await backend.openShop()];
    const replaced = await invite(owner);
    const withdrawn = await invite(owner, replaced.email, 'owner');
    expect((await owner.ok.get('/staff-invites')).items).toMatchObject([{ role: 'owner' }]);
    expect((await redeem(replaced.token)).status).toBe(401);

    expect((await stranger.delete(`/staff-invites/${withdrawn.id}`)).status).toBe(404);
    await owner.ok.delete(`/staff-invites/${withdrawn.id}`);
    expect((await redeem(withdrawn.token)).status).toBe(401);

    const old = await invite(owner);
    setClock(Date.now() + 7 * DAY_MS);
    expect((await redeem(old.token)).status).toBe(401);
  });

  test('sent twice with one key is mailed once', async () => {
    const [owner, email] = [await backend.openShop(), newEmail()];
    const send = () => owner.ok.post('/staff-invites', { email }, { 'idempotency-key': 'once' });
    expect(await send()).toEqual(await send());
    expect(backend.letters.filter(({ to }) => to === email)).toHaveLength(1);
  });

  test('goes with the owner who sent it', async () => {
    const owner = await backend.openShop();
    const partner = await backend.addMember(owner.shop, 'owner');
    const { token } = await invite(partner, newEmail(), 'owner');
    await owner.ok.patch(`/members/${partner.user_id}`, { role: 'staff' });
    expect((await redeem(token)).status).toBe(401);
    expect((await partner.get('/members')).status).toBe(403);
  });
});

describe('a member', () => {
  test('who is deactivated is out by every door, until brought back', async () => {
    const owner = await backend.openShop();
    const { email, token } = await invite(owner);
    const { body: tokens } = await redeem(token, { password });
    const [api, post] = [clientWith(backend, tokens), visitorOf(backend)];
    const member = `/members/${(await api.ok.get('/me')).user_id}`;

    expect(await owner.ok.patch(member, { active: false })).toMatchObject({
      role: 'staff',
      active: false,
    });
    expect((await api.get('/shops/current')).status).toBe(401);
    expect((await post('/auth/refresh', tokens)).status).toBe(401);
    expect(await signIn(email)).toMatchObject({
      status: 401,
      body: { code: 'account_deactivated' },
    });
    await post('/auth/magic-link', { email });
    expect((await redeem(mailedToken(backend, email))).body.code).toBe('account_deactivated');

    await owner.ok.patch(member, { active: true });
    expect((await signIn(email)).status).toBe(200);
    expect((await api.get('/me')).status).toBe(401);
  });

  test('of another shop is not found', async () => {
    const [ours, theirs] = [await backend.openShop(), await backend.openShop()];
    const staff = await backend.addMember(theirs.shop);
    expect((await ours.patch(`/members/${staff.user_id}`, { active: false })).status).toBe(404);
    expect((await staff.get('/me')).status).toBe(200);
  });

  test.each([{ role: 'staff' }, { active: false }])(
    'cannot take %o as the last active owner',
    async (change) => {
      const first = await backend.openShop();
      const owners = [
        first,
        ...(await Promise.all([1, 2, 3].map(() => backend.addMember(first.shop, 'owner')))),
      ];
      const answers = await Promise.all(
        owners.map((owner) => owner.patch(`/members/${owner.user_id}`, change)),
      );
      expect(answers.map(({ body }) => body.code).filter(Boolean)).toEqual(['last_owner']);
      const left = owners[answers.findIndex(({ status }) => status === 409)];
      expect((await left.ok.get('/me')).role).toBe('owner');
    },
  );
});
