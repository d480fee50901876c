import type { Socket } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Db } from './database';
import { FailingCursor } from './postgres-cursor';
import { statementNameOf } from './prepared-query';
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
/** A new connection has to learn the tables and plan each statement, which a sale would wait for. */
const KEPT_IDLE_MS = 30 * 60_000;
/** Keeps a firewall from forgetting an idle connection, and finds one that has died. */
const PROBE_AFTER_MS = 30_000;

function socketOf(client: pg.ClientBase): Socket {
  return (client as pg.Client).connection.stream as Socket;
}

/** A pooler such as PgBouncer greets with a made-up process id, and may not keep statements. */
async function keepsStatements(client: pg.ClientBase): Promise<boolean> {
  const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
  return 'processID' in client && client.processID === rows[0]?.pid;
}

/** A long read awaits `giveWay` before each batch of its rows is used. */
export function openPool(
  url: string,
  limits: PoolLimits,
  giveWay?: () => Promise<unknown>,
): { db: Db; close(): Promise<void> } {
  const { size, queue, timeouts } = limits;
  // Amounts and their sums arrive as text unless told otherwise.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  // A restart of PostgreSQL breaks every connection. The query under way reports it, and the pool
  // reconnects; an error event that nobody hears would end the process.
  const ignore = (): void => undefined;
  const sockets = new Set<Socket>();
  const keepingStatements = new WeakSet<pg.ClientBase>();

  async function prepare(client: pg.ClientBase): Promise<void> {
    client.on('error', ignore);
    const socket = socketOf(client);
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    socket.setTimeout(timeouts?.silence ?? 0).on('timeout', () => socket.destroy());
    if (await keepsStatements(client)) keepingStatements.add(client);
    if (!timeouts) return;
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
    idleTimeoutMillis: KEPT_IDLE_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_AFTER_MS,
    onConnect: prepare,
  }).on('error', ignore);

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    socketOf(client).setTimeout(timeouts?.silence ?? 0);
    const query = (text: string | pg.Submittable, values?: unknown[]): unknown => {
      if (typeof text !== 'string') return client.query(text);
      const name = keepingStatements.has(client) ? statementNameOf(text) : undefined;
      return client.query({ name, text, values });
    };
    return {
      query: query as PostgresPoolClient['query'],
      release(isBroken) {
        socketOf(client).setTimeout(0);
        client.release(isBroken);
      },
    };
  }

  class Cursor<Row> extends FailingCursor<Row> {
    override async read(count: number): Promise<Row[]> {
      const rows = await super.read(count);
      if (rows.length === count) await giveWay?.();
      return rows;
    }
  }

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect, end: () => pool.end() },
      cursor: Cursor,
    }),
  });
  return {
    db,
    /** The pool would wait for every query, also for one that will never be answered. */
    async close() {
      await Promise.race([db.destroy(), pause(CLOSING_MS, undefined, { ref: false })]);
      for (const socket of sockets) socket.destroy();
    },
  };
}
