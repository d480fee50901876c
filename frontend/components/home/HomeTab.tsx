import type { ReactElement } from 'react';
import { useIsOwner, useShop } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useHome } from '../../hooks/reports';
import { useNavigate } from '../../hooks/navigation';
import { useReportFormat } from '../../hooks/useReportFormat';
import { addresses } from '../../utils/addresses';
import { BackupWarning } from '../backups/BackupWarning';
import { Screen } from '../shared/Screen';
import { PinOffer } from '../sharing/PinOffer';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { FirstSteps } from './FirstSteps';
import { HomeFigures } from './HomeFigures';
import { LowStockAlerts } from './LowStockAlerts';
import { WeekOfSales } from './WeekOfSales';

export function HomeTab(): ReactElement {
  const { t } = useTranslation();
  const { dayAs, today } = useReportFormat();
  const navigate = useNavigate();
  const query = useHome();
  const isOwner = useIsOwner();
  const date = dayAs('spelledOut', today());
  return (
    <Screen title={t('common.tabs.home')} subtitle={useShop().name} tone="blue" scroll>
      <Box className="flex-row flex-wrap items-center gap-3">
        <Text variant="row" className="shrink grow-[100] basis-52">
          {date.charAt(0).toUpperCase() + date.slice(1)}
        </Text>
        <Box className="max-w-full grow flex-row flex-wrap gap-2">
          <Button
            kind="outline"
            tone="emerald"
            icon="flash"
            className="grow"
            label={t('home.quickSale')}
            onPress={() => navigate(addresses.orderEditor({ walk_in: 'true' }))}
          />
          <Button
            icon="add"
            className="grow"
            label={t('home.newOrder')}
            onPress={() => navigate(addresses.orderEditor())}
          />
        </Box>
      </Box>
      <PinOffer />
      <Loaded query={query}>
        {(home) => (
          <>
            <HomeFigures home={home} />
            {isOwner && <BackupWarning isEmpty={!Object.values(home.has).includes(true)} />}
            <Columns>
              {home.has.orders ? (
                home.week && <WeekOfSales week={home.week} />
              ) : (
                <FirstSteps has={home.has} />
              )}
              {home.has.items && <LowStockAlerts home={home} />}
            </Columns>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
