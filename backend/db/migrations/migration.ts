import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import type { ColumnTypes } from './column-types';
import type { CheckChanges } from './replace-checks';

export interface MigrationTools {
  /** The transaction. It knows no tables, since today's row types need not fit an older schema. */
  db: Kysely<unknown>;
  engine: Engine;
  types: ColumnTypes;
  /** Runs any number of statements. */
  run(script: string): Promise<void>;
  /** On SQLite this rebuilds the table, so make all of a table's changes in one call. */
  replaceChecks(table: string, changes: CheckChanges): Promise<void>;
  /** SQLite only. `edit` changes what stands between the brackets of `create table`. */
  rebuildTable(table: string, edit: (definition: string) => string): Promise<void>;
  /** For work that writes most rows of these tables, and needs none of their own indexes. */
  rewriting(tables: readonly string[], work: () => Promise<void>): Promise<void>;
  /** Tells the operator what a long step is doing. */
  progress(message: string): void;
}

/**
 * A step to the next format. All pending steps share one transaction, so throwing undoes them all.
 * Give each constraint a name, by which a later step can drop it.
 */
export type Migration = (tools: MigrationTools) => Promise<void>;
