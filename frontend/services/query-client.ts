import { QueryClient } from '@tanstack/react-query';
import type { Refusal } from './api/refusal';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Refusal;
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: 24 * 60 * 60 * 1000,
      // A request that got no answer waits for the connection, and is then sent again.
      retry: (_failures, refusal) => refusal.status === 0,
      retryDelay: 500,
    },
    // Writes are never queued: order numbers and stock must come from the server as it is now.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
