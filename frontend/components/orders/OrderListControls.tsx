import { LAB_LISTS } from '@optical-shop/domain/lab';
import { ORDER_SEGMENTS } from '@optical-shop/domain/order-status';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useCustomer } from '../../hooks/customers';
import { useDoctor } from '../../hooks/doctors';
import { useOrderCounts } from '../../hooks/orders';
import { useShopFormat } from '../../hooks/useShopFormat';
import { useIsPhone, useWide } from '../../hooks/useWide';
import type { ScreenParams } from '../../utils/addresses';
import { listSegmentOf, type OrdersParamsProps, type ListSegment } from '../../utils/order-filters';
import { LabScanner } from '../pairs/LabScanner';
import { WayToQuotes } from '../quotes/QuoteList';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { DayRangeDialog } from '../ui/DayRangeDialog';
import { Segments } from '../ui/Segments';
import { OrderSearch } from './OrderSearch';

/** Takes off the quick filters, which only pending orders have. */
export const WHOLE_SHELF = { ready: undefined, due: undefined, lab: undefined };

export function OrderListControls({ params, setParams }: OrdersParamsProps): ReactElement {
  const { t } = useTranslation();
  const { day, locale } = useShopFormat();
  const wide = useWide();
  const counts = useOrderCounts().data;
  const [isPickingDays, setPickingDays] = useState(false);
  const shown = listSegmentOf(params);
  const stay = (change: ScreenParams<'orders'>): void => setParams({ ...change, segment: shown });

  const segments: ListSegment[] =
    shown === 'all' ? [...ORDER_SEGMENTS, 'all'] : [...ORDER_SEGMENTS];
  const quickFilters = [
    // A shop sees a lab's list only while something is on it.
    ...LAB_LISTS.map((lab) => ({ name: lab, isOn: params.lab === lab, change: { lab } })).filter(
      ({ name, isOn }) => isOn || counts?.[name],
    ),
    { name: 'ready', isOn: Boolean(params.ready), change: { ready: 'true' } },
    { name: 'due_today', isOn: params.due === 'today', change: { due: 'today' } },
    { name: 'overdue', isOn: params.due === 'overdue', change: { due: 'overdue' } },
  ] as const;
  // In a row that slides, what narrows the list comes first, so that it is never out of sight.
  const first = useIsPhone() ? quickFilters.find(({ isOn }) => isOn) : undefined;
  const inRow = first ? [first, ...quickFilters.filter((other) => other !== first)] : quickFilters;
  const days = [...new Set([params.from, params.to])]
    .flatMap((end) => (end && Date.parse(end) ? day(end) : []))
    .join(' – ');

  return (
    <>
      <Segments
        tone="orange"
        value={shown}
        onChange={(segment) => setParams({ ...WHOLE_SHELF, segment })}
        options={segments.map((value) => ({
          value,
          label: t(`orders.segments.${value}`),
          count: value === 'all' ? undefined : counts?.[value].toLocaleString(locale),
        }))}
      />
      <Box className="gap-2 px-4 pt-3">
        <OrderSearch params={params} setParams={setParams} onFilter={() => setPickingDays(true)} />
        <ChipRow key={first?.name}>
          {days !== '' && (
            <Chip
              icon="calendar"
              label={days}
              onRemove={() => stay({ from: undefined, to: undefined })}
            />
          )}
          {params.doctor && (
            <DoctorChip id={params.doctor} onRemove={() => stay({ doctor: undefined })} />
          )}
          {params.customer && (
            <CustomerChip id={params.customer} onRemove={() => stay({ customer: undefined })} />
          )}
          {shown === 'pending' &&
            inRow.map(({ name, isOn, change }) => (
              <Chip
                key={name}
                label={
                  t(`orders.quick.${name}`) +
                  (counts ? ` (${counts[name].toLocaleString(locale)})` : '')
                }
                selected={isOn}
                onPress={() => stay({ ...WHOLE_SHELF, ...(isOn ? {} : change) })}
              />
            ))}
          {!wide && <WayToQuotes as={Chip} setParams={setParams} />}
        </ChipRow>
        {shown === 'pending' && params.lab && (
          <LabScanner stage={params.lab === 'to_send' ? 'to_send' : 'at_lab'} />
        )}
      </Box>
      {isPickingDays && (
        <DayRangeDialog
          from={params.from}
          to={params.to}
          onPick={stay}
          onClose={() => setPickingDays(false)}
        />
      )}
    </>
  );
}

interface PersonFilter {
  id: string;
  onRemove: () => void;
}

function DoctorChip({ id, onRemove }: PersonFilter): ReactElement {
  const { t } = useTranslation();
  const name = useDoctor(id).data?.name;
  return <Chip icon="medkit" label={name ?? t('orders.oneDoctor')} onRemove={onRemove} />;
}

function CustomerChip({ id, onRemove }: PersonFilter): ReactElement {
  const { t } = useTranslation();
  const name = useCustomer(id).data?.name;
  return <Chip icon="person" label={name ?? t('orders.oneCustomer')} onRemove={onRemove} />;
}
