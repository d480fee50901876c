import { z } from 'zod';
import { withPairs } from './before-pairs';
import { entriesOf } from './entries';
import { draftSchema, type Draft } from './schema';

export interface StoredDrafts {
  /** The one last worked on comes first. */
  drafts: Draft[];
  /** Kept as they were found until someone discards them: another release may read them. */
  unreadable: unknown[];
}

export function parseDrafts(...texts: (string | null)[]): StoredDrafts {
  const stored: StoredDrafts = { drafts: [], unreadable: [] };
  for (const entry of texts.flatMap(entriesOf)) {
    const { data } = draftSchema.safeParse(withPairs(entry));
    if (data) stored.drafts.push(data);
    else stored.unreadable.push(entry);
  }
  return stored;
}

export function writeDrafts({ drafts, unreadable }: StoredDrafts): string {
  return JSON.stringify([...drafts, ...unreadable]);
}

const remains = z.object({
  customer: z.object({ name: z.string() }).optional().catch(undefined),
  lines: z.array(z.object({ description: z.string() })).catch([]),
});

/** The customer and goods that an unreadable draft still shows, so that it can be taken again. */
export function remainsOf(entry: unknown): string[] {
  const { customer, lines = [] } = remains.safeParse(entry).data ?? {};
  return [...(customer ? [customer.name] : []), ...lines.map((line) => line.description)];
}
