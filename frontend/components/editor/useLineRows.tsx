import { unitsByItem } from '@optical-shop/domain/items';
import type { Refraction } from '@optical-shop/domain/prescriptions';
import { useDeferredValue, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { rowsOf } from '../../utils/draft/rows';
import { useOpenEditor } from './editor-context';
import { LineRow } from './LineRow';
import { requestFor } from './scroll-requests';

/** From this width of the window, the order's panel has room for a whole line in one row. */
const ONE_ROW_FROM = 1150;
/** More than the tallest window shows. The others are drawn just after them. */
const FIRST_ROWS = 20;
const TOP_ROWS = 8;

/** `pair` is null for the goods outside any, and `powers` are what its lenses are made to. */
type DrawRows = (pair: string | null, powers?: Refraction) => ReactElement[];

export function useLineRows(): DrawRows {
  const { width, fontScale } = useWindowDimensions();
  const { draft, figures, prescribed, faults, scrollRequest, change } = useOpenEditor();
  // After an unanswered save, what is missing from the shelf may be this very order's.
  const wanted = draft.unanswered ? {} : unitsByItem(draft.lines);
  const held = unitsByItem(draft.editing?.lines ?? []);
  const drawn = useDeferredValue(draft.lines.length > 0 ? Infinity : FIRST_ROWS, FIRST_ROWS);
  // Rows that came later would push away what was scrolled to.
  const rows = rowsOf(draft.lines).slice(0, scrollRequest ? undefined : drawn);
  return (pair, powers) =>
    rows
      .filter(({ line }) => line.pair === pair)
      .map(({ line, twin, index }) => (
        <LineRow
          key={line.key}
          line={line}
          twin={twin}
          powers={line.category === 'contact_lens' ? prescribed.contact_lenses : powers}
          wanted={wanted[line.item_id ?? ''] ?? 0}
          held={held[line.item_id ?? ''] ?? 0}
          rate={figures.taxes.length > 1 ? figures.lines[index]?.tax_rate : undefined}
          oneRow={width / fontScale >= ONE_ROW_FROM}
          nearTop={index < TOP_ROWS}
          discountFault={faults[`lines.${index}.discount`]}
          priceFault={faults[`lines.${index}.unit_price`]}
          fault={faults[`lines.${index}.item_id`] ?? faults[`lines.${index}.tax_rate_id`]}
          request={requestFor(scrollRequest, `lines.${index}`, `lines.${twin ? index + 1 : index}`)}
          change={change}
        />
      ));
}
