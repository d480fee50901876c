import { newId } from '../db/columns';
import { buildServer } from '../server/build-server';
import { openTestDatabase } from './database';
import { SHOP_DEFAULTS } from './shop-defaults';
import { standInBackups } from './upkeep';

/** The real backend on an empty database. Mail is kept in `letters`. */
export async function startBackend(settings = {}) {
  const database = await openTestDatabase();
  const letters = [];
  const server = await buildServer({
    database,
    mailer: { delivery: 'outbox', send: async (letter) => void letters.push(letter) },
    publicUrl: () => 'http://shop.test',
    trustsFirstAccount: false,
    backups: standInBackups,
    log: true,
    ...settings,
  });
  await server.ready();

  /** Each call answers `{ status, body, headers }`; `ok.…` answers the body or throws. */
  function clientFor(token = () => undefined) {
    const send = async (method, url, payload, headers = {}) => {
      const bearer = token() && { authorization: `Bearer ${token()}` };
      const reply = await server.inject({
        method,
        url,
        payload,
        headers: { ...bearer, ...headers },
      });
      const isJson = String(reply.headers['content-type']).includes('json');
      return {
        status: reply.statusCode,
        body: isJson ? reply.json() : reply.body,
        headers: reply.headers,
      };
    };
    const succeed = async (...request) => {
      const { status, body } = await send(...request);
      if (status >= 400)
        throw new Error(`${request[0]} ${request[1]}: ${status} ${JSON.stringify(body)}`);
      return body;
    };
    const verbs = (call) => ({
      get: (url, headers) => call('GET', url, undefined, headers),
      post: (url, body, headers) => call('POST', url, body, headers),
      put: (url, body, headers) => call('PUT', url, body, headers),
      patch: (url, body, headers) => call('PATCH', url, body, headers),
      delete: (url, headers) => call('DELETE', url, undefined, headers),
    });
    return { send, ...verbs(send), ok: verbs(succeed) };
  }

  /** Written straight to the tables, since hashing a password for every test is slow. */
  async function addMember(shop, role = 'staff') {
    const [user_id, sid, created_at] = [newId(), newId(), new Date().toISOString()];
    const email = `${role}-${user_id.slice(-8)}@example.com`;
    await database.write(async (db) => {
      await db
        .insertInto('users')
        .values({ id: user_id, email, verified_at: created_at, created_at })
        .execute();
      await db
        .insertInto('members')
        .values({ user_id, shop_id: shop.id, role, active: 1, invited_email: email, created_at })
        .execute();
      await db.insertInto('sign_ins').values({ id: sid, user_id, created_at }).execute();
    });
    // Signed anew for each call, so that a test may move the clock.
    const token = () => server.jwt.sign({ sub: user_id, sid, shop_id: shop.id, role });
    return { ...clientFor(token), token, user_id, email, shop };
  }

  /** A new shop, and a client signed in as its owner. */
  async function openShop(overrides = {}) {
    const shop = {
      id: newId(),
      ...SHOP_DEFAULTS,
      next_invoice_no: 1,
      created_at: new Date().toISOString(),
      ...overrides,
    };
    await database.db.insertInto('shops').values(shop).execute();
    return addMember(shop, 'owner');
  }

  async function close() {
    await server.close();
    await database.close();
  }

  return {
    server,
    database,
    letters,
    anonymous: clientFor(),
    clientFor,
    openShop,
    addMember,
    close,
  };
}
