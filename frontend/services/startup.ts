import { restoreAccount, watchAccount } from './account';
import { restoreServerAddress } from './api/server-address';
import { watchConnection } from './connection';
import { startCrashReports } from './crash-reports';
import { followOtherTabs, prepareHost } from './host';
import { watchIdleness } from './idle-lock';
import { restoreLanguage } from './language';
import { watchReleases } from './releases';
import { storeCache } from './stored-cache';

/** Reads what the device remembers and starts the watchers. The answer stops them. */
export async function startUp(): Promise<() => void> {
  void startCrashReports();
  await Promise.all([restoreLanguage(), restoreServerAddress(), restoreAccount()]);
  const watchers = [
    await watchIdleness(),
    await storeCache(),
    watchConnection(),
    watchAccount(),
    followOtherTabs(),
  ];
  prepareHost();
  watchReleases();
  return () => watchers.forEach((stop) => stop());
}
