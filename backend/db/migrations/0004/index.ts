import type { Migration } from '../migration';
import { checkSums } from './check-sums';
import { enterStoredOrders } from './enter-stored';
import { addIndexes, addTables } from './schema';
import { splitReturns } from './split-returns';

/** The books. What is stored is entered on its own days, so every past report keeps its figures. */
export const books: Migration = async (tools) => {
  await addTables(tools);
  tools.progress('Splitting each return into net and tax');
  await splitReturns(tools);
  await tools.rewriting(['book_entries', 'sums_by_order'], () => enterStoredOrders(tools));
  tools.progress('Indexing the books');
  await addIndexes(tools);
  tools.progress('Checking the books against the orders');
  await checkSums(tools);
};
