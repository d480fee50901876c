import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';
import type { ReaderAnswer, ReaderQuestion } from './sqlite-reader';

/** The thread only passes rows on, and would otherwise grow to keep 48 MB for new objects. */
const resourceLimits = { maxYoungGenerationSizeMb: 3 };

interface Options {
  access?: 'read' | 'write';
  /** The thread ends, and gives back its 20 MB, once nothing was asked of it for so long. */
  idleMs?: number;
}

/** Runs Kysely's queries on the reader thread, one snapshot and one question at a time. */
export function readerDriver(
  file: string,
  script: URL,
  { access = 'read', idleMs }: Options = {},
): Driver {
  let thread: Worker | undefined;
  let idling: NodeJS.Timeout | undefined;
  let ended: Promise<unknown> = Promise.resolve();
  let lastAnswer: Promise<unknown> = Promise.resolve();
  let lastTurn: Promise<void> = Promise.resolve();
  let endTurn = (): void => undefined;

  async function ask(question: ReaderQuestion): Promise<ReaderAnswer> {
    // Started on first use, and again if it ever dies.
    thread ??= new Worker(script, { workerData: [file, access], resourceLimits }).on(
      'error',
      () => (thread = undefined),
    );
    thread.postMessage(question);
    const [answer] = (await once(thread, 'message')) as [ReaderAnswer];
    return answer;
  }

  function endThread(): void {
    if (!thread) return;
    thread.postMessage('close');
    ended = Promise.allSettled([ended, once(thread, 'exit')]).then(() => undefined);
    thread = undefined;
  }

  async function askInTurn<Row>(question: ReaderQuestion): Promise<QueryResult<Row>> {
    const asked = lastAnswer.then(() => ask(question));
    lastAnswer = asked.catch(() => undefined);
    const answer = await asked;
    if ('failure' in answer) throw Object.assign(new Error(), answer.failure);
    return { rows: answer.rows as Row[] };
  }

  const connection: DatabaseConnection = {
    executeQuery: ({ sql, parameters }) => askInTurn({ sql, parameters }),
    async *streamQuery<Row>({ sql, parameters }: CompiledQuery, chunkSize = 100) {
      await askInTurn({ sql, parameters, inTurns: true });
      const fetch = (): Promise<QueryResult<Row>> => askInTurn({ fetch: chunkSize });
      for (let coming: ReturnType<typeof fetch> | undefined = fetch(); coming;) {
        const chunk: QueryResult<Row> = await coming;
        // The thread reads the next rows while these are used, which may be the last that are wanted.
        coming = chunk.rows.length < chunkSize ? undefined : fetch();
        coming?.catch(() => undefined);
        yield chunk;
      }
    },
  };
  const run = async (sql: string): Promise<void> => {
    await connection.executeQuery(CompiledQuery.raw(sql));
  };

  return {
    init: () => Promise.resolve(),
    async acquireConnection() {
      const earlier = lastTurn;
      let release = (): void => undefined;
      lastTurn = new Promise((resolve) => (release = resolve));
      await earlier;
      clearTimeout(idling);
      endTurn = release;
      return connection;
    },
    releaseConnection() {
      if (idleMs !== undefined) idling = setTimeout(endThread, idleMs).unref();
      return Promise.resolve(endTurn());
    },
    beginTransaction: () => run('begin'),
    commitTransaction: () => run('commit'),
    rollbackTransaction: () => run('rollback'),
    async destroy() {
      endThread();
      await ended;
    },
  };
}
