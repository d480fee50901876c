import type { Customer } from '@optical-shop/domain/customers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { usePrescriptions } from '../../hooks/prescriptions';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { Button } from '../ui/Button';
import { NotLoaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { PrescriptionCard } from './PrescriptionCard';
import { SightChart } from './SightChart';

const SHOWN_AT_FIRST = 3;

export function PrescriptionHistory({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const { items, query } = usePrescriptions(customer.id);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? items : items.slice(0, SHOWN_AT_FIRST);
  return (
    <AfterFirstPaint>
      <Text variant="row" heading className="mt-2">
        {t('prescriptions.title')}
      </Text>
      {!query.data && <NotLoaded query={query} />}
      {query.data && items.length === 0 && <Text tone="muted">{t('prescriptions.none')}</Text>}
      {shown.map((prescription, at) => (
        <PrescriptionCard
          key={prescription.id}
          customer={customer}
          prescription={prescription}
          newest={at === 0 && items.length > 1}
        />
      ))}
      {(shown.length < items.length || query.hasNextPage) && (
        <Button
          kind="outline"
          label={t('prescriptions.showOlder')}
          busy={query.isFetchingNextPage}
          onPress={() => (showsAll ? void query.fetchNextPage() : setShowsAll(true))}
        />
      )}
      {items.length > 1 && <SightChart prescriptions={items} />}
    </AfterFirstPaint>
  );
}
