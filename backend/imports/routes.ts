import {
  importQuery,
  importResultSchema,
  MAX_IMPORT_BYTES,
  type ImportKind,
} from '@optical-shop/domain/imports';
import { shopRoute, type Route } from '../http/route';
import { customerImporter } from './customers';
import type { Importer } from './importer';
import { itemImporter } from './items';
import { readFile, takeIn } from './run-import';
import { unreadable } from './table';

function importRoute<Entry extends object>(kind: ImportKind, importer: Importer<Entry>): Route {
  return shopRoute({
    method: 'POST',
    url: `/imports/${kind}`,
    summary: `Import ${kind} from a CSV or xlsx file, sent as application/octet-stream`,
    access: 'owner',
    status: 200,
    options: { bodyLimit: MAX_IMPORT_BYTES },
    query: importQuery,
    answer: importResultSchema,
    async prepare(scope, { body, query }) {
      if (!Buffer.isBuffer(body))
        throw unreadable(body === undefined ? 'empty_file' : 'unreadable_file');
      return readFile(scope, kind, importer, body, query);
    },
    run(scope, { prepared, query, dependencies: { database }, afterCommit }) {
      const isDry = query.dry_run === true;
      if (!isDry && database.engine === 'sqlite') afterCommit(() => database.refreshStatistics());
      return takeIn(scope, importer, prepared, { engine: database.engine, isDry });
    },
  });
}

export const importRoutes: Route[] = [
  importRoute('customers', customerImporter),
  importRoute('items', itemImporter),
];
