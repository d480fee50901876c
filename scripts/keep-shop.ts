// npm run keep-shop: stores a sample shop as this release keeps it, on both engines, with what the
// release answers about it. It needs TEST_DATABASE_URL and pg_dump.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { addDays, dayIn } from '@optical-shop/domain/days';
import { orderNoOf, type Shop } from '@optical-shop/domain/shops';
import { databaseFile } from '../backend/installation/data-folder';
import { createPostgresDatabase } from '../backend/testing/postgres';
import { signInToApi, type ShopApi } from '../e2e/support/api';
import { credentialsIn, runCli, startServer, tempFolder } from '../e2e/support/program';
import manifest from '../package.json' with { type: 'json' };

const ORDERS = 120;
const RANGE = `from=${addDays(dayIn('UTC'), -30)}&to=${dayIn('UTC')}`;
const LISTS = ['tax-rates', 'suppliers', 'supplier-orders', 'support-tickets'];
/** The ages of debts depend on the day on which they are asked for. */
const PASSING = new Set(['not_yet_due', 'days_1_30', 'days_31_60', 'over_60']);

type Listed = { items: { id: string; customer_id: string; [field: string]: unknown }[] };

async function run(...words: string[]): Promise<string> {
  const { code, stdout, stderr } = await runCli(words);
  if (code !== 0) throw new Error(stderr);
  return stdout;
}

/** An order of each kind with its customer, a quote, a doctor, an item, and the reports. */
async function pathsOf({ ok }: ShopApi): Promise<string[]> {
  const list = async (path: string): Promise<Listed['items']> => (await ok.get<Listed>(path)).items;
  const orders = await list('/orders?limit=200');
  const kinds = ['payer', 'returned', 'walk_in', 'contact_prescription_id', 'pairs_at_lab'];
  const chosen = kinds.flatMap((kind) => orders.find((order) => order[kind]) ?? []);
  const customers = chosen.filter(({ walk_in }) => !walk_in).map((order) => order.customer_id);
  const first = async (path: string): Promise<string> => (await list(path))[0]?.id ?? '';
  return [
    '/shops/current',
    ...LISTS.map((name) => `/${name}`),
    `/till-closings?${RANGE}`,
    ...chosen.map(({ id }) => `/orders/${id}`),
    ...customers.flatMap((id) => [`/customers/${id}`, `/customers/${id}/prescriptions`]),
    `/quotes/${await first('/quotes')}`,
    `/doctors/${await first('/doctors')}/payouts`,
    `/stock-movements?item_id=${await first('/inventory-items')}`,
    ...['sales', 'inventory', 'doctors', 'customers'].map((name) => `/reports/${name}?${RANGE}`),
  ];
}

const dataDir = tempFolder();
const credentials = credentialsIn(await run('demo', '--orders', `${ORDERS}`, '--data', dataDir));
const server = await startServer({ dataDir });
const owner = await signInToApi(server.url, credentials);
await owner.ok.post('/support-tickets', { subject: 'A sample', message: 'A sample question' });
const answers: Record<string, unknown> = {};
for (const path of await pathsOf(owner)) answers[path] = await owner.ok.get(path);
const shop = await owner.ok.get<Shop>('/shops/current');
await server.stop();
// Read before the move, which marks the file as left behind.
const sqliteFile = readFileSync(databaseFile({ dataDir }));

const postgres = await createPostgresDatabase();
await run('move-to-postgres', postgres.url, '--data', dataDir);
const plain = ['--no-owner', '--no-privileges', '--rows-per-insert', '100', postgres.url];
// Lines that start with a backslash are for psql alone.
const dump = String(execFileSync('pg_dump', plain, { maxBuffer: Infinity })).replace(/^\\.*/gm, '');
await postgres.drop();

const kept = {
  about: 'A sample shop. Everyone in it is invented.',
  credentials,
  next_order_no: orderNoOf(shop.invoice_prefix, shop.next_invoice_no),
  answers,
};
const files = {
  json: JSON.stringify(kept, (name, value: unknown) => (PASSING.has(name) ? undefined : value), 2),
  'sqlite.gz': gzipSync(sqliteFile),
  'postgres.sql.gz': gzipSync(dump),
};
for (const [ending, content] of Object.entries(files)) {
  // A release's shop never changes, so an existing file is refused.
  writeFileSync(`e2e/cli/released/${manifest.version}.${ending}`, content, { flag: 'wx' });
}
