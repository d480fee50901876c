import { useState, type ReactElement } from 'react';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { readUnfinished } from '../../hooks/editor/useStoredDrafts';
import type { Draft } from '../../utils/draft/schema';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Names the unfinished orders that would go, and asks in place: iOS cannot close two dialogs at once. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAccount();
  const [atStake, setAtStake] = useState<string[]>([]);

  function nameOf({ editing, customer }: Draft): string {
    if (editing) return t('editor.title.edit', { number: editing.order_no });
    return customer?.name ?? t('editor.noCustomer');
  }

  async function askOrSignOut(): Promise<void> {
    // A storage that cannot be read must not keep anyone signed in.
    const { drafts = [], unreadable = [] } = (await readUnfinished().catch(() => undefined)) ?? {};
    const names = [...drafts.map(nameOf), ...unreadable.map(() => t('editor.signOut.unreadable'))];
    if (names.length > 0) setAtStake(names);
    else await signOut();
  }

  if (atStake.length === 0) {
    return (
      <Button
        kind="outline"
        tone="red"
        icon="log-out-outline"
        label={t('common.menu.signOut')}
        onPress={() => void askOrSignOut()}
      />
    );
  }
  // The safe answer lies where Sign out was, so that a double tap loses nothing.
  return (
    <>
      <Notice tone="amber" message={t('editor.signOut.question', { orders: atStake.join(', ') })} />
      <Button tone="red" label={t('editor.signOut.confirm')} onPress={() => void signOut()} />
      <Button
        kind="outline"
        tone="gray"
        label={t('editor.signOut.keep')}
        onPress={() => setAtStake([])}
      />
    </>
  );
}
