import '../global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GuardedScreens } from '../components/shared/GuardedScreens';
import { ToastHost } from '../components/ui/ToastHost';
import { useStartUp } from '../hooks/useStartUp';
import { queryClient } from '../services/query-client';

export default function AppFrame(): ReactElement | null {
  if (!useStartUp()) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="light" />
      <GuardedScreens />
      <ToastHost />
    </QueryClientProvider>
  );
}
