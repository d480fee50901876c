import { percentage } from '@optical-shop/domain/fields';
import { describeIssue, say, type Language } from '@optical-shop/domain/messages';
import { MAX_AMOUNT } from '@optical-shop/domain/money';
import { newOrderSchema, type NewOrder } from '@optical-shop/domain/order-requests';
import { isImplied } from '@optical-shop/domain/pairs';
import { totalsProblem } from '@optical-shop/domain/totals';
import { isOverDiscounted, lineDiscount, type DraftFigures } from './figures';
import { linesIn, pairIndexOf } from './pairs';
import type { Draft, TypedDiscount } from './schema';
import { tenderOf } from './tender';

/** A message for each field at fault, under the name that the server gives the field. */
export type Faults = Partial<Record<string, string>>;

const discountPercent = percentage(3);

function percentFault({ as, value }: TypedDiscount, language: Language): string | undefined {
  if (as !== 'percent' || value === null) return undefined;
  const [issue] = discountPercent.safeParse(value, { reportInput: true }).error?.issues ?? [];
  return issue && describeIssue(issue, language);
}

/** Faults that show while typing, because the figures on screen would mislead without them. */
export function figureFaults(draft: Draft, figures: DraftFigures, language: Language): Faults {
  const faults: Faults = {};
  draft.lines.forEach((line, index) => {
    const fault = isOverDiscounted(line)
      ? say(language, 'discount_above_line')
      : percentFault(line.discount, language);
    if (fault) faults[`lines.${index}.discount`] = fault;
  });
  const discount = percentFault(draft.discount, language);
  if (discount) return { ...faults, discount };
  const problem = totalsProblem(figures, draft.editing ? 0 : figures.paid, draft.payer?.amount);
  return problem ? { ...faults, [problem.field]: say(language, problem.key) } : faults;
}

interface NamedRecord {
  /** The request's field that names it. */
  field: string;
  kind: 'customer' | 'prescription' | 'doctor' | 'item' | 'rate';
  id: string;
  name?: string;
}

/** The records that a draft names, any of which may have been deleted while it was on hold. */
export function recordsOn(draft: Draft): NamedRecord[] {
  const { customer, doctor, lines } = draft;
  const records: (NamedRecord | '' | null)[] = [
    customer && { field: 'customer_id', kind: 'customer', ...customer },
    ...(['prescription_id', 'contact_prescription_id'] as const).map((field) =>
      draft[field] ? ({ field, kind: 'prescription', id: draft[field] } as const) : null,
    ),
    doctor && { field: 'doctor_id', kind: 'doctor', ...doctor },
    ...lines.flatMap(({ item_id, tax_rate_id, description: name }, at): typeof records => [
      item_id && { field: `lines.${at}.item_id`, kind: 'item', id: item_id, name },
      tax_rate_id && { field: `lines.${at}.tax_rate_id`, kind: 'rate', id: tax_rate_id },
    ]),
  ];
  return records.flatMap((record) => record || []);
}

/** An unreadable figure counted as nothing on screen, but must not be saved as nothing. */
function ifReadable(typed: unknown, amount: number): number {
  return Number.isNaN(typed) ? NaN : amount;
}

/** An implied pair is left for the server to imply, from the order's own two heights. */
function pairsRequestOf({ pairs }: Draft): object {
  const { r_fitting_height, l_fitting_height } = pairs[0] ?? {};
  if (isImplied(pairs)) return { pairs: undefined, r_fitting_height, l_fitting_height };
  return {
    pairs: pairs.map((pair) =>
      pair.use === 'intermediate' ? pair : { ...pair, intermediate_add: null },
    ),
  };
}

function requestOf(draft: Draft, figures: DraftFigures, today: string): unknown {
  const amount = ifReadable(draft.advance, tenderOf(draft, figures.paid).first);
  const second = figures.paid > 0 ? draft.second : null;
  return {
    ...draft,
    ...pairsRequestOf(draft),
    quote_id: draft.quote?.id,
    customer_id: draft.customer?.id,
    doctor_id: draft.doctor?.id ?? null,
    lines: draft.lines.map((line) => ({
      ...line,
      pair: pairIndexOf(draft, line),
      discount: ifReadable(line.discount.value, lineDiscount(line)),
    })),
    discount: ifReadable(draft.discount.value, figures.discount),
    // A total that is too large has a fault of its own.
    expected_total: Math.min(figures.total, MAX_AMOUNT),
    due_date: draft.deliver_now ? today : draft.due_date,
    advance: amount <= 0 || draft.editing ? null : { amount, method: draft.method },
    advances: second && [second],
  };
}

function tenderFaults(draft: Draft, paid: number, language: Language): Faults {
  const { first, cash, change } = tenderOf(draft, paid);
  if (paid > 0 && first <= 0) return { 'advances.0.amount': say(language, 'second_above_paid') };
  const isShort = cash > 0 && draft.received !== null && !(change >= 0);
  return isShort ? { received: say(language, 'cash_short') } : {};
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
  draft.pairs.forEach(({ key, use }, index) => {
    if (use && linesIn(draft, key).length === 0)
      faults[`pairs.${index}`] = say(language, 'pair_empty');
  });
  if (!draft.doctor && draft.doctor_search) faults.doctor_id = say(language, 'doctor_not_picked');
  Object.assign(
    faults,
    tenderFaults(draft, figures.paid, language),
    figureFaults(draft, figures, language),
  );
  return { request: Object.keys(faults).length === 0 ? checked.data : undefined, faults };
}
