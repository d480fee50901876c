import type { Migration } from './migration';

/** A prescription is for glasses or contact lenses, and an eye can have a second prism. */
export const contactLenses: Migration = async ({ run }) => {
  await run(`
    alter table prescriptions add column kind text not null default 'glasses'
      constraint prescriptions_kind check (kind in ('glasses', 'contact_lenses'));`);
  for (const side of ['r', 'l']) {
    await run(`
      alter table prescriptions add column ${side}_prism2 double precision;
      alter table prescriptions add column ${side}_base2 text;
      alter table prescriptions add column ${side}_bc double precision;
      alter table prescriptions add column ${side}_dia double precision;
      alter table prescriptions add column ${side}_brand text;`);
  }
};
