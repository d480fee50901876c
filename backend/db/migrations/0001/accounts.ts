import type { SchemaChange } from '../column-types';

export const accounts: SchemaChange = ({ key, bytes }) => `
create table shops (
  id ${key} not null primary key,
  name text not null,
  address text not null,
  phone text not null,
  tax_id text,
  currency text not null,
  tax_rate double precision not null check (tax_rate between 0 and 100),
  invoice_prefix text not null,
  next_invoice_no bigint not null check (next_invoice_no >= 1),
  orders_taken bigint not null default 0,
  logo_url text,
  time_zone text not null,
  country text not null,
  is_sample integer not null default 0,
  created_at ${key} not null
);
create table shop_logos (
  shop_id ${key} not null primary key references shops (id),
  media_type text not null,
  content ${bytes} not null
);
create table users (
  id ${key} not null primary key,
  email ${key} not null unique,
  password_hash text,
  verified_at ${key},
  created_at ${key} not null
);
create table members (
  user_id ${key} not null primary key references users (id),
  shop_id ${key} not null references shops (id),
  role text not null check (role in ('owner', 'staff')),
  active integer not null,
  invited_email text not null,
  created_at ${key} not null
);
create index members_of_shop on members (shop_id);
create table sign_ins (
  id ${key} not null primary key,
  user_id ${key} not null references users (id),
  created_at ${key} not null
);
create index sign_ins_of_user on sign_ins (user_id);
create table refresh_tokens (
  token_hash ${key} not null primary key,
  sign_in_id ${key} not null references sign_ins (id) on delete cascade,
  generation integer not null,
  created_at ${key} not null
);
create index refresh_tokens_of_sign_in on refresh_tokens (sign_in_id, generation);
create table mailed_links (
  id ${key} not null primary key,
  token_hash ${key} not null unique,
  purpose text not null check (purpose in ('confirm', 'magic', 'reset', 'invite')),
  email ${key} not null,
  password_hash text,
  shop_id ${key} references shops (id),
  role text check (role in ('owner', 'staff')),
  created_by ${key} references users (id),
  created_at ${key} not null,
  expires_at ${key} not null
);
create unique index one_invite_per_address on mailed_links (shop_id, email);
create index mailed_links_to_address on mailed_links (email);
create table support_tickets (
  id ${key} not null primary key,
  shop_id ${key} not null references shops (id),
  user_id ${key} not null references users (id),
  subject text not null,
  message text not null,
  app_info text not null,
  status text not null check (status in ('open', 'answered', 'closed')),
  reply text,
  created_at ${key} not null
);
create index tickets_of_shop on support_tickets (shop_id, id);
`;
