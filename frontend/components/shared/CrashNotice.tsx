import { onlineManager } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate, useLandingAddress } from '../../hooks/navigation';
import { reportCrash } from '../../services/crash-reports';
import { queryClient } from '../../services/query-client';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function CrashNotice({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const landing = useLandingAddress();
  useEffect(() => reportCrash(error), [error]);

  function drawAgain(): void {
    // Cached data may be what the screen could not draw.
    if (onlineManager.isOnline()) queryClient.removeQueries({ type: 'inactive' });
    void retry();
  }

  function goHome(): void {
    navigate(landing);
    drawAgain();
  }

  return (
    <Box role="alert" className="flex-1 items-center justify-center bg-gray-50">
      <Box>
        <EmptyState icon="bandage" title={t('common.crash.title')} hint={t('common.crash.hint')} />
        <Box className="flex-row justify-center gap-3">
          <Button kind="outline" label={t('common.retry')} onPress={drawAgain} />
          <Button label={t('common.goHome')} onPress={goHome} />
        </Box>
      </Box>
    </Box>
  );
}
