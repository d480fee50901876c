import { EventEmitter, once } from 'node:events';
import type { FileHandle } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { z } from 'zod';
import type { Engine } from '../db/database';
import { csvAnswer, namelessFile, tableText, type CsvColumns, type Records } from './csv';
import { whenCallerLeaves } from './leaving';
import { callerOf, openRoute, whoseRequest, type Route } from './route';
import type { Scope } from './scope';

const PIECE_BYTES = 2 ** 16;

interface Export<Query, Row> {
  url: string;
  summary: string;
  query?: z.ZodType<Query>;
  fileName: (query: Query) => string;
  columns: CsvColumns<NoInfer<Row>>;
  records: (scope: Scope, query: Query, engine: Engine) => Records<Row>;
}

/**
 * An owner's download of a long table. It is read in one snapshot, apart from the reports, and
 * sent while it is read. It stops when the reader leaves.
 */
export function exportRoute<Query, Row extends object>(table: Export<Query, Row>): Route {
  const { fileName, columns, records, ...declared } = table;
  return openRoute({
    ...declared,
    method: 'GET',
    access: 'owner',
    async run({ query, dependencies, request, reply, language }) {
      const whose = whoseRequest(callerOf(request), language);
      const left = whenCallerLeaves(reply);
      const content = await spooled(left, (append) =>
        dependencies.database.longSnapshot(async (db) => {
          left.throwIfAborted();
          const rows = records({ db, ...whose }, query, dependencies.database.engine);
          for await (const text of tableText(whose.shop.currency, rows, columns)) {
            left.throwIfAborted();
            await append(text);
          }
        }),
      );
      return csvAnswer(fileName(query), content);
    },
  });
}

/**
 * What `fill` appends, by way of a temporary file, so that a slow download holds neither memory nor
 * the database. A failure before the first piece is thrown, and a later one breaks the stream.
 */
async function spooled(
  left: AbortSignal,
  fill: (append: (text: string) => Promise<void>) => Promise<void>,
): Promise<Readable> {
  const file = await namelessFile();
  const news = new EventEmitter();
  let isOver = false;
  let appends = 0;
  const filling = fill(async (text) => {
    await file.appendFile(text);
    appends++;
    news.emit('change');
  }).finally(() => {
    isOver = true;
    news.emit('change');
  });
  const gone = left.aborted ? undefined : once(left, 'abort');
  void Promise.allSettled([filling, gone]).then(() => file.close());
  await once(news, 'change');
  if (appends === 0) await filling;

  async function* pieces(): AsyncGenerator<Buffer> {
    for (let position = 0; ;) {
      const [wasOver, seen] = [isOver, appends];
      const piece = await pieceAt(file, position);
      position += piece.length;
      if (piece.length > 0) yield piece;
      else if (wasOver) return filling;
      else if (!isOver && appends === seen) await once(news, 'change');
    }
  }
  return Readable.from(pieces(), { objectMode: false });
}

async function pieceAt(file: FileHandle, position: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read({ buffer: Buffer.alloc(PIECE_BYTES), position });
  return buffer.subarray(0, bytesRead);
}
