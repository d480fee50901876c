import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { readShelf } from '../../services/draft-shelf';
import { entriesOf } from '../../utils/draft/entries';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { laterScreensIfLoaded } from './later-script';

/** The script that reads drafts may never come, and signing out must not wait for it. */
async function unnamedDrafts(t: TFunction): Promise<string[]> {
  const stored = entriesOf(await readShelf().catch(() => null));
  return stored.length > 0 ? [t('accounts.signOut.unnamed')] : [];
}

/** Names the unfinished orders that would go, and asks in place: iOS cannot close two dialogs at once. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAccount();
  const [atStake, setAtStake] = useState<string[]>([]);

  async function askOrSignOut(): Promise<void> {
    const names = await (laterScreensIfLoaded()?.unfinishedNames(t) ?? unnamedDrafts(t));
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
      <Notice
        tone="amber"
        message={t('accounts.signOut.question', { orders: atStake.join(', ') })}
      />
      <Button tone="red" label={t('accounts.signOut.confirm')} onPress={() => void signOut()} />
      <Button
        kind="outline"
        tone="gray"
        label={t('accounts.signOut.keep')}
        onPress={() => setAtStake([])}
      />
    </>
  );
}
