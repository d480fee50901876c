import { describe, expect, test } from 'vitest';
import { TABLES } from '../db/tables';
import { openBusyShop, ROUTE_EXAMPLES } from '../testing/route-examples';
import { exampleFor, fieldsOf, ROUTES, send, valueAt, withValueAt } from '../testing/route-walk';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();

// Who may do what is stated here again, so that a slip in a route's own `access` shows.
const PUBLIC = /^GET \/health$|^POST \/auth\//;
const OWNER_ONLY = [
  /\/(merge|payouts|earlier-orders)\b/,
  /^POST \/orders\/:id\/customer|^GET \/till-closings/,
  / \/backups|^PUT \/clock/,
  /^(POST|PATCH|DELETE) \/(inventory-items|tax-rates|stock-(?!counts\/:id\/(scans|items))|shops\/current)/,
  / \/(supplier|reorder-list)/,
  / \/(members|shared-devices|staff-invites|reports|imports|exports)/,
  /\/(returns|credits|earnings)(\/:id\/undo)?$/,
];

const guarded = ROUTES.filter(({ name }) => !PUBLIC.test(name));
const ofShops = guarded.filter(({ access }) => access !== 'account');
const isOwnerOnly = ({ name }) => OWNER_ONLY.some((pattern) => pattern.test(name));
// `was` holds the values that a form began with. They and a pair's id are compared, and never looked up.
const idFields = (route) =>
  fieldsOf(route).filter((path) => /(?<!tax|pair|pairs\.0|^body\.was\..*)[._]id$/.test(path));

/** Every row that mentions a shop, as text. */
async function rowsOf({ shop }) {
  const tables = await Promise.all(
    TABLES.map((table) => backend.database.db.selectFrom(table).selectAll().execute()),
  );
  const rows = tables.flat().filter((row) => [row.shop_id, row.id].includes(shop.id));
  return rows.map((row) => JSON.stringify(row)).sort();
}

test('every example belongs to a route', () => {
  const names = ROUTES.map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(Object.keys(ROUTE_EXAMPLES)));
});

test.each(ROUTES)('$name accepts its example in testing/route-examples.ts', async (route) => {
  const example = await exampleFor(backend, route, await backend.openShop());
  const { status, text } = await send(backend, route, example);
  expect(status, text).toBeLessThan(300);
  expect(idFields(route).filter((path) => !valueAt(example, path))).toEqual([]);
});

describe('without a good token', () => {
  test.each(guarded)('$name answers 401', async (route) => {
    const owner = await backend.openShop();
    const example = await exampleFor(backend, route, owner);
    const deactivated = await backend.addMember(owner.shop, 'owner');
    await owner.ok.patch(`/members/${deactivated.user_id}`, { active: false });
    const unsigned = () => owner.token().replace(/[^.]+$/, '');
    for (const token of [undefined, () => 'nonsense', unsigned, deactivated.token])
      expect((await send(backend, route, { ...example, token })).status).toBe(401);
  });
});

describe('as staff', () => {
  async function sendAsStaff(route) {
    const owner = await openBusyShop(backend);
    const example = await exampleFor(backend, route, owner, await backend.addMember(owner.shop));
    return send(backend, route, example);
  }

  test.each(ofShops.filter(isOwnerOnly))('$name answers 403', async (route) => {
    expect(await sendAsStaff(route)).toEqual({
      status: 403,
      text: expect.stringContaining('owner_only'),
    });
  });

  test.each(ofShops.filter((route) => !isOwnerOnly(route)))(
    '$name works, and tells no cost',
    async (route) => {
      const { status, text } = await sendAsStaff(route);
      expect(status, text).toBeLessThan(300);
      expect(text).not.toMatch(/cost|stock_value/i);
    },
  );
});

describe('beside another shop', () => {
  test.each(ofShops)('$name neither shows nor changes it', async (route) => {
    const [owner, neighbour] = [await backend.openShop(), await openBusyShop(backend)];
    const ours = await exampleFor(backend, route, owner);
    const theirs = await exampleFor(backend, route, neighbour);
    const before = await rowsOf(neighbour);
    const answers = [];

    // Each id alone, and then all of them together.
    const ids = idFields(route);
    for (const paths of [...ids.map((path) => [path]), ...(ids.length > 1 ? [ids] : [])]) {
      const request = paths.reduce(
        (so, path) => withValueAt(so, path, valueAt(theirs, path)),
        ours,
      );
      const { status, text } = await send(backend, route, request);
      const isEmptyList = paths[0].startsWith('query') && text.includes('"items":[]');
      expect(isEmptyList ? 404 : status, `${paths}: ${text}`).toBe(404);
      answers.push(text);
    }
    for (const query of [ours.query, ...(ids.length > 0 && ours.query ? [{}] : [])])
      answers.push((await send(backend, route, { ...ours, query })).text);

    const theirIds = before.flatMap((row) => JSON.parse(row).id ?? []);
    expect(theirIds.filter((id) => answers.join().includes(id))).toEqual([]);
    expect(await rowsOf(neighbour)).toEqual(before);
  });

  const summaries = ofShops.filter(({ method, params }) => method === 'GET' && !params);
  test.each(summaries)('$name answers the same after it trades', async (route) => {
    const example = await exampleFor(backend, route, await openBusyShop(backend));
    const before = await send(backend, route, example);
    await openBusyShop(backend);
    expect(await send(backend, route, example)).toEqual(before);
  });
});
