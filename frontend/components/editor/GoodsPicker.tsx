import type { Item } from '@optical-shop/domain/items';
import type { Service } from '@optical-shop/domain/orders';
import { memo, useRef, useState, type ReactElement, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useTranslation } from '../../context/wording';
import { keepLineItem, useServiceSearch } from '../../hooks/editor/lookups';
import { useItemSearch } from '../../hooks/inventory';
import type { Sellable } from '../../utils/draft/lines';
import { ScanButton, type CodeReader } from '../scanning/ScanButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NotLoaded } from '../ui/Loaded';
import { SearchPicker } from '../ui/SearchPicker';
import { Text } from '../ui/Text';
import { ItemOption, ServiceOption } from './GoodsOptions';

/** One word with a digit in it. */
const LIKE_A_CODE = /^\S*\d\S*$/;
/** Looked up whole: as a search, a barcode could match a part of another item's. */
const BARCODE = /^(\d{8}|\(01\)|\])\S*$/;
const SERVICES_SHOWN = 4;

interface Props {
  searchRef: RefObject<TextInput | null>;
  autoFocus: boolean;
  /** How many of each item the draft has. */
  units: Record<string, number>;
  /** How many the saved order has, when one is being edited. */
  held: Record<string, number>;
  onAdd: (goods: Sellable) => void;
}

/** One search for whatever can go on an order: stock items, earlier services and new ones. */
export const GoodsPicker = memo(function GoodsPicker(props: Props): ReactElement {
  const { searchRef, autoFocus, units, held, onAdd } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const reader = useRef<CodeReader>(null);
  const text = query.trim();
  const stock = useItemSearch(text);
  const earlier = useServiceSearch(text);
  const services = earlier.services.slice(0, SERVICES_SHOWN);
  const options = [...stock.items, ...services];

  function add(goods: Sellable): void {
    // Someone who typed goes on typing; someone who taps best sellers gets no keyboard.
    if (text) searchRef.current?.focus();
    setQuery('');
    onAdd(goods);
  }

  function pick(option: Item | Service): void {
    if (!('id' in option)) return add({ ...option, item_id: null });
    keepLineItem(option);
    add({ item_id: option.id, description: option.name, unit_price: option.price });
  }

  const addService = (): void => add({ item_id: null, description: text, unit_price: null });

  function submitUnmatched(): void {
    if (LIKE_A_CODE.test(text)) {
      setQuery('');
      reader.current?.read(text);
    } else if (text) addService();
  }

  function footer(): ReactElement | undefined {
    const { error, isPaused, data } = stock.query;
    if (error || (isPaused && options.length === 0))
      return <NotLoaded query={stock.query} isSearch={text !== ''} />;
    if (text || data?.length !== 0 || services.length > 0) return undefined;
    return (
      <Text variant="small" tone="muted">
        {t('editor.goods.noItems')}
      </Text>
    );
  }

  const isBarcode = BARCODE.test(text);
  return (
    <Card
      title={t('editor.goods.title')}
      action={
        !text &&
        options.length > 0 && (
          <Text variant="small" tone="muted">
            {t('editor.goods.bestSellers')}
          </Text>
        )
      }
    >
      <SearchPicker
        ref={searchRef}
        autoFocus={autoFocus}
        label={t('editor.goods.search')}
        placeholder={t('editor.goods.searchHint')}
        query={query}
        onQuery={setQuery}
        open={!isBarcode}
        stale={!isBarcode && (stock.stale || earlier.stale)}
        options={options}
        keyOf={(option) => ('id' in option ? option.id : option.description)}
        renderOption={(option) =>
          'id' in option ? (
            <ItemOption item={option} onOrder={units[option.id] ?? 0} held={held[option.id] ?? 0} />
          ) : (
            <ServiceOption service={option} />
          )
        }
        onPick={pick}
        onSubmit={submitUnmatched}
        trailing={<ScanButton ref={reader} activeOnly onItem={pick} />}
        footer={
          <>
            {text !== '' && (
              <Button
                kind="outline"
                icon="create-outline"
                label={t('editor.goods.addService', { text })}
                onPress={addService}
              />
            )}
            {footer()}
          </>
        }
      />
    </Card>
  );
});
