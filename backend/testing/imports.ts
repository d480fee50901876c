import { upload } from './records';

/** Imports a file into a new shop, and answers the result with the items that the shop then has. */
export const importingItems = (backend) => async (file, query, shop) => {
  const owner = await backend.openShop(shop);
  const result = await upload(owner.ok, 'items', file, query);
  return { owner, ...result, items: (await owner.ok.get('/inventory-items?inactive=true')).items };
};

export const faults = ({ errors }) => errors.map(({ row, field }) => `${row} ${field}`);

export const remarksOf = ({ remarks }) => remarks.map(({ row, message }) => `${row} ${message}`);
