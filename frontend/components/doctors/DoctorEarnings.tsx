import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useEarnings } from '../../hooks/doctors';
import { useNavigate } from '../../hooks/navigation';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { Button } from '../ui/Button';
import { FigureTile } from '../ui/FigureTile';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';

/** For the owner only. */
export function DoctorEarnings({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { money, locale } = useShopFormat();
  const navigate = useNavigate();
  return (
    <Loaded query={useEarnings(id)}>
      {({ orders, revenue, commission }) => (
        <>
          <View className="flex-row flex-wrap gap-3">
            <FigureTile
              icon="receipt"
              tone="orange"
              label={t('customers.orders')}
              value={orders.toLocaleString(locale)}
            />
            <FigureTile
              icon="cash"
              tone="emerald"
              label={t('doctors.revenue')}
              value={money(revenue)}
            />
            <FigureTile
              icon="ribbon"
              tone="violet"
              label={t('doctors.commission')}
              value={money(commission)}
            />
          </View>
          <View className="flex-row items-center gap-3">
            <Text variant="small" tone="muted" className="flex-1">
              {t('doctors.allTime')}
            </Text>
            <Button
              kind="outline"
              tone="violet"
              icon="document-text-outline"
              label={t('doctors.statement')}
              onPress={() => navigate(addresses.reports({ name: 'doctors', doctor: id }))}
            />
          </View>
        </>
      )}
    </Loaded>
  );
}
