import { z } from 'zod';
import { ENTRY_KINDS } from './books';
import { daysBetween } from './days';
import { day, optional, pageQuery } from './fields';
import { ITEM_CATEGORIES, itemSchema } from './items';
import { because } from './messages';
import { PAYMENT_METHODS } from './payments';
import { taxesSchema } from './tax-rates';

export const REPORT_NAMES = ['sales', 'inventory', 'doctors', 'customers'] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

const LONGEST_RANGE = 3700;

/** How many rows the JSON of a long report holds. Its totals and its CSV cover them all. */
export const TOP_ROWS = 100;

/** Both days count, and both are the shop's. */
export const dayRangeSchema = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], ...because('range_backwards') })
  .refine(({ from, to }) => !(daysBetween(from, to) >= LONGEST_RANGE), {
    path: ['to'],
    ...because('range_too_long', { days: LONGEST_RANGE }),
  });
export type DayRange = z.output<typeof dayRangeSchema>;

export const reportQuery = dayRangeSchema.safeExtend({ format: optional(z.enum(['json', 'csv'])) });
/** `by` chooses the rows of the CSV. */
export const salesReportQuery = reportQuery.safeExtend({ by: optional(z.enum(['day', 'member'])) });
export const inventoryReportQuery = reportQuery.safeExtend({
  ...pageQuery.shape,
  view: optional(z.enum(['low_stock', 'unsold'])),
});
export type InventoryReportQuery = z.output<typeof inventoryReportQuery>;

const figure = z.number();

const salesSums = z.object({
  orders: figure,
  revenue: figure,
  returned: figure,
  collected: figure,
  refunded: figure,
  outstanding: figure,
});

export const salesReportSchema = z.object({
  rows: z.array(z.object({ day: z.string(), ...salesSums.shape, changes: figure })),
  totals: salesSums,
  /** The part of the revenue that is edits and cancellations of orders from earlier days. */
  changes: figure,
  discounts: figure,
  /** Net of returns and credits, as `taxes` is. */
  tax: figure,
  taxes: taxesSchema,
  average_order: figure,
  methods: z.array(z.object({ method: z.enum(PAYMENT_METHODS), collected: figure })),
  /** By who took the order, the highest revenue first. */
  members: z.array(
    z.object({
      user_id: z.string(),
      name: z.string(),
      orders: figure,
      revenue: figure,
      returned: figure,
      discounts: figure,
    }),
  ),
  /** As many days again, ending the day before the range. */
  previous: z.object({
    from: z.string(),
    to: z.string(),
    orders: figure,
    revenue: figure,
    collected: figure,
    average_order: figure,
  }),
});
export type SalesReport = z.output<typeof salesReportSchema>;

export const inventoryReportSchema = z.object({
  rows: z.array(
    z.object({
      item_id: z.string(),
      sku: z.string(),
      name: z.string(),
      quantity: figure,
      reorder_level: figure,
      stock_value: figure,
      units_sold: figure,
      low_stock: z.boolean(),
      /** After discounts and returns, before tax. */
      sales: figure,
      /** `sales` less what the goods cost when they were sold. */
      margin: figure,
    }),
  ),
  totals: z.object({ stock_value: figure, units_sold: figure, low_stock: figure }),
  sales: figure,
  margin: figure,
  /** Items in stock of which none was sold in the range. */
  unsold: z.object({ items: figure, stock_value: figure }),
  categories: z.array(
    z.object({
      category: z.enum(ITEM_CATEGORIES),
      quantity: figure,
      stock_value: figure,
      units_sold: figure,
    }),
  ),
  /** Set while a `view` has more pages. */
  next_cursor: z.string().nullable(),
});
export type InventoryReport = z.output<typeof inventoryReportSchema>;

const referralSums = z.object({ orders: figure, revenue: figure, commission: figure });
/** `paid` is within the range. `owed` is all that was earned and not paid by its last day. */
const commissionSums = referralSums.extend({ paid: figure, owed: figure });

export const doctorsReportSchema = z.object({
  rows: z.array(z.object({ doctor_id: z.string(), name: z.string(), ...commissionSums.shape })),
  totals: commissionSums,
});
export type DoctorsReport = z.output<typeof doctorsReportSchema>;

/** It goes to the doctor, so it names orders and no patient. A return's amount is negative. */
export const statementSchema = z.object({
  doctor: z.object({
    id: z.string(),
    name: z.string(),
    clinic: z.string().nullable(),
    registration_no: z.string().nullable(),
  }),
  rows: z.array(
    z.object({
      kind: z.enum(ENTRY_KINDS),
      order_id: z.string(),
      order_no: z.string(),
      day: z.string(),
      amount: figure,
      commission_pct: figure,
    }),
  ),
  /** Commission is rounded once for each rate, so it is not given order by order. */
  rates: z.array(referralSums.extend({ commission_pct: figure })),
  payouts: z.array(z.object({ id: z.string(), paid_at: z.string(), amount: figure })),
  owed_before: figure,
  /** What is owed is rounded once over all time, and so can be a cent off the range's own sum. */
  rounding: figure,
  totals: commissionSums,
});
export type Statement = z.output<typeof statementSchema>;

const buyers = z.object({ customers: figure, orders: figure, spend: figure });

export const customersReportSchema = z.object({
  rows: z.array(
    z.object({ customer_id: z.string(), name: z.string(), orders: figure, spend: figure }),
  ),
  totals: z.object({ new_customers: figure }),
  /** Everyone who ordered or was credited in the range, split by whether they became a customer in it. */
  buyers: z.object({ new: buyers, returning: buyers }),
  /** Sales with no name, which no other figure here counts. */
  walk_ins: buyers.omit({ customers: true }),
  /** What is owed now, by days past the due date. */
  owed: z.object({ not_yet_due: figure, days_1_30: figure, days_31_60: figure, over_60: figure }),
});
export type CustomersReport = z.output<typeof customersReportSchema>;

export const homeSchema = z.object({
  pending_orders: figure,
  ready: figure,
  due_today: figure,
  overdue: figure,
  to_send: figure,
  at_lab: figure,
  late: figure,
  untold: figure,
  unpaid_total: figure,
  low_stock: z.array(itemSchema.omit({ cost: true })),
  low_stock_count: figure,
  /** What a new shop has yet to do. */
  has: z.object({ items: z.boolean(), customers: z.boolean(), orders: z.boolean() }),
  /** The last seven days, for the owner only. */
  week: z.array(z.object({ day: z.string(), orders: figure, revenue: figure })).nullable(),
});
export type Home = z.output<typeof homeSchema>;
