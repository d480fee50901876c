import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useCustomerList } from '../../hooks/customers';
import { onlyItemOf } from '../../hooks/usePagedList';
import { usePeopleSearch } from '../../hooks/usePeopleSearch';
import { useListParams } from '../../hooks/useScreenParams';
import { InactiveMatches } from '../shared/InactiveMatches';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { CustomerCard } from './CustomerCard';
import { PeopleSearch } from './PeopleSearch';

export function CustomerList({ onAdd }: { onAdd: (text?: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [params, setParams] = useListParams('customers');
  const search = usePeopleSearch();
  const { q } = search;
  const list = useCustomerList({
    q,
    inactive: params.inactive ? true : undefined,
  });
  const why = q ? 'noMatch' : 'empty';
  return (
    <>
      <PeopleSearch {...search} label={t('customers.search')} onlyMatch={onlyItemOf(list)} />
      <PagedList
        list={list}
        header={
          q && !params.inactive && list.items.length === 0 && !list.query.isPlaceholderData ? (
            <InactiveMatches
              topic="customers"
              text={q}
              onShow={() => setParams({ inactive: 'true' })}
            />
          ) : null
        }
        empty={
          <EmptyState
            icon={q ? 'search' : 'people'}
            title={t(`customers.${why}.title`)}
            hint={t(`customers.${why}.hint`)}
            action={{ label: t('common.add'), onPress: () => onAdd(q) }}
          />
        }
        selected={params.id}
        renderItem={(customer, selected) => (
          <CustomerCard customer={customer} selected={selected} onSelect={setParams} />
        )}
      />
    </>
  );
}
