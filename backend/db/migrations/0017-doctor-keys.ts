import type { Migration } from './migration';

/** Deleting a doctor checks the sums for them, and their index starts with the shop. */
export const doctorKeys: Migration = async ({ engine, run }) => {
  if (engine === 'sqlite') return;
  await run(`
    alter table doctors add constraint doctors_in_shop unique (shop_id, id);
    alter table sums_by_order drop constraint order_sums_doctor,
      add constraint order_sums_doctor foreign key (shop_id, doctor_id)
        references doctors (shop_id, id)`);
};
