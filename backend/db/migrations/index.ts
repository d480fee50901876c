import { firstRelease } from './0001';
import { taxByLine } from './0002-tax';
import { upkeep } from './0003-upkeep';
import { books } from './0004';
import { contactLenses } from './0005-contact-lenses';
import { sharedDevices } from './0006-shared-devices';
import { counter } from './0007-counter';
import { pairs } from './0008-pairs';
import { people } from './0009-people';
import { supplies } from './0010-supplies';
import { quotes } from './0011-quotes';
import { shortBarcodes } from './0012-short-barcodes';
import { searchIndex } from './0013-search-index';
import { packedDays } from './0014-packed-days';
import { imports } from './0015-imports';
import { declaredRowids } from './0016-declared-rowids';
import { doctorKeys } from './0017-doctor-keys';
import type { Migration } from './migration';

/** In the order in which they run. A released one never changes: add the next number instead. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001': ({ run, types, engine }) => run(firstRelease(types, engine)),
  '0002': taxByLine,
  '0003': upkeep,
  '0004': books,
  '0005': contactLenses,
  '0006': sharedDevices,
  '0007': counter,
  '0008': pairs,
  '0009': people,
  '0010': supplies,
  '0011': quotes,
  '0012': shortBarcodes,
  '0013': searchIndex,
  '0014': packedDays,
  '0015': imports,
  '0016': declaredRowids,
  '0017': doctorKeys,
};
