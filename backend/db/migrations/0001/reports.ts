import type { SchemaChange } from '../column-types';

export const reports: SchemaChange = () => `
create index customers_new on customers (shop_id, new_on);
`;
