import { customerFields, type Customer } from '@optical-shop/domain/customers';
import { MERGED_DETAILS, type MergePreview } from '@optical-shop/domain/duplicates';
import { foldText } from '@optical-shop/domain/folding';
import { say } from '@optical-shop/domain/messages';
import { Refusal } from '../http/refusal';
import type { Scope } from '../http/scope';
import { phoneKeys } from './phones';

export type MergedDetails = Pick<MergePreview, 'filled' | 'noted'> & { notes: string | null };

/** Which of the leaving record's details fill a blank, and which are kept in the notes. */
export function mergeDetails(scope: Scope, stays: Customer, leaves: Customer): MergedDetails {
  const filled: MergedDetails['filled'] = [];
  const noted: MergedDetails['noted'] = [];
  for (const field of MERGED_DETAILS.options) {
    const [kept, value] = [stays[field], leaves[field]];
    const keyOf = (text: string): string =>
      field === 'phone' ? phoneKeys(text, scope.shop.country).key : foldText(text);
    // A family member has no phone of their own, so that is a blank too.
    const isBlank = field === 'phone' ? stays.contact_id && !leaves.contact_id : !kept;
    if (!value) continue;
    if (isBlank) filled.push({ field, value });
    const dropped = isBlank ? kept : value;
    if (dropped && kept && keyOf(kept) !== keyOf(value)) noted.push({ field, value: dropped });
  }
  return { filled, noted, notes: mergeNotes(scope, [stays.notes, leaves.notes], noted) };
}

function mergeNotes(
  { language, today }: Scope,
  own: (string | null)[],
  noted: MergedDetails['noted'],
): string | null {
  const details = noted
    .map(({ field, value }) => `${say(language, `merged_${field}`)} ${value}`)
    .join('; ');
  const added = details && say(language, 'merged_note', { day: today, details });
  const notes = [...new Set([...own, added])].filter(Boolean).join('\n') || null;
  if (!customerFields.shape.notes.safeParse(notes).success)
    throw new Refusal(409, 'merged_notes_too_long');
  return notes;
}
