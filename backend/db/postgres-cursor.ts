import type { PostgresCursor } from 'kysely';
import type { Connection } from 'pg';
import Cursor from 'pg-cursor';

/** Its published types call `submit` a field, which a subclass could not extend. */
const PlainCursor = Cursor as new <Row>(
  sql: string,
  parameters: unknown[],
) => PostgresCursor<Row> & { submit(connection: Connection): void };

/** pg-cursor waits for ever for a word from a connection that has ended. This one fails instead. */
export class FailingCursor<Row> extends PlainCursor<Row> {
  #connection?: Connection;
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

  override read(rows: number): Promise<Row[]> {
    return this.#unlessEnded(() => super.read(rows));
  }

  override close(): Promise<void> {
    return this.#unlessEnded(() => super.close()).finally(() =>
      this.#connection?.off('end', this.#onEnd),
    );
  }
}
