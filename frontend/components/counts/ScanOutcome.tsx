import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { CountScans } from '../../hooks/useCountScans';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** What became of the latest scan, and of any that were not counted. */
export function ScanOutcome({ scans }: { scans: CountScans }): ReactElement {
  const { t } = useTranslation();
  const { last, failed } = scans;
  const names = [...new Set(failed.map(({ name }) => name))].join(', ');
  return (
    <>
      {last && (
        <Box className="flex-row items-center gap-2 rounded-lg border border-emerald-600 bg-white pl-3">
          <Box className="flex-1 py-1">
            <Text variant="row" aria-live="polite">
              {t('counts.last', { name: last.name, counted: last.counted })}
            </Text>
            {last.set_aside > 0 && (
              <Text variant="small" tone="amber" weight="semibold">
                {t('counts.setAside', { count: last.set_aside })}
              </Text>
            )}
          </Box>
          <Button
            kind="plain"
            label={t('counts.oneFewer')}
            disabled={!last.counted}
            onPress={() => scans.add(last.item_id, last.name, -1)}
          />
        </Box>
      )}
      {failed.length > 0 && (
        <Notice tone="red" message={t('counts.failed', { count: failed.length, names })}>
          <Box className="flex-row gap-2">
            {failed.some(({ refusal }) => refusal.isWorthRetrying) && (
              <Button kind="outline" label={t('common.retry')} onPress={scans.retry} />
            )}
            <Button kind="plain" tone="gray" label={t('counts.leaveOut')} onPress={scans.dismiss} />
          </Box>
        </Notice>
      )}
    </>
  );
}
