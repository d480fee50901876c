import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';

export interface Database {
  engine: Engine;
  /** For single reads. On SQLite, using it inside `write` would wait for ever. */
  db: Db;
  /** All of the work or none, synced to disk before it resolves. */
  write<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /**
   * Long work that is safe to repeat. Its many writes are on the disk only once it resolves.
   * Servers that share the database take turns at work of one name.
   */
  inSteps<Result>(
    name: string,
    work: (write: Database['write']) => Promise<Result>,
  ): Promise<Result>;
  /** A consistent read-only view, for long reads that must not hold up the tills. */
  snapshot<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** The same for an export, which waits for other exports and never makes a report wait. */
  longSnapshot<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Runs several statements, which have no parameters, on `db`. */
  runScript(db: Db, script: string): Promise<void>;
  /** Tells the query planner that tables have grown. */
  refreshStatistics(): Promise<void>;
  close(): Promise<void>;
}
