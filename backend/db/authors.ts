import type { Author } from '@optical-shop/domain/authors';
import { sql, type RawBuilder } from 'kysely';

export type WithAuthor<Row> = Row & Author;

/** What a joined row of `users` is called: by name, or else by e-mail address. */
export function shownName(users = 'users'): RawBuilder<string> {
  return sql`coalesce(${sql.ref(`${users}.name`)}, ${sql.ref(`${users}.email`)})`;
}

/** For a query that has joined `users` on `created_by`. */
export const AUTHOR = [
  'users.email as created_by_email',
  shownName().as('created_by_name'),
] as const;

/** For an entry that the caller has just made. */
export function authorOf({ user }: { user: { email: string; name: string | null } }): Author {
  return { created_by_email: user.email, created_by_name: user.name ?? user.email };
}
