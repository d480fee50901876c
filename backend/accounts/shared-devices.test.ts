import { describe, expect, test } from 'vitest';
import { TABLES } from '../db/tables';
import { clientWith, mailedToken, newEmail, PASSWORD, visitorOf } from '../testing/accounts';
import { PIN, sharedDevice } from '../testing/shared-devices';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();
const pass = (minutes) => setClock(Date.now() + minutes * 60_000);
const codeOf = async (answer) => (await answer).body.code ?? 'in';
const statusOf = async (client) => (await client.get('/orders')).status;

async function counter() {
  const owner = await backend.openShop();
  const staff = await backend.addMember(owner.shop);
  await staff.ok.patch('/me', { name: 'Ana' });
  await staff.ok.put('/me/password', { password: PASSWORD });
  for (const member of [owner, staff]) await member.ok.put('/me/pin', { pin: PIN });
  const credentials = { email: staff.email, password: PASSWORD };
  return { owner, staff, credentials, device: await sharedDevice(backend, owner.shop) };
}

async function expectShutOut(device, person) {
  expect(await statusOf(person)).toBe(401);
  expect((await person.post('/me/activity')).status).toBe(401);
  expect((await device.post('/auth/refresh', person.tokens)).status).toBe(401);
}

describe('switching', () => {
  test('gives each their own rights, and ends the sign-in before', async () => {
    const { owner, staff, device } = await counter();
    const first = await device.unlock(owner);
    expect((await first.get('/members')).status).toBe(200);
    expect(await statusOf(device.marker)).toBe(401);

    const second = await device.unlock(staff);
    expect(await second.ok.get('/me')).toMatchObject({
      name: 'Ana',
      role: 'staff',
      device_id: device.id,
    });
    expect((await second.get('/members')).status).toBe(403);
    await expectShutOut(device, first);
    expect(await statusOf(owner)).toBe(200);
  });

  test('a locked device is told names, and nothing else', async () => {
    const { owner, staff, device } = await counter();
    const person = await device.unlock(owner);
    await owner.ok.patch(`/members/${device.marker.user_id}`, { active: false });
    await device.post('/auth/sign-out', person.tokens);

    await expectShutOut(device, person);
    expect((await backend.anonymous.get('/orders', device.headers)).status).toBe(401);
    expect((await device.post('/auth/lock-screen')).body).toEqual({
      shop_name: owner.shop.name,
      members: [
        { user_id: staff.user_id, name: 'Ana', pin_digits: 4, pin_blocked: false },
        { user_id: owner.user_id, name: owner.email, pin_digits: 4, pin_blocked: false },
      ],
    });
  });

  test('marking twice makes one device, and stores neither its token nor a PIN', async () => {
    const owner = await backend.openShop();
    expect(await owner.ok.get('/me')).toMatchObject({
      shop_has_shared_devices: false,
      has_pin: false,
    });
    const mark = () =>
      owner.ok.post('/shared-devices', { name: 'Counter' }, { 'idempotency-key': 'k' });
    const [first, second] = [await mark(), await mark()];
    await owner.ok.put('/me/pin', { pin: '48261937' });
    expect((await owner.ok.get('/shared-devices')).items).toMatchObject([{ id: first.id }]);
    expect(await owner.ok.get('/me')).toMatchObject({
      shop_has_shared_devices: true,
      has_pin: true,
    });
    for (const table of TABLES) {
      const stored = JSON.stringify(
        await backend.database.db.selectFrom(table).selectAll().execute(),
      );
      expect(stored).not.toContain(second.device_token);
      expect(stored).not.toContain('"48261937"');
    }
  });
});

describe('the idle lock', () => {
  test('falls though the screen keeps asking for news, and on no other device', async () => {
    const { owner, staff, device } = await counter();
    const person = await device.unlock(staff);
    pass(5);
    expect(await statusOf(person)).toBe(200);
    expect((await device.post('/auth/refresh', person.tokens)).status).toBe(200);
    await owner.ok.post('/me/activity');
    pass(0.5);
    await expectShutOut(device, person);
    pass(60);
    expect(await statusOf(owner)).toBe(200);
  });

  test('is put off by use', async () => {
    const { staff, device } = await counter();
    const person = await device.unlock(staff);
    pass(4);
    await person.ok.post('/me/activity');
    pass(5);
    expect(await statusOf(person)).toBe(200);
    pass(0.5);
    await expectShutOut(device, person);
  });

  test.each(['password', 'link', 'marking'])('also ends a sign-in by %s', async (way) => {
    const { staff, credentials, device } = await counter();
    await device.post('/auth/magic-link', { email: staff.email });
    const token = mailedToken(backend, staff.email);
    const signIn = {
      password: async () =>
        clientWith(backend, (await device.post('/auth/sign-in', credentials)).body),
      link: async () => clientWith(backend, (await device.post('/auth/redeem', { token })).body),
      marking: async () => device.marker,
    };
    const person = await signIn[way]();
    expect(await statusOf(person)).toBe(200);
    pass(5.5);
    expect(await statusOf(person)).toBe(401);
  });
});

