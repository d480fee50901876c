import { ITEM_CATEGORIES, type ItemCategory } from '@optical-shop/domain/items';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useCounts, useStartCount } from '../../hooks/stock-counts';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SaveButton } from '../ui/SaveButton';
import { SelectField } from '../ui/SelectField';
import { Text } from '../ui/Text';
import { countName } from './count-name';

export function CountList(): ReactElement {
  const { t } = useTranslation();
  const { instant } = useShopFormat();
  const navigate = useNavigate();
  const counts = useCounts();
  const [chosen, setChosen] = useState<ItemCategory | ''>('');
  const open = ({ id }: { id: string }): void => navigate(addresses.stockCount({ id }));
  const start = useStartCount({ onDone: open });
  return (
    <Box className="w-full max-w-5xl flex-1 self-center">
      <Box className="flex-row flex-wrap items-end gap-2 px-4 pt-4">
        <SelectField<ItemCategory | ''>
          className="min-w-[160px] flex-1"
          label={t('counts.what')}
          value={chosen}
          onChange={setChosen}
          options={[null, ...ITEM_CATEGORIES].map((category) => ({
            value: category ?? '',
            label: countName(t, { category }),
          }))}
        />
        <SaveButton
          tone="emerald"
          label={t('counts.start')}
          busy={start.pending}
          onPress={() => start.run({ category: chosen || null })}
        />
      </Box>
      <PagedList
        list={counts}
        renderItem={(count) => (
          <Card className="flex-row items-center gap-3" onPress={() => open(count)}>
            <Box className="flex-1">
              <Text variant="row">{countName(t, count)}</Text>
              <Text variant="small" tone="muted">
                {instant(count.finished_at ?? count.created_at)}
              </Text>
            </Box>
            <Badge
              tone={count.status === 'finished' ? 'emerald' : 'amber'}
              label={t(`counts.statuses.${count.status}`)}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="clipboard-outline"
            title={t('counts.noneTitle')}
            hint={t('counts.none')}
          />
        }
      />
    </Box>
  );
}
