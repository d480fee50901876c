import type { SchemaChange } from '../column-types';
import { accounts } from './accounts';
import { customerSearch } from './customer-search';
import { customers } from './customers';
import { inventory } from './inventory';
import { orders } from './orders';
import { reports } from './reports';
import { server } from './server';

const PARTS = [accounts, server, customers, customerSearch, inventory, orders, reports];

export const firstRelease: SchemaChange = (types, engine) =>
  PARTS.map((part) => part(types, engine)).join('\n');