describe('nothing is given to', () => {
  test('a device that was never marked', async () => {
    const { staff } = await counter();
    for (const headers of [{}, { 'x-device-token': 'device_unknown' }]) {
      for (const url of ['/auth/pin', '/auth/lock-screen']) {
        const answer = visitorOf(backend)(url, { user_id: staff.user_id, pin: PIN }, headers);
        expect(await codeOf(answer)).toBe('device_not_shared');
      }
    }
  });

  test('a withdrawn device, which is an ordinary one again', async () => {
    const { owner, staff, credentials, device } = await counter();
    const person = await device.unlock(staff);
    await owner.ok.delete(`/shared-devices/${device.id}`);

    await expectShutOut(device, person);
    expect(await codeOf(device.tryPin(staff))).toBe('device_not_shared');
    expect(await codeOf(device.post('/auth/lock-screen'))).toBe('device_not_shared');
    const again = clientWith(backend, (await device.post('/auth/sign-in', credentials)).body);
    expect((await again.ok.get('/me')).device_id).toBeNull();
  });

  test('a deactivated member’s PIN', async () => {
    const { owner, staff, device } = await counter();
    const person = await device.unlock(staff);
    await owner.ok.patch(`/members/${staff.user_id}`, { active: false });
    await expectShutOut(device, person);
    expect(await codeOf(device.tryPin(staff))).toBe('pin_unusable');
  });

  test('another shop’s device, which cannot use up the tries either', async () => {
    const { staff, credentials, device } = await counter();
    const theirs = await sharedDevice(backend, (await backend.openShop()).shop);
    for (const pin of [PIN, ...Array(5).fill('0000')])
      expect(await codeOf(theirs.tryPin(staff, pin))).toBe('pin_unusable');
    expect(JSON.stringify((await theirs.post('/auth/lock-screen')).body)).not.toContain(
      staff.user_id,
    );
    expect(await codeOf(theirs.post('/auth/sign-in', credentials))).toBe('device_of_another_shop');
    expect(await statusOf(theirs.marker)).toBe(200);
    expect(await codeOf(device.tryPin(staff))).toBe('in');
  });
});

describe('a PIN', () => {
  test('stops after five wrong tries on any device, until a sign-in by password', async () => {
    const { owner, staff, credentials, device } = await counter();
    const other = await sharedDevice(backend, owner.shop);
    for (const left of [4, 3, 2, 1])
      expect((await device.tryPin(staff, '0000')).body.message).toBe(
        `Wrong PIN. Tries left: ${left}`,
      );
    expect(await codeOf(other.tryPin(staff, '0000'))).toBe('pin_unusable');

    pass(24 * 60);
    await staff.ok.get('/me');
    expect(await codeOf(device.tryPin(staff))).toBe('pin_unusable');
    expect(await codeOf(device.tryPin(owner))).toBe('in');
    await visitorOf(backend)('/auth/sign-in', credentials);
    expect(await codeOf(device.tryPin(staff))).toBe('in');
  });

  test('has its tries back once it is right', async () => {
    const { staff, device } = await counter();
    for (let tries = 0; tries < 4; tries++) await device.tryPin(staff, '0000');
    expect(await codeOf(device.tryPin(staff))).toBe('in');
    expect((await device.tryPin(staff, '0000')).body.message).toContain('left: 4');
  });

  test('gets no more tries when they are sent at once', async () => {
    const { staff, device } = await counter();
    const codes = await Promise.all(
      Array.from({ length: 12 }, () => codeOf(device.tryPin(staff, '0000'))),
    );
    expect(codes.filter((code) => code === 'wrong_pin')).toHaveLength(4);
    expect(await codeOf(device.tryPin(staff))).toBe('pin_unusable');
  });

  test.each(['123', '123456789', '12a4', '1234\n', ''])('cannot be %j', async (pin) => {
    const { body } = await (await backend.openShop()).put('/me/pin', { pin });
    expect(body.fields).toEqual({ pin: 'A PIN is 4 to 8 digits' });
  });

  test('takes the password to replace, and goes when that is changed', async () => {
    const { staff, device } = await counter();
    const change = { pin: '007007', current_password: PASSWORD };
    for (const current_password of [undefined, 'not the password'])
      expect((await staff.put('/me/pin', { ...change, current_password })).status).toBe(422);
    await staff.ok.put('/me/pin', change);
    expect(await codeOf(device.tryPin(staff))).toBe('wrong_pin');
    expect(await codeOf(device.tryPin(staff, change.pin))).toBe('in');

    await staff.ok.put('/me/password', { ...change, password: `${PASSWORD} staple` });
    expect(await codeOf(device.tryPin(staff, change.pin))).toBe('pin_unusable');
  });
});

test('an invitation can be accepted on the device, with a name', async () => {
  const { owner, device } = await counter();
  const email = newEmail();
  await owner.ok.post('/staff-invites', { email });
  const { body } = await device.post('/auth/redeem', {
    token: mailedToken(backend, email),
    name: 'Bo',
  });
  expect(await clientWith(backend, body).ok.get('/me')).toMatchObject({
    name: 'Bo',
    device_id: device.id,
  });
});
