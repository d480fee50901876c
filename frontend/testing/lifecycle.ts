import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { keepRefreshToken } from '../services/api/refresh-token';
import { setServerAddress } from '../services/api/server-address';
import { forgetAccess } from '../services/api/tokens';
import { restoreAccount } from '../services/account';
import { i18n } from '../services/language';
import '../services/later-texts';
import { queryClient } from '../services/query-client';
import { hideToast } from '../services/toasts';
import { network } from './network';

// Long enough for a loaded machine. A passing wait ends at once.
configure({ asyncUtilTimeout: 20_000 });

// The real backend answers in its own time, between the test's steps, so React's advice
// to wrap each update in act() cannot be followed.
const logError = console.error;
console.error = (...words) => {
  if (!/not wrapped in act\(/.test(String(words[0]))) logError(...words);
};

// Otherwise each query leaves a day-long timer, and Jest never exits.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ ...defaults, queries: { ...defaults.queries, gcTime: Infinity } });

beforeEach(() => setServerAddress('http://shop.test'));

afterEach(async () => {
  hideToast();
  cleanup();
  forgetAccess();
  queryClient.clear();
  await Promise.all([AsyncStorage.clear(), keepRefreshToken(undefined), i18n.changeLanguage('en')]);
  await restoreAccount();
  Object.assign(network, { down: false, loseReplyTo: undefined, requests: [] });
  onlineManager.setOnline(true);
});
