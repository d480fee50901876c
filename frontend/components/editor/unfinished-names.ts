import type { TFunction } from 'i18next';
import { readUnfinished } from '../../hooks/editor/useStoredDrafts';

/** The orders that are not saved on this device, as the question before a sign-out names them. */
export async function unfinishedNames(t: TFunction): Promise<string[]> {
  // A storage that cannot be read must not keep anyone signed in.
  const { drafts = [], unreadable = [] } = (await readUnfinished().catch(() => undefined)) ?? {};
  return [
    ...drafts.map(({ editing, customer }) =>
      editing
        ? t('editor.title.edit', { number: editing.order_no })
        : (customer?.name ?? t('editor.noCustomer')),
    ),
    ...unreadable.map(() => t('accounts.signOut.unreadable')),
  ];
}
