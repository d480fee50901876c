import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { queryOf, type PeopleSearchText } from '../../hooks/usePeopleSearch';
import { useListParams } from '../../hooks/useScreenParams';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';
import { SearchBar } from '../ui/SearchBar';

interface Props extends PeopleSearchText {
  label: string;
  /** The record that Enter opens, when the search has just one. */
  onlyMatch?: { id: string };
}

/** The search box and filter above customers or doctors. Both live in the address. */
export function PeopleSearch({ label, text, setText, q, onlyMatch }: Props): ReactElement {
  const { t } = useTranslation();
  const [params, setParams] = useListParams('customers');
  const [choosing, setChoosing] = useState(false);
  const filtered = choosing || Boolean(params.inactive);
  // Before another screen opens, since the browser's Back returns to the address as it was then.
  const keepInAddress = (): unknown =>
    text !== (params.q ?? '') && setParams({ q: text || undefined });
  return (
    <Box className="gap-2 px-4 pt-4">
      <SearchBar
        label={label}
        value={text}
        onChange={setText}
        onBlur={keepInAddress}
        onSubmit={(typed) => {
          keepInAddress();
          if (onlyMatch && queryOf(typed) === q) setParams({ id: onlyMatch.id });
        }}
        onFilter={() => setChoosing(!choosing)}
        filtered={filtered}
      />
      {filtered && (
        <Box className="flex-row">
          <Chip
            label={t('customers.showInactive')}
            onPress={() => setParams({ inactive: 'true' })}
            onRemove={params.inactive ? () => setParams({ inactive: undefined }) : undefined}
          />
        </Box>
      )}
    </Box>
  );
}
