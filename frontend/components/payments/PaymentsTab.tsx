import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useOwing } from '../../hooks/payments';
import { goBack } from '../../hooks/navigation';
import { useScreenParams } from '../../hooks/useScreenParams';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Screen } from '../shared/Screen';
import { Segments } from '../ui/Segments';
import { DayTakings } from './DayTakings';
import { OwingOrders } from './OwingOrders';

const VIEWS = ['payment', 'refund', 'takings'] as const;

export function PaymentsTab(): ReactElement {
  const { t } = useTranslation();
  const { locale, today } = useShopFormat();
  const [params, setParams] = useScreenParams('payments');
  const view = VIEWS.find((name) => name === params.view) ?? 'payment';
  const isAnotherDay = (params.day ?? today()) !== today();
  const owing = { payment: useOwing('outstanding'), refund: useOwing('refunds-due') };
  return (
    <Screen
      title={t('common.tabs.payments')}
      tone="indigo"
      onBack={params.back ? goBack : undefined}
    >
      <Segments
        tone="indigo"
        value={view}
        onChange={(next) => setParams({ view: next, day: undefined })}
        options={VIEWS.map((value) => ({
          value,
          label: t(
            value === 'takings' && isAnotherDay ? 'payments.takings.net' : `payments.${value}.list`,
          ),
          count: value === 'takings' ? undefined : owing[value].sums?.count.toLocaleString(locale),
        }))}
      />
      {view === 'takings' ? (
        <DayTakings day={params.day} onDay={(day) => setParams({ day })} />
      ) : (
        <View className="w-full max-w-5xl flex-1 self-center">
          <OwingOrders key={view} kind={view} list={owing[view]} />
        </View>
      )}
    </Screen>
  );
}
