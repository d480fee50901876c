import type { Migration } from './migration';

/** What the watch on the clock and `restore` go by. Both take null for "not known". */
export const upkeep: Migration = ({ run, types: { key } }) =>
  run(`
alter table shops add column newest_entry_at ${key};
alter table users add column password_set_at ${key};
-- The stored answers lack today's fields, so a repeated request is told what it saved instead.
update idempotency_keys set request_hash = '';
`);
