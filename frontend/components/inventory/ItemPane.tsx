import type { ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useItem, useMovements } from '../../hooks/inventory';
import { Box } from '../ui/Box';
import { Loaded } from '../ui/Loaded';
import { PagedList } from '../ui/PagedList';
import { Text } from '../ui/Text';
import { ItemActions } from './ItemActions';
import { ItemSummary } from './ItemSummary';
import { MovementCard } from './MovementCard';

/** An item above its whole history, which may run to thousands of rows. */
export function ItemPane({ id, onDeleted }: { id: string; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const query = useItem(id);
  const movements = useMovements(id);
  return (
    <Loaded query={query}>
      {(item) => (
        <PagedList
          list={movements}
          renderItem={(movement) => <MovementCard movement={movement} />}
          empty={<Text tone="muted">{t('inventory.history.empty')}</Text>}
          header={
            <Box className="gap-3 pb-2">
              <ItemSummary item={item}>
                {isOwner && <ItemActions item={item} onDeleted={onDeleted} />}
              </ItemSummary>
              <Text variant="row" heading className="mt-2">
                {t('inventory.history.title')}
              </Text>
            </Box>
          }
        />
      )}
    </Loaded>
  );
}
