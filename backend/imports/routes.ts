import {
  IMPORT_KINDS,
  importProgressSchema,
  importQuery,
  importResultSchema,
  MAX_IMPORT_BYTES,
  type ImportKind,
  type ImportResult,
} from '@optical-shop/domain/imports';
import { onlyOnceInSteps } from '../http/idempotency';
import { whenCallerLeaves } from '../http/leaving';
import { callerOf, openRoute, shopRoute, whoseRequest, type Route } from '../http/route';
import { runImport } from './run-import';
import { unreadable } from './table';
import { inTurn, progressOf } from './turns';

function importRoute(kind: ImportKind): Route {
  return openRoute({
    method: 'POST',
    url: `/imports/${kind}`,
    summary: `Import ${kind} from a CSV or xlsx file, sent as application/octet-stream`,
    access: 'owner',
    status: 200,
    options: { bodyLimit: MAX_IMPORT_BYTES },
    query: importQuery,
    answer: importResultSchema,
    async run({ body: bytes, query: choices, dependencies, request, reply, language }) {
      const whose = whoseRequest(callerOf(request), language);
      if (!Buffer.isBuffer(bytes))
        throw unreadable(bytes === undefined ? 'empty_file' : 'unreadable_file');
      const left = whenCallerLeaves(reply);
      const answer = await inTurn(whose.shop.id, (progress) =>
        onlyOnceInSteps(dependencies.database, whose, request, () =>
          runImport(dependencies, whose, { kind, bytes, choices }, { progress, left }),
        ),
      );
      return answer as ImportResult;
    },
  });
}

export const importRoutes: Route[] = [
  ...IMPORT_KINDS.map(importRoute),
  shopRoute({
    method: 'GET',
    url: '/imports/progress',
    summary: 'Read how far the import or dry run under way has come',
    access: 'owner',
    answer: importProgressSchema,
    run: ({ shop }) => Promise.resolve(progressOf(shop.id)),
  }),
];
