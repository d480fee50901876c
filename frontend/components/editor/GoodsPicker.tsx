import { barcodeKey, skuKey } from '@optical-shop/domain/barcodes';
import { searchWords } from '@optical-shop/domain/folding';
import type { Item } from '@optical-shop/domain/items';
import type { Service } from '@optical-shop/domain/orders';
import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useTranslation } from '../../context/wording';
import { sellable, useServiceSearch } from '../../hooks/editor/lookups';
import { useItemSearch } from '../../hooks/inventory';
import type { Sellable } from '../../utils/draft/lines';
import { isLikeACode } from '../../utils/scans';
import { ScanButton, type CodeReader } from '../scanning/ScanButton';
import { InactiveMatches } from '../shared/InactiveMatches';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NotLoaded } from '../ui/Loaded';
import { SearchPicker } from '../ui/SearchPicker';
import { Text } from '../ui/Text';
import { ItemOption, ServiceOption } from './GoodsOptions';

/** Looked up whole: as a search, a barcode could match a part of another item's. */
const BARCODE = /^(\d{8}|\(01\)|\])\S*$/;
const SERVICES_SHOWN = 4;

function hasCode({ barcode, sku }: Item, code: string): boolean {
  return (
    (barcode !== null && barcodeKey(barcode) === barcodeKey(code)) || skuKey(sku) === skuKey(code)
  );
}

function isNamed(option: Item | Service, word: string): boolean {
  const words = searchWords('id' in option ? option.name : option.description);
  return searchWords(word).every((part) => words.includes(part));
}

/** Not a deferred value: drawn in slices between other work, the list would come much later. */
function useIsPainted(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPainted(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted;
}

interface Props {
  searchRef: RefObject<TextInput | null>;
  underSheet: boolean;
  /** How many of each item the draft has. */
  units: Record<string, number>;
  /** How many the saved order has, when one is being edited. */
  held: Record<string, number>;
  onAdd: (goods: Sellable) => void;
}

/** One search for whatever can go on an order: stock items, earlier services and new ones. */
export function GoodsPicker(props: Props): ReactElement {
  const { searchRef, underSheet, units, held, onAdd } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const reader = useRef<CodeReader>(null);
  const text = query.trim();
  // The best sellers follow the editor's first paint. What is typed or scanned does not wait for it.
  const isListed = useIsPainted() || text !== '';
  const stock = useItemSearch(text, isListed);
  const earlier = useServiceSearch(text, isListed);
  const services = earlier.services.slice(0, SERVICES_SHOWN);
  const isBarcode = BARCODE.test(text);
  const exact = stock.items.filter((item) => hasCode(item, text));
  const options = isBarcode ? exact : [...stock.items, ...services];
  const stale = stock.stale || earlier.stale;

  /** A model's number finds the frame that is named for it, but never a longer code. */
  function isCode(typed: string): boolean {
    const [first] = typed === query && !stale ? options : [];
    return isLikeACode(typed) && !(first && (first === exact[0] || isNamed(first, typed)));
  }

  function add(option: Item | Service): void {
    onAdd('id' in option ? sellable(option) : { ...option, item_id: null });
  }

  function clearSearch(): void {
    // Someone who typed goes on typing; someone who taps best sellers gets no keyboard.
    if (text) searchRef.current?.focus();
    setQuery('');
  }

  function pick(option: Item | Service): void {
    clearSearch();
    add(option);
  }

  function addService(): void {
    clearSearch();
    onAdd({ item_id: null, description: text, unit_price: null });
  }

  function submitUnmatched(typed: string): void {
    if (isLikeACode(typed)) {
      setQuery('');
      reader.current?.read(typed);
    } else if (text) addService();
  }

  function footer(): ReactElement | undefined {
    const { error, isPaused, data } = stock.query;
    if (error || (isPaused && options.length === 0))
      return <NotLoaded query={stock.query} isSearch={text !== ''} />;
    if (isBarcode && !stale && exact.length === 0)
      return <Text tone="muted">{t('editor.goods.unknownCode')}</Text>;
    if (text || data?.length !== 0 || services.length > 0) return undefined;
    return (
      <Text variant="small" tone="muted">
        {t('editor.goods.noItems')}
      </Text>
    );
  }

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
        label={t('editor.goods.search')}
        placeholder={t('editor.goods.searchHint')}
        query={query}
        onQuery={setQuery}
        open={isListed}
        stale={stale}
        isCode={isCode}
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
        trailing={<ScanButton ref={reader} activeOnly underDialog={underSheet} onItem={add} />}
        footer={
          <>
            {text !== '' && !isBarcode && exact.length === 0 && (
              <Button
                kind="outline"
                icon="create-outline"
                label={t('editor.goods.addService', { text })}
                onPress={addService}
              />
            )}
            {footer()}
            {text !== '' && !stale && stock.items.length === 0 && (
              <InactiveMatches topic="items" text={text} />
            )}
          </>
        }
      />
    </Card>
  );
}
