import { EXPORT_NAMES, IMPORT_KINDS } from '@optical-shop/domain/imports';
import { shopRoute, type Route } from '../http/route';
import { exportTable, importTemplate } from './exports';

export const exportRoutes: Route[] = [
  ...IMPORT_KINDS.map((kind) =>
    shopRoute({
      method: 'GET',
      url: `/imports/${kind}/template.csv`,
      summary: `Download a file to fill with ${kind}`,
      access: 'owner',
      run: (scope) => Promise.resolve(importTemplate(scope, kind)),
    }),
  ),
  ...EXPORT_NAMES.map((name) =>
    shopRoute({
      method: 'GET',
      url: `/exports/${name}`,
      summary: `Download all ${name} as CSV`,
      access: 'owner',
      snapshot: true,
      run: (scope) => exportTable(scope, name),
    }),
  ),
];
