import type { SchemaChange } from '../column-types';
import { accounts } from './accounts';
import { customers } from './customers';
import { inventory } from './inventory';
import { orders } from './orders';
import { reports } from './reports';
import { server } from './server';

export const firstRelease: SchemaChange = (types) =>
  [accounts, server, customers, inventory, orders, reports].map((part) => part(types)).join('\n');
