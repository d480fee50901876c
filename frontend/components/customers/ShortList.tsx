import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { Paged } from '../../hooks/usePagedList';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NotLoaded } from '../ui/Loaded';

interface Props<Item> {
  title: string;
  list: Paged<Item>;
  children: (item: Item) => ReactElement;
}

/** A card of the latest few entries on a person's page. With none, there is no card. */
export function ShortList<Item>({ title, list, children }: Props<Item>): ReactElement | null {
  const { t } = useTranslation();
  const { items, query } = list;
  if (items.length === 0 && !query.isError) return null;
  return (
    <Card title={title} className="gap-3">
      {items.map(children)}
      {!query.data && <NotLoaded query={query} />}
      {query.hasNextPage && (
        <Button
          kind="plain"
          label={t('customers.showEarlier')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Card>
  );
}
