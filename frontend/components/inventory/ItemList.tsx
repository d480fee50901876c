import { ITEM_CATEGORIES, type Item } from '@optical-shop/domain/items';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useItemList } from '../../hooks/inventory';
import { useListParams } from '../../hooks/useScreenParams';
import { useSearchText } from '../../hooks/useSearchText';
import { ScanButton, type CodeReader } from '../scanning/ScanButton';
import { InactiveMatches } from '../shared/InactiveMatches';
import { Box } from '../ui/Box';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SearchBar } from '../ui/SearchBar';
import { ItemCard } from './ItemCard';
import { ItemFilterChips } from './ItemFilterChips';
import { StockTools } from './StockTools';

/** One word with a digit in it, as a scanner would type. */
const LOOKS_LIKE_A_CODE = /^(?=.*\d)\S{6,}$/;

interface Props {
  onAdd: () => void;
  /** Stands above the rows. */
  children: ReactNode;
}

export function ItemList({ onAdd, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const [params, setParams] = useListParams('inventory');
  const [text, setText] = useSearchText(params.q, (q) => setParams({ q }));
  const [choosing, setChoosing] = useState(false);
  const reader = useRef<CodeReader>(null);
  const q = params.q?.trim().slice(0, 100) || undefined;
  const filters = {
    category: ITEM_CATEGORIES.find((category) => category === params.category),
    low_stock: params.low_stock && 'true',
    inactive: params.inactive && 'true',
  };
  const list = useItemList({ ...filters, q });

  function open(item: Item): void {
    setParams({ id: item.id });
  }

  /** Enter opens a search's only result, and otherwise ends a code that has none in view. */
  function submit(typed: string): void {
    const [first, second] = typed.trim() === q && !list.query.isPlaceholderData ? list.items : [];
    if (first && !second) open(first);
    if (first || !LOOKS_LIKE_A_CODE.test(typed.trim())) return;
    setText('');
    reader.current?.read(typed);
  }

  const empty =
    q || filters.category || filters.low_stock ? (
      <EmptyState
        icon="search"
        title={t('inventory.noMatch.title')}
        hint={t('inventory.noMatch.hint')}
      />
    ) : (
      <EmptyState
        icon="glasses-outline"
        title={t('inventory.empty.title')}
        hint={t(isOwner ? 'inventory.empty.forOwner' : 'inventory.empty.forStaff')}
        action={isOwner ? { label: t('common.add'), tone: 'emerald', onPress: onAdd } : undefined}
      />
    );

  return (
    <>
      <Box className="gap-2 px-4 pt-4">
        <SearchBar
          label={t('inventory.search')}
          placeholder={t('inventory.searchShort')}
          value={text}
          onChange={setText}
          onSubmit={submit}
          onFilter={() => setChoosing(!choosing)}
          filtered={choosing || Object.values(filters).some(Boolean)}
          trailing={<ScanButton ref={reader} onItem={open} />}
        />
        <ItemFilterChips filters={filters} onChange={setParams} choosing={choosing} />
        {!choosing && <StockTools />}
        {children}
      </Box>
      <PagedList
        list={list}
        header={
          q && !params.inactive && list.items.length === 0 ? (
            <InactiveMatches
              topic="items"
              text={q}
              onShow={() => setParams({ inactive: 'true' })}
            />
          ) : null
        }
        empty={empty}
        selected={params.id}
        renderItem={(item, selected) => (
          <ItemCard item={item} selected={selected} onPress={() => open(item)} />
        )}
      />
    </>
  );
}
