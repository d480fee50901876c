import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { usePayers } from '../../hooks/payers';
import { useOwing } from '../../hooks/payments';
import { goBack } from '../../hooks/navigation';
import { useScreenParams } from '../../hooks/useScreenParams';
import { useShopFormat } from '../../hooks/useShopFormat';
import { useIsPhone } from '../../hooks/useWide';
import { PayerList } from '../payers/PayerList';
import { Screen } from '../shared/Screen';
import { Segments } from '../ui/Segments';
import { DayTakings } from './DayTakings';
import { OwingOrders } from './OwingOrders';

const VIEWS = ['payment', 'refund', 'payers', 'takings'] as const;

export function PaymentsTab(): ReactElement {
  const { t } = useTranslation();
  const { locale, today } = useShopFormat();
  const [params, setParams] = useScreenParams('payments');
  const view = VIEWS.find((name) => name === params.view) ?? 'payment';
  const isAnotherDay = (params.day ?? today()) !== today();
  const owing = { payment: useOwing('outstanding'), refund: useOwing('refunds-due') };
  const payers = usePayers();
  const counts = {
    payment: owing.payment.sums?.count,
    refund: owing.refund.sums?.count,
    payers: undefined,
    takings: undefined,
  };
  const offered = VIEWS.filter(
    (name) => name !== 'payers' || name === view || payers.items.length > 0,
  );
  const isCrowded = useIsPhone() && offered.includes('payers');
  const labels = {
    payment: t('payments.payment.list'),
    refund: t('payments.refund.list'),
    payers: t('payers.list'),
    takings: t(isAnotherDay || isCrowded ? 'payments.takings.short' : 'payments.takings.list'),
  };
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
        options={offered.map((value) => ({
          value,
          label: labels[value],
          count: counts[value]?.toLocaleString(locale),
        }))}
      />
      {view === 'takings' ? (
        <DayTakings day={params.day} onDay={(day) => setParams({ day })} />
      ) : (
        <View className="w-full max-w-5xl flex-1 self-center">
          {view === 'payers' ? (
            <PayerList list={payers} />
          ) : (
            <OwingOrders key={view} kind={view} list={owing[view]} />
          )}
        </View>
      )}
    </Screen>
  );
}
