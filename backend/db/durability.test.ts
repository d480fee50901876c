import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { withFile } from '../installation/sqlite-file';
import { connectSqlite } from './sqlite-connection';

test('the server and its copies ask for a sync that reaches the disk, on macOS too', () => {
  const folder = mkdtempSync(join(tmpdir(), 'optical-shop-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'shop.sqlite');
  const syncOf = (connection) => ({
    ...connection.prepare('pragma synchronous').get(),
    ...connection.prepare('pragma fullfsync').get(),
  });
  const server = connectSqlite(file, 'write');
  expect(syncOf(server)).toEqual({ synchronous: 2, fullfsync: 1 });
  expect(withFile(file, 'read', syncOf)).toEqual({ synchronous: 2, fullfsync: 1 });
  server.close();
});
