import { course } from './course';
import { counts } from './counts';
import { credits } from './credits';
import { customers } from './customers';
import { doctors } from './doctors';
import { documents } from './documents';
import { editor } from './editor';
import { imports } from './imports';
import { inventory } from './inventory';
import { orders } from './orders';
import { pairing } from './pairing';
import { payers } from './payers';
import { payments } from './payments';
import { prescriptions } from './prescriptions';
import { quotes } from './quotes';
import { recalls } from './recalls';
import { reports } from './reports';
import { scanning } from './scanning';
import { shop } from './shop';
import { staff } from './staff';
import { supplies } from './supplies';
import { support } from './support';
import { tax } from './tax';
import { till } from './till';

export const later = {
  course,
  counts,
  credits,
  customers,
  doctors,
  documents,
  editor,
  imports,
  inventory,
  orders,
  pairing,
  payers,
  payments,
  prescriptions,
  quotes,
  recalls,
  reports,
  scanning,
  shop,
  staff,
  supplies,
  support,
  tax,
  till,
};
