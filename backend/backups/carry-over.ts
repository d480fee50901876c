// Going back to an earlier database must not bring back who could get in then, nor issue a number
// twice. Either database may be an older release's, so rows are read whole.
import { sql, type Selectable } from 'kysely';
import type { Database, Db } from '../db/database';
import { migrate } from '../db/migrate';
import type { Tables } from '../db/tables';

/** Every counter of numbered documents is a column of `shops` that is named so. */
export const NUMBER_SERIES = /^next_\w+_no$/;

type Rows<Table extends keyof Tables> = Selectable<Tables[Table]>[];

/** What could be read of the database that is being left. */
export interface Leaving {
  shops?: Rows<'shops'>;
  users?: Rows<'users'>;
  members?: Rows<'members'>;
  orders?: { id: string; order_no: string }[];
}

/** Each part by itself, since a damaged database may still give up the others. */
export async function readLeaving(db: Db): Promise<Leaving> {
  const unread = (): undefined => undefined;
  return {
    shops: await db.selectFrom('shops').selectAll().execute().catch(unread),
    users: await db.selectFrom('users').selectAll().execute().catch(unread),
    members: await db.selectFrom('members').selectAll().execute().catch(unread),
    orders: await db.selectFrom('orders').select(['id', 'order_no']).execute().catch(unread),
  };
}

async function columnsOf(db: Db, table: keyof Tables): Promise<string[]> {
  const names = sql<{ name: string }>`select name from pragma_table_info(${table})`;
  return (await names.execute(db)).rows.map(({ name }) => name);
}

function only<Row extends object>(columns: string[], row: Row): Row {
  return Object.fromEntries(Object.entries(row).filter(([name]) => columns.includes(name))) as Row;
}

/** The series that have issued a number. */
function seriesOf(shop: object): [column: string, next: number][] {
  return Object.entries(shop).filter(([name, next]) => NUMBER_SERIES.test(name) && next > 1);
}

async function carrySeries(db: Db, shops: Rows<'shops'>): Promise<void> {
  for (const shop of shops) {
    for (const [column, next] of seriesOf(shop)) {
      await sql`update shops set ${sql.id(column)} = ${next}
        where id = ${shop.id} and ${sql.id(column)} < ${next}`.execute(db);
    }
  }
}

/** The password that was chosen last wins: the database being left may be the staler one. */
async function carryUsers(db: Db, users: Rows<'users'>, members: Rows<'members'>): Promise<void> {
  const columns = await columnsOf(db, 'users');
  const shops = await db.selectFrom('shops').select('id').execute();
  const belongsHere = (id: string): boolean =>
    members.some(({ user_id, shop_id }) => user_id === id && shops.some((s) => s.id === shop_id));
  await db.deleteFrom('users').where('verified_at', 'is', null).execute();

  for (const user of users.filter(({ verified_at }) => verified_at)) {
    const own = await db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', user.email)
      .executeTakeFirst();
    const { password_hash, password_set_at = null } = user;
    if (!own && belongsHere(user.id)) {
      await db.insertInto('users').values(only(columns, user)).execute();
    } else if (own?.id === user.id && (password_set_at ?? '') >= (own.password_set_at ?? '')) {
      const password = only(columns, { password_hash, password_set_at });
      await db.updateTable('users').set(password).where('id', '=', user.id).execute();
    }
  }
}

/** Each keeps the lesser of their rights in the two, since an owner can always give more. */
async function carryMembers(db: Db, members: Rows<'members'>): Promise<void> {
  const columns = await columnsOf(db, 'members');
  const users = await db.selectFrom('users').select('id').execute();
  const activeOwner = { role: 'owner', active: 1 } as const;

  for (const shop of await db.selectFrom('shops').select('id').execute()) {
    const team = members.filter(
      ({ shop_id, user_id }) => shop_id === shop.id && users.some(({ id }) => id === user_id),
    );
    for (const member of team) {
      const lesser = {
        user_id: member.user_id,
        ...(member.active === 0 && { active: member.active }),
        ...(member.role !== 'owner' && { role: member.role }),
      };
      await db
        .insertInto('members')
        .values(only(columns, member))
        .onConflict((conflict) => conflict.column('user_id').doUpdateSet(lesser))
        .execute();
    }

    const owner = await db
      .selectFrom('members')
      .select('user_id')
      .where((where) => where.and({ shop_id: shop.id, ...activeOwner }))
      .executeTakeFirst();
    if (owner) continue;
    // The shop changed hands in between.
    const heirs = team.filter(({ role, active }) => role === 'owner' && active === 1);
    for (const { user_id } of heirs) {
      await db.updateTable('members').set(activeOwner).where('user_id', '=', user_id).execute();
    }
  }
}

async function endEverySignIn(db: Db): Promise<void> {
  await db.deleteFrom('sign_ins').execute();
  // A device may have been withdrawn since, and a PIN changed or blocked.
  for (const table of ['shared_devices', 'pins'] as const) {
    if ((await columnsOf(db, table)).length > 0) await db.deleteFrom(table).execute();
  }
  // A link that was used or withdrawn since would work again.
  await db.deleteFrom('mailed_links').execute();
  await db.deleteFrom('server_secrets').where('name', '=', 'access_tokens').execute();
}

async function describeSetAside(db: Db, orders: Leaving['orders']): Promise<string> {
  if (!orders) return 'How many orders are being set aside is not known.';
  const kept = new Set((await db.selectFrom('orders').select('id').execute()).map(({ id }) => id));
  const lost = orders
    .filter(({ id }) => !kept.has(id))
    .map(({ order_no }) => order_no)
    .sort((one, other) => one.localeCompare(other, 'en', { numeric: true }));
  if (lost.length === 0) return 'No order is being set aside.';
  if (lost.length === 1) return `1 order is being set aside: ${lost[0]}.`;
  return `${lost.length} orders are being set aside: ${lost[0]} to ${lost.at(-1)}.`;
}

/** Brings into a SQLite database what must outlive the one it replaces. Answers what to print. */
export async function carryOver(database: Database, leaving: Leaving): Promise<string[]> {
  const { shops, users, members, orders } = leaving;
  const known = await columnsOf(database.db, 'shops');
  // Otherwise it stays as its own release left it, so that a shop can go back to that release.
  const needsUpdate = shops?.flatMap(seriesOf).some(([column]) => !known.includes(column));
  if (needsUpdate) await migrate(database);

  await database.write(async (db) => {
    await endEverySignIn(db);
    await carrySeries(db, shops ?? []);
    await carryUsers(db, users ?? [], members ?? []);
    await carryMembers(db, members ?? []);
  });
  return [
    await describeSetAside(database.db, orders),
    'Everyone is signed out, and mailed links and invitations no longer work.',
    'Shared devices, if there were any, must be marked again, and PINs chosen again.',
    shops?.length
      ? 'Invoices and other documents go on from the last number that was issued.'
      : 'The numbers issued since could not be read. Raise the next invoice number in Shop Profile.',
    users?.length && members?.length
      ? 'Passwords and deactivations are carried over.'
      : 'Passwords and deactivations since could not be read. Go through Staff, and change them again.',
    ...(needsUpdate ? ['The database was updated to this release, to hold those numbers.'] : []),
  ];
}
