import {
  DATED_EXPORTS,
  EXPORT_NAMES,
  exportRangeSchema,
  IMPORT_KINDS,
  type ExportName,
  type ExportRange,
  type ImportKind,
} from '@optical-shop/domain/imports';
import { csvFile } from '../http/csv';
import { exportRoute } from '../http/export-route';
import { shopRoute, type Route } from '../http/route';
import { customers, doctors, items, prescriptions } from './records';
import { recordsOf, type ExportTable } from './table';
import { orderLines, orders, payments } from './trade';

const TABLES: Record<ExportName, ExportTable> = {
  customers,
  prescriptions,
  doctors,
  items,
  orders,
  'order-lines': orderLines,
  payments,
};

/** Only the header, so that no made-up row can be imported by mistake. */
function templateRoute(kind: ImportKind): Route {
  const header = Object.keys(TABLES[kind].columns).filter(
    (name) => name !== 'active' && !name.endsWith('_key'),
  );
  return shopRoute({
    method: 'GET',
    url: `/imports/${kind}/template.csv`,
    summary: `Download a file to fill with ${kind}`,
    access: 'owner',
    run: ({ shop }) => Promise.resolve(csvFile(`${kind}-template`, shop.currency, [header])),
  });
}

function tableRoute(name: ExportName): Route {
  const table = TABLES[name];
  const isDated = DATED_EXPORTS.includes(name);
  const rangeOf = (query: ExportRange): ExportRange => (isDated ? query : {});
  return exportRoute<ExportRange, Record<string, unknown>>({
    url: `/exports/${name}`,
    summary: `Download all ${name.replace('-', ' ')}${isDated ? ', or those of a range,' : ''} as CSV`,
    query: isDated ? exportRangeSchema : undefined,
    fileName: (query) => [name, rangeOf(query).from, rangeOf(query).to].filter(Boolean).join('-'),
    columns: Object.fromEntries(Object.entries(table.columns).map(([at, [kind]]) => [at, kind])),
    records: (scope, query, engine) => recordsOf(table, scope, rangeOf(query), engine),
  });
}

export const exportRoutes: Route[] = [
  ...IMPORT_KINDS.map(templateRoute),
  ...EXPORT_NAMES.map(tableRoute),
];
