import type { Item } from '@optical-shop/domain/items';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useItemSearch } from '../../hooks/inventory';
import { isLikeACode } from '../../utils/scans';
import { ScanButton, type CodeReader } from '../scanning/ScanButton';
import { InactiveMatches } from '../shared/InactiveMatches';
import { SearchPicker } from '../ui/SearchPicker';
import { Text } from '../ui/Text';

const SHOWN = 6;

interface Props {
  onItem: (item: Item) => void;
  inDialog?: boolean;
}

export function ReceivedItemSearch({ onItem, inDialog = true }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { items, stale } = useItemSearch(text);
  const reader = useRef<CodeReader>(null);
  const noMatch = text.trim() !== '' && !stale && items.length === 0;
  return (
    <SearchPicker
      autoFocus
      label={t('inventory.search')}
      query={text}
      onQuery={setText}
      options={items.slice(0, SHOWN)}
      stale={stale}
      isCode={isLikeACode}
      keyOf={(item) => item.id}
      renderOption={({ name, sku, quantity }) => (
        <>
          <Text variant="row">{name}</Text>
          <Text variant="small" tone="gray">
            {sku} · {t('inventory.inStock', { quantity })}
          </Text>
        </>
      )}
      onPick={(item) => {
        setText('');
        onItem(item);
      }}
      onSubmit={(code) => {
        setText('');
        reader.current?.read(code);
      }}
      trailing={<ScanButton ref={reader} receiving underDialog={inDialog} onItem={onItem} />}
      footer={
        noMatch && (
          <>
            <Text tone="muted">{t('inventory.noMatch.title')}</Text>
            <InactiveMatches topic="items" text={text} />
          </>
        )
      }
    />
  );
}
