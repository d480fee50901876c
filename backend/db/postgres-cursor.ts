import type { PostgresCursor } from 'kysely';
import type { Connection } from 'pg';
import Cursor from 'pg-cursor';

/** Its published types call `submit` a field, which a subclass could not extend. */
const PlainCursor = Cursor as new <Row>(
  sql: string,
  parameters: unknown[],
) => PostgresCursor<Row> & { submit(connection: Connection): void };

/**
 * pg-cursor waits for ever for a word from a connection that has ended. This one fails instead.
 * It also has PostgreSQL work out the next rows while the last are used.
 */
export class FailingCursor<Row> extends PlainCursor<Row> {
  #connection?: Connection;
  #coming?: Promise<Row[]>;
  #hasEnded = false;
  #failWaiter?: (error: Error) => void;

  readonly #onEnd = (): void => {
    this.#hasEnded = true;
    this.#failWaiter?.(new Error('Connection terminated during a long read'));
  };

  #unlessEnded<Result>(work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.#failWaiter = reject;
      if (this.#hasEnded) this.#onEnd();
      else work().then(resolve, reject);
    });
  }

  override submit(connection: Connection): void {
    this.#connection = connection.once('end', this.#onEnd);
    super.submit(connection);
  }

  override async read(count: number): Promise<Row[]> {
    const fetch = (): Promise<Row[]> => this.#unlessEnded(() => super.read(count));
    const rows = await (this.#coming ?? fetch());
    this.#coming = rows.length < count ? Promise.resolve([]) : fetch();
    this.#coming.catch(() => undefined);
    return rows;
  }

  override async close(): Promise<void> {
    try {
      // After a failure there is nothing to close, and PostgreSQL's last word may have passed.
      const [ahead] = await Promise.allSettled([this.#coming]);
      if (ahead.status === 'fulfilled') await this.#unlessEnded(() => super.close());
    } finally {
      this.#connection?.off('end', this.#onEnd);
    }
  }
}
