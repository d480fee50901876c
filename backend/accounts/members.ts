import type { Member, MemberChange } from '@optical-shop/domain/accounts';
import type { Page, PageQuery } from '@optical-shop/domain/fields';
import type { SelectQueryBuilder } from 'kysely';
import { bit, type Bit } from '../db/columns';
import { fetchPage, mapPage } from '../http/paging';
import type { Tables } from '../db/tables';
import { found, Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { lockShop } from '../shops/lock-shop';
import { endSignInsOf } from './sign-ins';
import { renameUser } from './users';

type MemberRow = Omit<Member, 'active'> & { active: Bit };

function membersOf({
  db,
  shop,
}: Scope): SelectQueryBuilder<Tables, 'members' | 'users', MemberRow> {
  return db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.user_id')
    .selectAll('members')
    .select(['users.email', 'users.name'])
    .where('shop_id', '=', shop.id);
}

/** Deactivated members are listed too, since this is where they are brought back. */
export async function listMembers(scope: Scope, page: PageQuery): Promise<Page<Member>> {
  const rows = await fetchPage(membersOf(scope), { by: { email: 'text' }, direction: 'asc' }, page);
  return mapPage(rows, (row) => ({ ...row, active: row.active === 1 }));
}

export async function changeMember(
  scope: Scope,
  user_id: string,
  change: MemberChange,
): Promise<Member> {
  const { db } = scope;
  // Two owners who step down at once would each count on the other.
  await lockShop(scope);
  const member = found(await membersOf(scope).where('user_id', '=', user_id).executeTakeFirst());
  const { role = member.role, active = member.active === 1, name = member.name } = change;
  if (name !== member.name) await renameUser(db, user_id, name);
  await db
    .updateTable('members')
    .set({ role, active: bit(active) })
    .where('user_id', '=', user_id)
    .execute();

  const owners = membersOf(scope).where('role', '=', 'owner').where('active', '=', 1);
  if (!(await owners.executeTakeFirst())) throw new Refusal(409, 'last_owner');

  if (!active) await endSignInsOf(db, user_id);
  if (!active || role !== 'owner') {
    // An invitation that a former owner sent would be their way back in.
    await db.deleteFrom('mailed_links').where('created_by', '=', user_id).execute();
  }
  return { ...member, role, active, name };
}
