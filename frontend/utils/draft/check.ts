import { percentage } from '@optical-shop/domain/fields';
import { describeIssue, say, type Language } from '@optical-shop/domain/messages';
import { newOrderSchema, type NewOrder } from '@optical-shop/domain/order-requests';
import { totalsProblem } from '@optical-shop/domain/totals';
import type { Draft } from './schema';
import type { DraftFigures } from './figures';

/** A message for each field at fault, under the name that the server gives the field. */
export type Faults = Partial<Record<string, string>>;

const discountPercent = percentage(3);

/** Faults that show while typing, because the figures on screen would mislead without them. */
export function figureFaults(draft: Draft, figures: DraftFigures, language: Language): Faults {
  const { as, value } = draft.discount;
  if (as === 'percent' && value !== null) {
    const [issue] = discountPercent.safeParse(value, { reportInput: true }).error?.issues ?? [];
    if (issue) return { discount: describeIssue(issue, language) };
  }
  const problem = totalsProblem(figures, draft.editing ? 0 : figures.paid);
  return problem ? { [problem.field]: say(language, problem.key) } : {};
}

interface NamedRecord {
  /** The request's field that names it. */
  field: string;
  kind: 'customer' | 'prescription' | 'doctor' | 'item';
  id: string;
  name?: string;
}

/** The records that a draft names, any of which may have been deleted while it was on hold. */
export function recordsOn({ customer, prescription_id, doctor, lines }: Draft): NamedRecord[] {
  const records: (NamedRecord | '' | null)[] = [
    customer && { field: 'customer_id', kind: 'customer', ...customer },
    prescription_id && { field: 'prescription_id', kind: 'prescription', id: prescription_id },
    doctor && { field: 'doctor_id', kind: 'doctor', ...doctor },
    ...lines.map(({ item_id: id, description: name }, index) => {
      return id ? ({ field: `lines.${index}.item_id`, kind: 'item', id, name } as const) : null;
    }),
  ];
  return records.flatMap((record) => record || []);
}

function requestOf(draft: Draft, figures: DraftFigures, today: string): unknown {
  // An unreadable figure counted as nothing on screen, but must not be saved as nothing.
  const discount = Number.isNaN(draft.discount.value) ? NaN : figures.discount;
  const amount = Number.isNaN(draft.advance) ? NaN : figures.paid;
  return {
    ...draft,
    customer_id: draft.customer?.id,
    doctor_id: draft.doctor?.id ?? null,
    discount,
    due_date: draft.deliver_now ? today : draft.due_date,
    advance: amount === 0 || draft.editing ? null : { amount, method: draft.method },
  };
}

/** Checks a draft with the server's own schema. It has a request only when nothing is at fault. */
export function checkDraft(
  draft: Draft,
  figures: DraftFigures,
  { today, language }: { today: string; language: Language },
): { request?: NewOrder; faults: Faults } {
  const checked = newOrderSchema.safeParse(requestOf(draft, figures, today), { reportInput: true });
  const faults: Faults = {};
  for (const issue of checked.error?.issues ?? []) {
    faults[issue.path.join('.')] ??= describeIssue(issue, language);
  }
  if (!draft.doctor && draft.doctor_search) faults.doctor_id = say(language, 'doctor_not_picked');
  Object.assign(faults, figureFaults(draft, figures, language));
  return { request: Object.keys(faults).length === 0 ? checked.data : undefined, faults };
}
