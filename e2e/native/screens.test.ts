import { readdirSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startBackend } from '../../backend/testing/backend';
import { addCustomer, addItem, addOrder, lineOf } from '../../backend/testing/records';
import { queryOfScreen } from '../../backend/testing/screen-queries';
import { exportedBundle, startApp } from './device';

const screens = readdirSync(new URL('../../frontend/app', import.meta.url), { recursive: true })
  .map((file) => String(file).replaceAll('\\', '/'))
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+/.test(file));

let backend, owner, newcomer;
/** For each `[id]` route, by its folder: a record, and a text that its screen must show. */
let records;
/** Kept for the second platform, since a shop has one open count. */
const queries = {};

beforeAll(async () => {
  backend = await startBackend();
  owner = await backend.openShop();
  const customer = await addCustomer(owner);
  const item = await addItem(owner);
  const order = await addOrder(owner, { customer_id: customer.id, lines: [lineOf(item)] });
  records = {
    customers: { id: customer.id, shows: customer.name },
    inventory: { id: item.id, shows: item.name },
    orders: { id: order.id, shows: order.order_no },
  };
  newcomer = await backend.openShop();
  await backend.database.db.deleteFrom('members').where('user_id', '=', newcomer.user_id).execute();
});
afterAll(() => backend.close());

/** The real backend, except that the device's kept sign-in is renewed as this person's. */
function serverFor(person) {
  const renewed = () => JSON.stringify({ access_token: person.token(), refresh_token: 'kept' });
  return {
    inject: (request) =>
      request.url.endsWith('/auth/refresh')
        ? { statusCode: 200, headers: { 'content-type': 'application/json' }, body: renewed() }
        : backend.server.inject(request),
  };
}

describe.each([
  ['ios', 'tablet', { width: 1180, height: 820 }],
  ['android', 'phone', { width: 390, height: 844 }],
])('the exported %s bundle, on a %s', (platform, _, window) => {
  let bundle;
  beforeAll(() => void (bundle = exportedBundle(platform)));

  /** Starts the app from a link, and waits until it has drawn all that it asked for. */
  async function draw(path, person) {
    const stored = new Map([['device.server', 'http://shop.test']]);
    if (person) stored.set('user.me', JSON.stringify(await person.ok.get('/me')));
    const app = startApp(bundle, {
      platform,
      window,
      link: `opticalshop://${path}`,
      stored,
      keychain: new Map(person ? [['refresh-token', 'kept']] : []),
      server: person ? serverFor(person) : backend.server,
    });
    onTestFinished(app.stop);
    const headings = () =>
      app.texts().flatMap(({ text, role }) => (/^head/.test(role) ? [text] : []));
    const shown = () =>
      app
        .texts()
        .map(({ text }) => text)
        .join('\n');
    await expect.poll(() => headings().length + app.errors.length).toBeGreaterThan(0);
    for (let before; before !== shown() || app.pending.size > 0; await pause(150)) before = shown();
    app.stop();
    expect(app.errors).toEqual([]);
    return { headings: headings(), shown: shown() };
  }

  test.each(screens)('draws %s', async (file) => {
    const record = file.includes('[id]') ? records[file.split('/')[0]] : {};
    expect(record, `Add a record for ${file} above`).toBeDefined();
    const path = file.replace(/\(\w+\)\/|(index)?\.tsx$/g, '').replace('[id]', record.id);
    const person = file.includes('(auth)') ? undefined : path === 'shop-setup' ? newcomer : owner;

    const { headings, shown } = await draw(
      path + (queries[path] ??= await queryOfScreen(path, owner)),
      person,
    );
    expect(shown).not.toMatch(/This screen stopped working|Go to Home|Try again/);
    expect(shown).toContain(record.shows ?? '');
    // The guard sends someone who may not open a screen to Home, or to signing in.
    const isAtStart = person ? headings.includes('Home') : shown.includes('Sign in to your shop');
    expect(isAtStart).toBe(['', 'sign-in'].includes(path));
  });
});
