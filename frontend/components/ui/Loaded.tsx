import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { tones } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { Box } from './Box';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

interface Progress {
  error: { message: string; status?: number } | null;
  isPaused: boolean;
  refetch: () => unknown;
}

/** Stands in for data that is not here: still loading, refused, or never stored for offline use. */
export function NotLoaded({
  query,
  isSearch,
}: {
  query: Progress;
  isSearch?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  if (query.isPaused)
    return (
      <EmptyState
        icon="cloud-offline"
        title={t(isSearch ? 'common.offline.noSearch' : 'common.offline.notStored')}
        hint={t(isSearch ? 'common.offline.noSearchHint' : 'common.offline.notStoredHint')}
      />
    );
  if (query.error?.status === 404)
    return (
      <EmptyState icon="search" title={query.error.message} hint={t('common.notFound.record')} />
    );
  if (query.error) {
    return (
      <Notice message={query.error.message} className="m-4">
        <Button
          kind="outline"
          tone="red"
          label={t('common.retry')}
          onPress={query.refetch}
          className="self-start"
        />
      </Notice>
    );
  }
  return <Loading />;
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <Box className="grow items-center justify-center p-8">
      <ActivityIndicator size="large" aria-label={t('common.loading')} color={tones.blue.strong} />
    </Box>
  );
}

interface Props<Data> {
  query: Progress & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  // A record that was deleted on another device must not live on from the cache.
  const gone = query.error?.status === 404;
  return query.data === undefined || gone ? <NotLoaded query={query} /> : children(query.data);
}
