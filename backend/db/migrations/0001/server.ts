import type { SchemaChange } from '../column-types';

export const server: SchemaChange = ({ key }) => `
create table server_secrets (
  name ${key} not null primary key,
  value text not null
);
create table idempotency_keys (
  user_id ${key} not null references users (id),
  path ${key} not null,
  key ${key} not null,
  request_hash text not null,
  answer text,
  created_at ${key} not null,
  primary key (user_id, path, key)
);
`;
