import type { Engine } from '../database';

export interface ColumnTypes {
  /** Text that is compared or sorted: ids, days, instants and folded keys, in byte order. */
  key: string;
  bytes: string;
}

export const COLUMN_TYPES: Record<Engine, ColumnTypes> = {
  sqlite: { key: 'text', bytes: 'blob' },
  postgres: { key: 'text collate "C"', bytes: 'bytea' },
};

/** SQL for both engines. */
export type SchemaChange = (types: ColumnTypes, engine: Engine) => string;
