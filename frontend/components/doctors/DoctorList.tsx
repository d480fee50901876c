import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useDoctorList } from '../../hooks/doctors';
import { onlyItemOf } from '../../hooks/usePagedList';
import { usePeopleSearch } from '../../hooks/usePeopleSearch';
import { useListParams } from '../../hooks/useScreenParams';
import { PeopleSearch } from '../customers/PeopleSearch';
import { PersonLine } from '../customers/PersonLine';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { InactiveMatches } from '../shared/InactiveMatches';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';

export function DoctorList({ onAdd }: { onAdd: (text?: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [params, setParams] = useListParams('customers');
  const search = usePeopleSearch();
  const { q } = search;
  const list = useDoctorList({ q, inactive: params.inactive ? true : undefined });
  const why = q ? 'noMatch' : 'empty';
  return (
    <>
      <PeopleSearch {...search} label={t('doctors.search')} onlyMatch={onlyItemOf(list)} />
      <PagedList
        list={list}
        header={
          q && !params.inactive && list.items.length === 0 && !list.query.isPlaceholderData ? (
            <InactiveMatches
              topic="doctors"
              text={q}
              onShow={() => setParams({ inactive: 'true' })}
            />
          ) : null
        }
        empty={
          <EmptyState
            icon={q ? 'search' : 'medkit'}
            title={t(`doctors.${why}.title`)}
            hint={t(`doctors.${why}.hint`)}
            action={{ label: t('common.add'), tone: 'violet', onPress: () => onAdd(q) }}
          />
        }
        renderItem={({ id, name, clinic, phone, active }) => (
          <Card dense selected={id === params.id} onPress={() => setParams({ id })}>
            <PersonLine name={name} detail={clinic ?? phone} tone={active ? 'violet' : 'gray'}>
              {!active && <Badge label={t('customers.inactive')} />}
            </PersonLine>
          </Card>
        )}
      />
    </>
  );
}
