import type { Socket } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db } from './database';
import { FailingCursor } from './postgres-cursor';
import type { Tables } from './tables';

/** In milliseconds. */
export interface PoolLimits {
  size: number;
  /** For a free connection, or a new one. */
  queue: number;
  timeouts?: {
    /** PostgreSQL ends a transaction whose client has gone quiet, and so frees its locks. */
    idleTransaction: number;
    statement: number;
    /** We give up on a connection that PostgreSQL has gone quiet on. */
    silence: number;
  };
}

const CLOSING_MS = 1000;

export function openPool(url: string, limits: PoolLimits): { db: Db; close(): Promise<void> } {
  const { size, queue, timeouts } = limits;
  // Amounts and their sums arrive as text unless told otherwise.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  // A restart of PostgreSQL breaks every connection. The query under way reports it, and the pool
  // reconnects; an error event that nobody hears would end the process.
  const ignore = (): void => undefined;
  const sockets = new Set<Socket>();

  async function prepare(client: pg.ClientBase): Promise<void> {
    client.on('error', ignore);
    const socket = (client as pg.Client).connection.stream as Socket;
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    if (!timeouts) return;
    socket.setTimeout(timeouts.silence, () => socket.destroy());
    // Not as start-up parameters, which PgBouncer refuses.
    await client.query(`
      set statement_timeout = ${timeouts.statement};
      set idle_in_transaction_session_timeout = ${timeouts.idleTransaction}`);
  }

  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: size,
    connectionTimeoutMillis: queue,
    keepAlive: true,
    onConnect: prepare,
  }).on('error', ignore);

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool, cursor: FailingCursor }) });
  return {
    db,
    /** The pool would wait for every query, also for one that will never be answered. */
    async close() {
      await Promise.race([db.destroy(), pause(CLOSING_MS, undefined, { ref: false })]);
      for (const socket of sockets) socket.destroy();
    },
  };
}
