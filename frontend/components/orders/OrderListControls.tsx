import { ORDER_SEGMENTS } from '@optical-shop/domain/order-status';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOrderCounts } from '../../hooks/orders';
import { useSearchText } from '../../hooks/useSearchText';
import { useShopFormat } from '../../hooks/useShopFormat';
import type { Place } from '../../utils/addresses';
import { shelfOf, type Shelf } from '../../utils/order-filters';
import { Chip } from '../ui/Chip';
import { DayRangeDialog } from '../ui/DayRangeDialog';
import { SearchBar } from '../ui/SearchBar';
import { Segments } from '../ui/Segments';

export interface InOrdersPlace {
  place: Place<'orders'>;
  setPlace: (change: Place<'orders'>) => void;
}

/** Takes off the quick filters, which only pending orders have. */
export const WHOLE_SHELF = { ready: undefined, due: undefined };

export function OrderListControls({ place, setPlace }: InOrdersPlace): ReactElement {
  const { t } = useTranslation();
  const { day, locale } = useShopFormat();
  const counts = useOrderCounts().data;
  const [text, setText] = useSearchText(place.q, (q) => setPlace({ q }));
  const [isPickingDays, setPickingDays] = useState(false);
  const shelf = shelfOf(place);
  const stay = (change: Place<'orders'>): void => setPlace({ ...change, segment: shelf });

  const shelves: Shelf[] = shelf === 'all' ? [...ORDER_SEGMENTS, 'all'] : [...ORDER_SEGMENTS];
  const quickFilters = [
    { name: 'ready', isOn: Boolean(place.ready), change: { ready: 'true' } },
    { name: 'due_today', isOn: place.due === 'today', change: { due: 'today' } },
    { name: 'overdue', isOn: place.due === 'overdue', change: { due: 'overdue' } },
  ] as const;
  const days = [...new Set([place.from, place.to])]
    .flatMap((end) => (end && Date.parse(end) ? day(end) : []))
    .join(' – ');

  return (
    <>
      <Segments
        tone="orange"
        value={shelf}
        onChange={(segment) => setPlace({ ...WHOLE_SHELF, segment })}
        options={shelves.map((value) => ({
          value,
          label: t(`orders.shelves.${value}`),
          count: value === 'all' ? undefined : counts?.[value].toLocaleString(locale),
        }))}
      />
      <View className="gap-2 px-4 pt-3">
        <SearchBar
          label={t('orders.search')}
          value={text}
          onChange={setText}
          onFilter={() => setPickingDays(true)}
          filtered={days !== ''}
        />
        <View className="flex-row flex-wrap gap-2">
          {shelf === 'pending' &&
            quickFilters.map(({ name, isOn, change }) => (
              <Chip
                key={name}
                label={[t(`orders.quick.${name}`), counts?.[name]].join(' ').trim()}
                selected={isOn}
                onPress={() => stay({ ...WHOLE_SHELF, ...(isOn ? {} : change) })}
              />
            ))}
          {days !== '' && (
            <Chip
              icon="calendar"
              label={days}
              onRemove={() => stay({ from: undefined, to: undefined })}
            />
          )}
          {place.doctor && (
            <Chip
              icon="medkit"
              label={t('orders.oneDoctor')}
              onRemove={() => stay({ doctor: undefined })}
            />
          )}
          {place.customer && (
            <Chip
              icon="person"
              label={t('orders.oneCustomer')}
              onRemove={() => stay({ customer: undefined })}
            />
          )}
        </View>
      </View>
      {isPickingDays && (
        <DayRangeDialog
          from={place.from}
          to={place.to}
          onPick={stay}
          onClose={() => setPickingDays(false)}
        />
      )}
    </>
  );
}
