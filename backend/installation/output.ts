/** How much may wait for a reader that has stopped reading. */
const LONGEST_BACKLOG = 2 ** 20;

let write = (line: string): void => {
  if (process.stdout.writableLength < LONGEST_BACKLOG) process.stdout.write(`${line.trimEnd()}\n`);
};

/** For a running server, which must neither wait for its output nor hoard it. */
export function print(line: string): void {
  write(line);
}

/** For a thread, which hands its lines to the main one. */
export function printThrough(handOver: (line: string) => void): void {
  write = handOver;
}

/** A closed pipe, a full disk or a terminal that has gone then loses lines, and nothing else. */
export function surviveLostOutput(): void {
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);
  // Node undoes what nohup sets, so the hang-up has to be ignored here.
  process.on('SIGHUP', () => undefined);
}
