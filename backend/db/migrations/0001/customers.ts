import type { SchemaChange } from '../column-types';

export const customers: SchemaChange = ({ key }) => `
create table customers (
  id ${key} not null primary key,
  shop_id ${key} not null references shops (id),
  name text not null,
  sort_key ${key} not null,
  search_key ${key} not null,
  phone text,
  phone_key ${key},
  contact_id ${key} references customers (id),
  email text,
  birth_date ${key},
  gender text,
  notes text,
  eye_test_due ${key},
  active integer not null,
  new_on ${key},
  created_at ${key} not null,
  updated_at ${key} not null,
  check ((phone is null) <> (contact_id is null))
);
create unique index customers_phone on customers (shop_id, phone_key);
create index customers_a_to_z on customers (shop_id, sort_key, id, search_key, active, eye_test_due);
create index customers_family on customers (contact_id) where contact_id is not null;

create table doctors (
  id ${key} not null primary key,
  shop_id ${key} not null references shops (id),
  name text not null,
  sort_key ${key} not null,
  search_key ${key} not null,
  clinic text,
  phone text,
  registration_no text,
  commission_pct double precision not null check (commission_pct between 0 and 100),
  active integer not null,
  created_at ${key} not null
);
create index doctors_a_to_z on doctors (shop_id, sort_key, id);

create table prescriptions (
  id ${key} not null primary key,
  shop_id ${key} not null references shops (id),
  customer_id ${key} not null references customers (id),
  doctor_id ${key} references doctors (id),
  date ${key} not null,
  expires_on ${key},
  r_sph double precision,
  r_cyl double precision,
  r_axis integer,
  r_add double precision,
  r_pd double precision,
  r_prism double precision,
  r_base text,
  l_sph double precision,
  l_cyl double precision,
  l_axis integer,
  l_add double precision,
  l_pd double precision,
  l_prism double precision,
  l_base text,
  pd double precision,
  near_pd double precision,
  notes text,
  created_at ${key} not null
);
create index prescriptions_of_customer on prescriptions (customer_id, date, id);
create index prescriptions_of_doctor on prescriptions (doctor_id) where doctor_id is not null;
`;
