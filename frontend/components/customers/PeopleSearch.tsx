import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useListParams } from '../../hooks/useScreenParams';
import { useSearchText } from '../../hooks/useSearchText';
import { Chip } from '../ui/Chip';
import { SearchBar } from '../ui/SearchBar';

const FILTER_NAMES = { due: 'customers.dueFilter', inactive: 'customers.showInactive' } as const;

interface Props {
  label: string;
  filters: (keyof typeof FILTER_NAMES)[];
  /** The record that Enter opens, when the search has just one. */
  onlyMatch?: { id: string };
}

/** The search box and filters above customers or doctors. Both live in the address. */
export function PeopleSearch({ label, filters, onlyMatch }: Props): ReactElement {
  const { t } = useTranslation();
  const [params, setParams] = useListParams('customers');
  const [text, setText] = useSearchText(params.q, (q) => setParams({ q }));
  const [choosing, setChoosing] = useState(false);
  const active = filters.filter((name) => params[name]);
  const shown = choosing ? filters : active;
  return (
    <View className="gap-2 px-4 pt-4">
      <SearchBar
        label={label}
        value={text}
        onChange={setText}
        onSubmit={(typed) => onlyMatch && typed === params.q && setParams({ id: onlyMatch.id })}
        onFilter={() => setChoosing(!choosing)}
        filtered={choosing || active.length > 0}
      />
      {shown.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {shown.map((name) => (
            <Chip
              key={name}
              label={t(FILTER_NAMES[name])}
              onPress={() => setParams({ [name]: 'true' })}
              onRemove={params[name] ? () => setParams({ [name]: undefined }) : undefined}
            />
          ))}
        </View>
      )}
    </View>
  );
}
