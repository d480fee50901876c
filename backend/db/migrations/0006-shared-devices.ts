import type { Migration } from './migration';

/** Members' names, and the devices on which they switch by PIN. */
export const sharedDevices: Migration = ({ run, types: { key } }) =>
  run(`
alter table users add column name text;
create table shared_devices (
  id ${key} not null constraint devices_key primary key,
  shop_id ${key} not null constraint devices_shop references shops (id),
  name text not null,
  token_hash ${key} not null constraint devices_token unique,
  created_at ${key} not null,
  last_used_at ${key} not null
);
create table pins (
  user_id ${key} not null constraint pins_key primary key constraint pins_user references users (id) on delete cascade,
  pin_hash text not null,
  digits integer not null,
  wrong_tries integer not null
);
alter table sign_ins add column device_id ${key}
  constraint sign_ins_device references shared_devices (id) on delete cascade;
alter table sign_ins add column locks_at ${key};
create index sign_ins_of_device on sign_ins (device_id);
`);
