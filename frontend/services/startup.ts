import { restoreAccount, watchAccount } from './account';
import { restoreServerAddress } from './api/server-address';
import { watchConnection } from './connection';
import { restoreLanguage } from './language';

/** Reads what the device remembers and starts the watchers. The answer stops them. */
export async function startUp(): Promise<() => void> {
  await Promise.all([restoreLanguage(), restoreServerAddress(), restoreAccount()]);
  const watchers = [watchConnection(), watchAccount()];
  return () => watchers.forEach((stop) => stop());
}
