import { onlineManager } from '@tanstack/react-query';
import { create } from 'axios';
import { currentLanguage } from '../language';
import { deviceTokenHeaders } from './device-token';
import { refreshTokenHeaders } from './refresh-token';
import { asRefusal } from './refusal';
import { serverAddress } from './server-address';

const CARRIES_TOKENS = /^\/(auth\/|shared-devices$)/;

/** Requests as anyone may send them. Each outcome also tells whether the server is in reach. */
export const transport = create({ timeout: 15_000 });

transport.interceptors.request.use(async (request) => {
  request.baseURL = serverAddress();
  request.headers.set('Accept-Language', currentLanguage());
  if (CARRIES_TOKENS.test(request.url ?? ''))
    request.headers.set({ ...refreshTokenHeaders, ...(await deviceTokenHeaders()) });
  return request;
});

transport.interceptors.response.use(
  (response) => {
    onlineManager.setOnline(true);
    return response;
  },
  (error: unknown) => {
    const refusal = asRefusal(error);
    onlineManager.setOnline(refusal.status !== 0);
    throw refusal;
  },
);
