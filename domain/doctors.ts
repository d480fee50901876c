import { z } from 'zod';
import { phoneNumber } from './customers';
import { day, flag, optional, pageOf, pageQuery, percentage, searchText, text } from './fields';

export const doctorSchema = z.object({
  id: z.string(),
  name: z.string(),
  clinic: z.string().nullable(),
  phone: z.string().nullable(),
  registration_no: z.string().nullable(),
  commission_pct: z.number(),
  active: z.boolean(),
  has_orders: z.boolean(),
});
export type Doctor = z.output<typeof doctorSchema>;
export const doctorPageSchema = pageOf(doctorSchema);

export const newDoctorSchema = z.object({
  name: text(200),
  clinic: optional(text(200)),
  phone: optional(phoneNumber),
  registration_no: optional(text(60)),
  commission_pct: optional(percentage(2)),
});
export type NewDoctor = z.output<typeof newDoctorSchema>;

export const doctorChangeSchema = newDoctorSchema
  .extend({
    active: z.boolean(),
    /** Orders made on this day or later take the commission too. */
    commission_from: optional(day),
  })
  .partial();
export type DoctorChange = z.output<typeof doctorChangeSchema>;

export const doctorListQuery = pageQuery.extend({ q: searchText, inactive: flag });
export type DoctorListQuery = z.output<typeof doctorListQuery>;

export const earningsSchema = z.object({
  orders: z.number(),
  revenue: z.number(),
  commission: z.number(),
  paid: z.number(),
  /** Negative when more was paid than earned. */
  owed: z.number(),
});
export type Earnings = z.output<typeof earningsSchema>;

/** The name that is sorted and gives the initial. With its title, most doctors would be under D. */
export function withoutTitle(name: string): string {
  return name.replace(/^(?:dra?|prof)(?:\. ?| )(?=\S)/i, '');
}
