import { z } from 'zod';
import { latinDigits } from './decimals';
import {
  day,
  emailAddress,
  flag,
  id,
  optional,
  pageOf,
  pageQuery,
  searchText,
  text,
} from './fields';
import { because } from './messages';

export const customerSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A family member shows the phone of the customer that `contact_id` names. */
  phone: z.string(),
  phone_e164: z.string().nullable(),
  contact_id: z.string().nullable(),
  email: z.string().nullable(),
  address: z.string().nullable(),
  tax_id: z.string().nullable(),
  birth_date: z.string().nullable(),
  gender: z.string().nullable(),
  notes: z.string().nullable(),
  /** The day from which the newest prescription is expired or over two years old. */
  eye_test_due: z.string().nullable(),
  /** They have asked not to be recalled for eye tests or contact lenses. */
  do_not_contact: z.boolean(),
  active: z.boolean(),
  /** Cancelled orders count here, since they too block a deletion, and in no figure below. */
  has_orders: z.boolean(),
  order_count: z.number(),
  last_order_on: z.string().nullable(),
  total_spent: z.number(),
  balance_due: z.number(),
  created_at: z.string(),
  updated_at: z.string(),
});
export type Customer = z.output<typeof customerSchema>;
export const customerPageSchema = pageOf(customerSchema);

export const customerProfileSchema = customerSchema.extend({
  /** The others who share the phone, its holder first. */
  family: z.array(customerSchema.pick({ id: true, name: true, contact_id: true, active: true })),
});
export type CustomerProfile = z.output<typeof customerProfileSchema>;

export const phoneNumber = text(40).refine(
  (phone) => /\d/.test(latinDigits(phone.normalize('NFKC'))),
  because('phone_without_digits'),
);

export const customerFields = z.object({
  name: text(200),
  phone: optional(phoneNumber),
  contact_id: optional(id),
  email: optional(emailAddress),
  address: optional(text(500)),
  tax_id: optional(text(60)),
  birth_date: optional(day),
  gender: optional(text(40)),
  notes: optional(text(4000)),
  do_not_contact: z.boolean().optional(),
});

export const newCustomerSchema = customerFields
  .refine(({ phone, contact_id }) => Boolean(phone ?? contact_id), {
    ...because('required'),
    path: ['phone'],
  })
  .refine(({ phone, contact_id }) => !(phone && contact_id), {
    ...because('phone_or_contact'),
    path: ['phone'],
  });
export type NewCustomer = z.output<typeof newCustomerSchema>;

export const customerChangeSchema = customerFields.extend({ active: z.boolean() }).partial();
export type CustomerChange = z.output<typeof customerChangeSchema>;

export const customerListQuery = pageQuery.extend({
  q: searchText,
  inactive: flag,
  eye_test_due: flag,
});
export type CustomerListQuery = z.output<typeof customerListQuery>;
