import type { Customer } from '@optical-shop/domain/customers';
import type { Prescription } from '@optical-shop/domain/prescriptions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { usePrescriptions } from '../../hooks/prescriptions';
import type { Paged } from '../../hooks/usePagedList';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { Button } from '../ui/Button';
import { NotLoaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { PrescriptionCard } from './PrescriptionCard';
import { SightChart } from './SightChart';

const SHOWN_AT_FIRST = 3;

export function PrescriptionHistory({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const glasses = usePrescriptions(customer.id);
  const lenses = usePrescriptions(customer.id, 'contact_lenses');
  const wearsLenses = lenses.items.length > 0;
  return (
    <AfterFirstPaint>
      {(!wearsLenses || glasses.items.length > 0 || !glasses.query.data) && (
        <OneKind
          title={t(wearsLenses ? 'prescriptions.kinds.glasses' : 'prescriptions.title')}
          customer={customer}
          list={glasses}
        />
      )}
      {(wearsLenses || (lenses.query.isError && glasses.query.isSuccess)) && (
        <OneKind
          title={t('prescriptions.kinds.contact_lenses')}
          customer={customer}
          list={lenses}
        />
      )}
    </AfterFirstPaint>
  );
}

interface KindProps {
  title: string;
  customer: Customer;
  list: Paged<Prescription>;
}

/** "Newest" and the chart stay within one kind. */
function OneKind({ title, customer, list: { items, query } }: KindProps): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? items : items.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <Text variant="row" heading className="mt-2">
        {title}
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
    </>
  );
}
