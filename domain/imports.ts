import { z } from 'zod';
import { flag, optional, text } from './fields';

export const MAX_IMPORT_BYTES = 20 * 2 ** 20;
export const MAX_IMPORT_ROWS = 100_000;

export const IMPORT_KINDS = ['customers', 'items'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const EXPORT_NAMES = [
  'customers',
  'prescriptions',
  'doctors',
  'items',
  'orders',
  'payments',
] as const;
export type ExportName = (typeof EXPORT_NAMES)[number];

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
  ],
} as const;
export type ImportField<Kind extends ImportKind = ImportKind> =
  (typeof IMPORT_FIELDS)[Kind][number];

const columnsSchema = z.record(
  z.string(),
  z.enum([...IMPORT_FIELDS.customers, ...IMPORT_FIELDS.items]).nullable(),
);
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
});
export type ImportQuery = z.output<typeof importQuery>;

const rowRemark = z.object({ row: z.number(), message: z.string() });

export const importResultSchema = z.object({
  columns: columnsSchema,
  created: z.number(),
  skipped: z.number(),
  errors: z.array(rowRemark.extend({ field: z.string(), column: z.string().nullable() })),
  skipped_rows: z.array(rowRemark),
  /** Rows that went in with something assumed or changed. */
  remarks: z.array(rowRemark),
  /** The first new records, as they were understood. Amounts are in minor units. */
  first_rows: z.array(
    z.object({ row: z.number(), values: z.record(z.string(), z.union([z.string(), z.number()])) }),
  ),
  /** The options that would settle some of the errors. */
  undecided: z.array(z.enum(['date_order', 'decimal_mark'])),
  /** The sheets to choose from, when several hold such a table. */
  sheets: z.array(z.string()),
});
export type ImportResult = z.output<typeof importResultSchema>;
