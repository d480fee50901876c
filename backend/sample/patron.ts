import type { PrescriptionValues } from '@optical-shop/domain/prescriptions';
import type { CustomerRow } from '../customers/tables';
import type { DoctorRow } from '../doctors/tables';
import type { Household } from './names';

export interface EyeSight {
  sph: number;
  cyl: number;
  axis: number | null;
  pd: number;
}

export interface Examination {
  id: string;
  doctor: DoctorRow | null;
  eyes: [right: EyeSight, left: EyeSight];
  values: PrescriptionValues;
  /** Their prescription for contact lenses, if they wear any. */
  contacts?: { id: string; values: PrescriptionValues };
}

/** A sample customer, with what their later visits need to know. */
export interface Patron {
  row: CustomerRow;
  household: Household;
  birthDate: string;
  lastExamination?: Examination;
}
