import type { SchemaChange } from '../column-types';

const ADD = 'insert into customer_search (rowid, search_key) values (new.rowid, new.search_key)';
const REMOVE =
  "insert into customer_search (customer_search, rowid, search_key) values ('delete', old.rowid, old.search_key)";

/**
 * SQLite answers `like '%…%'` from an index of every three letters. It points at rowids, which
 * `vacuum` keeps in a table that has an index. PostgreSQL's equal needs an extension, so it scans.
 */
export const customerSearch: SchemaChange = (_, engine) =>
  engine === 'postgres'
    ? 'create view customer_search as select search_key, id, shop_id from customers;'
    : `
create virtual table customer_search using fts5 (
  search_key, id unindexed, shop_id unindexed,
  content = customers, tokenize = trigram, detail = none, columnsize = 0
);
create trigger customer_added after insert on customers begin ${ADD}; end;
create trigger customer_removed after delete on customers begin ${REMOVE}; end;
create trigger customer_rekeyed after update of search_key on customers
  begin ${REMOVE}; ${ADD}; end;
`;
