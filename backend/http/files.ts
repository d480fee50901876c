import type { Readable } from 'node:stream';

/** An answer that is a file rather than JSON. */
export class FileAnswer {
  constructor(
    readonly mediaType: string,
    readonly content: string | Buffer | Readable,
    /** Set to have it downloaded. */
    readonly name?: string,
  ) {}
}
