import type { FileHandle } from 'node:fs/promises';
import type { OutgoingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { whenCallerLeaves } from './leaving';

/** A file of any size, which is closed when the answer ends. */
interface OpenFile {
  file: FileHandle;
  /** Not called for a download that was broken off. */
  whenSent: () => void;
}

/** An answer that is a file rather than JSON. */
export class FileAnswer {
  constructor(
    readonly mediaType: string,
    readonly content: string | Buffer | Readable | OpenFile,
    /** Set to have it downloaded. */
    readonly name?: string,
  ) {}
}

export function sendFile(reply: FastifyReply, answer: FileAnswer): FastifyReply | Promise<void> {
  const { mediaType, content, name } = answer;
  if (name) void reply.header('content-disposition', `attachment; filename="${name}"`);
  void reply.type(mediaType);
  const isOpenFile = typeof content === 'object' && 'file' in content;
  return isOpenFile ? sendOpenFile(reply, content) : reply.send(content);
}

/** Through one buffer. A stream takes a new one for each piece, and leaves the server 25 MB larger. */
async function sendOpenFile(reply: FastifyReply, { file, whenSent }: OpenFile): Promise<void> {
  const left = whenCallerLeaves(reply);
  const { raw } = reply.hijack();
  const send = (bytes: Buffer): Promise<void> =>
    new Promise((resolve, reject) => {
      left.throwIfAborted();
      left.onabort = reject;
      raw.write(bytes, (error) => (error ? reject(error) : resolve()));
    });
  try {
    raw.writeHead(reply.statusCode, reply.getHeaders() as OutgoingHttpHeaders);
    const buffer = Buffer.alloc(2 ** 18);
    for (let read = await file.read(buffer); read.bytesRead > 0; read = await file.read(buffer))
      await send(buffer.subarray(0, read.bytesRead));
    raw.end();
    whenSent();
  } catch {
    // The caller sees a download that broke off, which is all that can still be said.
    if (!raw.writableEnded) raw.destroy();
  } finally {
    await file.close();
  }
}
