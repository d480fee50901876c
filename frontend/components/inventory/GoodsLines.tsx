import { MAX_RECEIVED_LINES, type Item } from '@optical-shop/domain/items';
import { say } from '@optical-shop/domain/messages';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from '../../context/wording';
import { showErrorToast } from '../../services/toasts';
import { withOneMore, type GoodsLine } from '../../utils/goods-lines';
import { Button } from '../ui/Button';
import { GoodsRow } from './GoodsRow';
import { ReceivedItemSearch } from './ReceivedItemSearch';

/** Each row has fields, which are slow to draw by the hundred. */
const ROWS_AT_ONCE = 30;

interface Props extends Pick<ComponentProps<typeof GoodsRow>, 'purpose'> {
  lines: readonly GoodsLine[];
  /** From the latest list, since a scan's answer may have arrived since this one was drawn. */
  onChange: (change: (lines: GoodsLine[]) => GoodsLine[]) => void;
  detailOf: (line: GoodsLine) => string;
  warningOf?: (line: GoodsLine) => string | undefined;
  /** What a new line's cost starts as. */
  costOf?: (item: Item) => number | undefined;
  empty: ReactNode;
}

/** Items collected in a dialog by search and scan, each with a quantity. */
export function GoodsLines(props: Props): ReactElement {
  const { purpose, lines, onChange, detailOf, warningOf, costOf, empty } = props;
  const { t, language } = useTranslation();
  const [shown, setShown] = useState(ROWS_AT_ONCE);

  function add(item: Item): void {
    if (item.made_to_order && purpose !== 'labels')
      showErrorToast(say(language, 'made_to_order', { item: item.name }));
    else if (withOneMore(lines, item, null).length > MAX_RECEIVED_LINES)
      showErrorToast(t('supplies.lines.full', { limit: MAX_RECEIVED_LINES }));
    else onChange((now) => withOneMore(now, item, costOf?.(item) ?? null));
  }

  function edit(id: string, change: Partial<GoodsLine> | null): void {
    onChange((now) =>
      now.flatMap((line) => (line.item.id !== id ? line : change ? { ...line, ...change } : [])),
    );
  }

  return (
    <>
      <ReceivedItemSearch onItem={add} />
      {lines.length === 0 && empty}
      {lines.slice(0, shown).map((line) => (
        <GoodsRow
          key={line.item.id}
          line={line}
          purpose={purpose}
          detail={detailOf(line)}
          warning={warningOf?.(line)}
          onChange={(change) => edit(line.item.id, change)}
        />
      ))}
      {lines.length > shown && (
        <Button
          kind="plain"
          label={t('supplies.lines.more', { count: lines.length - shown })}
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      )}
    </>
  );
}
