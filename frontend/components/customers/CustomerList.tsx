import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useCustomerList } from '../../hooks/customers';
import { onlyItemOf } from '../../hooks/usePagedList';
import { usePlace } from '../../hooks/usePlace';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { CustomerCard } from './CustomerCard';
import { PeopleSearch } from './PeopleSearch';

export function CustomerList({ onAdd }: { onAdd: (text?: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [place, setPlace] = usePlace('customers');
  const q = place.q?.trim().slice(0, 100) || undefined;
  const list = useCustomerList({
    q,
    inactive: place.inactive ? true : undefined,
    eye_test_due: place.due ? true : undefined,
  });
  const why = q ? 'noMatch' : place.due ? 'noneDue' : 'empty';
  return (
    <>
      <PeopleSearch
        label={t('customers.search')}
        filters={['due', 'inactive']}
        onlyMatch={onlyItemOf(list)}
      />
      <PagedList
        list={list}
        empty={
          <EmptyState
            icon={q ? 'search' : 'people'}
            title={t(`customers.${why}.title`)}
            hint={t(`customers.${why}.hint`)}
            action={place.due ? undefined : { label: t('common.add'), onPress: () => onAdd(q) }}
          />
        }
        selected={place.id}
        renderItem={(customer, selected) => (
          <CustomerCard customer={customer} selected={selected} onSelect={setPlace} />
        )}
      />
    </>
  );
}
