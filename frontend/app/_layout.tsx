import '../global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { CrashNotice } from '../components/shared/CrashNotice';
import { GuardedScreens } from '../components/shared/GuardedScreens';
import { ToastHost } from '../components/ui/ToastHost';
import { WordingProvider } from '../context/wording';
import { useStartUp } from '../hooks/useStartUp';
import { queryClient } from '../services/query-client';

/** A crash takes down one screen, and leaves the way to the others. */
export const unstable_settings = { screenErrorBoundary: CrashNotice };

export default function AppFrame(): ReactElement | null {
  if (!useStartUp()) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <WordingProvider>
        <StatusBar style="light" />
        <GuardedScreens />
        <ToastHost />
      </WordingProvider>
    </QueryClientProvider>
  );
}
