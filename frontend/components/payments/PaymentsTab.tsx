import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useOwing } from '../../hooks/payments';
import { useWayBack } from '../../hooks/useGo';
import { usePlace } from '../../hooks/usePlace';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Screen } from '../shared/Screen';
import { Segments } from '../ui/Segments';
import { DayTakings } from './DayTakings';
import { OwingOrders } from './OwingOrders';

const VIEWS = ['payment', 'refund', 'takings'] as const;

export function PaymentsTab(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useShopFormat();
  const [place, setPlace] = usePlace('payments');
  const wayBack = useWayBack();
  const view = VIEWS.find((name) => name === place.view) ?? 'payment';
  const owing = { payment: useOwing('outstanding'), refund: useOwing('refunds-due') };
  return (
    <Screen title={t('common.tabs.payments')} tone="indigo" onBack={wayBack}>
      <Segments
        tone="indigo"
        value={view}
        onChange={(next) => setPlace({ view: next, day: undefined })}
        options={VIEWS.map((value) => ({
          value,
          label: t(`payments.${value}.list`),
          count: value === 'takings' ? undefined : owing[value].sums?.count.toLocaleString(locale),
        }))}
      />
      {view === 'takings' ? (
        <DayTakings day={place.day} onDay={(day) => setPlace({ day })} />
      ) : (
        <View className="w-full max-w-5xl flex-1 self-center">
          <OwingOrders key={view} kind={view} list={owing[view]} />
        </View>
      )}
    </Screen>
  );
}
