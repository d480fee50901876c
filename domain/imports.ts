import { z } from 'zod';
import { day, flag, optional, text } from './fields';
import { because } from './messages';

export const MAX_IMPORT_BYTES = 20 * 2 ** 20;
export const MAX_IMPORT_ROWS = 100_000;

export const IMPORT_KINDS = ['customers', 'items', 'doctors'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const EXPORT_NAMES = [
  'customers',
  'prescriptions',
  'doctors',
  'items',
  'orders',
  'order-lines',
  'payments',
] as const;
export type ExportName = (typeof EXPORT_NAMES)[number];

export const DATED_EXPORTS: readonly ExportName[] = ['orders', 'order-lines', 'payments'];

/** Both days count. Either end may be left open. */
export const exportRangeSchema = z
  .object({ from: optional(day), to: optional(day) })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    ...because('range_backwards'),
  });
export type ExportRange = z.output<typeof exportRangeSchema>;

/** The columns of a prescription, which may share a row with its customer. */
export const PRESCRIPTION_COLUMNS = [
  'prescription_date',
  'r_sph',
  'r_cyl',
  'r_axis',
  'r_add',
  'r_pd',
  'r_prism',
  'r_base',
  'l_sph',
  'l_cyl',
  'l_axis',
  'l_add',
  'l_pd',
  'l_prism',
  'l_base',
  'pd',
  'near_pd',
  'expires_on',
  'prescription_notes',
] as const;

export const SECOND_PRISM_COLUMNS = ['r_prism2', 'r_base2', 'l_prism2', 'l_base2'] as const;
export const CONTACT_LENS_COLUMNS = [
  'prescription_kind',
  ...(['r_bc', 'r_dia', 'r_brand', 'l_bc', 'l_dia', 'l_brand'] as const),
] as const;

/** What a column can be read as. */
export const IMPORT_FIELDS = {
  customers: [
    'name',
    'first_name',
    'middle_name',
    'last_name',
    'name_suffix',
    'phone',
    'email',
    'birth_date',
    'gender',
    'notes',
    'address',
    'tax_id',
    'active',
    ...PRESCRIPTION_COLUMNS,
    ...SECOND_PRISM_COLUMNS,
    ...CONTACT_LENS_COLUMNS,
    'add',
    'doctor',
    'do_not_contact',
    'customer_key',
    'prescription_key',
    'doctor_key',
  ],
  items: [
    'sku',
    'barcode',
    'name',
    'variant',
    'handle',
    'category',
    'brand',
    'cost',
    'price',
    'tax_rate',
    'tax_rate_name',
    'tax_code',
    'quantity',
    'reorder_level',
    'active',
    'archived',
    'status',
    'made_to_order',
    'sph',
    'cyl',
    'days_of_wear',
    'supplier',
  ],
  doctors: ['name', 'clinic', 'phone', 'registration_no', 'commission_pct', 'active', 'doctor_key'],
} as const;
export type ImportField<Kind extends ImportKind = ImportKind> =
  (typeof IMPORT_FIELDS)[Kind][number];

const fieldSchema = z.enum(
  IMPORT_KINDS.flatMap((kind): readonly ImportField[] => IMPORT_FIELDS[kind]),
);
const columnsSchema = z.record(z.string(), fieldSchema.nullable());
export type ImportColumns = z.output<typeof columnsSchema>;

function parsedJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return json;
  }
}

export const importQuery = z.object({
  dry_run: flag,
  /** Corrections, as JSON: each header with its field, or null to leave the column out. */
  columns: optional(text(12_000).transform(parsedJson).pipe(columnsSchema)),
  /** The name of the workbook's sheet to read. */
  sheet: optional(text(100)),
  /** How to read dates and numbers that the file itself leaves open. */
  date_order: optional(z.enum(['day_first', 'month_first'])),
  decimal_mark: optional(z.enum(['point', 'comma'])),
  /** Prices that are marked with another currency are taken as the shop's. */
  face_value: flag,
  /** Rows that match an item change it, but never its quantity. */
  update: flag,
});
export type ImportQuery = z.output<typeof importQuery>;

const rowRemark = z.object({ row: z.number(), message: z.string() });
const value = z.union([z.string(), z.number()]);

/** Each list holds the first entries only. The counts are whole. */
export const importResultSchema = z.object({
  columns: columnsSchema,
  created: z.number(),
  /** Rows that changed, or added to, a record that was already there. */
  updated: z.number(),
  skipped: z.number(),
  /** Rows with errors. */
  failed: z.number(),
  errors: z.array(rowRemark.extend({ field: z.string(), column: z.string().nullable() })),
  skipped_rows: z.array(rowRemark),
  /** What was assumed, linked or left out. One about a whole column has the header's row. */
  remarks: z.array(rowRemark),
  remark_count: z.number(),
  changes: z.array(
    z.object({
      row: z.number(),
      name: z.string(),
      field: fieldSchema,
      from: value.nullable(),
      to: value.nullable(),
    }),
  ),
  change_count: z.number(),
  /** The first new records, as they were understood. Amounts are in minor units. */
  first_rows: z.array(z.object({ row: z.number(), values: z.record(z.string(), value) })),
  /** The options that would settle some of the errors, or take what was left out. */
  undecided: z.array(z.enum(['date_order', 'decimal_mark', 'face_value', 'update'])),
  /** The sheets to choose from, when several hold such a table. */
  sheets: z.array(z.string()),
});
export type ImportResult = z.output<typeof importResultSchema>;

/** Both are 0 while a file is being opened, and when no import is under way. */
export const importProgressSchema = z.object({ done: z.number(), rows: z.number() });
export type ImportProgress = z.output<typeof importProgressSchema>;
