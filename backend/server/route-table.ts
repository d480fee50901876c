import { sql } from 'kysely';
import { z } from 'zod';
import { accountRoutes } from '../accounts/routes';
import { backupRoutes } from '../backups/routes';
import { clockRoutes } from '../clock/routes';
import { bookRoutes } from '../books/routes';
import { countRoutes } from '../counts/routes';
import { customerRoutes } from '../customers/routes';
import { payoutRoutes } from '../doctors/payout-routes';
import { doctorRoutes } from '../doctors/routes';
import { exportRoutes } from '../exports/routes';
import { importRoutes } from '../imports/routes';
import { inventoryRoutes } from '../inventory/routes';
import { courseRoutes } from '../orders/course-routes';
import { orderRoutes } from '../orders/routes';
import { paymentRoutes } from '../payments/routes';
import { prescriptionRoutes } from '../prescriptions/routes';
import { recallRoutes } from '../recalls/routes';
import { quoteRoutes } from '../quotes/routes';
import { reportRoutes } from '../reports/routes';
import { shopRoutes } from '../shops/routes';
import { supplierRoutes } from '../suppliers/routes';
import { supportRoutes } from '../support/routes';
import { taxRoutes } from '../taxes/routes';
import { openRoute, type Route } from '../http/route';

const health = openRoute({
  method: 'GET',
  url: '/health',
  summary: 'Whether the server and its database answer',
  access: 'public',
  answer: z.object({ status: z.literal('ok') }),
  async run({ dependencies }) {
    await sql`select 1`.execute(dependencies.database.db);
    return { status: 'ok' as const };
  },
});

/** Every route of the API. The access and bad-input tests walk this list. */
export const ROUTE_TABLE: readonly Route[] = [
  health,
  ...accountRoutes,
  ...shopRoutes,
  ...taxRoutes,
  ...backupRoutes,
  ...clockRoutes,
  ...supportRoutes,
  ...customerRoutes,
  ...recallRoutes,
  ...doctorRoutes,
  ...payoutRoutes,
  ...prescriptionRoutes,
  ...inventoryRoutes,
  ...supplierRoutes,
  ...countRoutes,
  ...orderRoutes,
  ...quoteRoutes,
  ...courseRoutes,
  ...bookRoutes,
  ...paymentRoutes,
  ...reportRoutes,
  ...importRoutes,
  ...exportRoutes,
];
