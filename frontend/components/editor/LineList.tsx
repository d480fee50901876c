import { unitsByItem } from '@optical-shop/domain/items';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTranslation } from '../../context/wording';
import { Box } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { LineRow } from './LineRow';
import { requestFor, ScrollTarget } from './ScrollTarget';
import { useOpenEditor } from './editor-context';

/** From this width of the window, the order's panel has room for a whole line in one row. */
const ONE_ROW_FROM = 1150;

export function LineList(): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { draft, figures, faults, scrollRequest, change } = useOpenEditor();
  // After an unanswered save, what is missing from the shelf may be this very order's.
  const wanted = draft.unanswered ? {} : unitsByItem(draft.lines);
  const held = unitsByItem(draft.editing?.lines ?? []);
  return (
    // As a flex column, a browser would lay out every line again at each keystroke.
    <Box className="web:block">
      {draft.lines.length === 0 && (
        <Box className="items-center gap-1 border-b border-gray-200 px-4 py-7">
          <Icon name="glasses-outline" size={56} tone="faint" />
          <Text variant="row">{t('editor.noLines')}</Text>
          <Text variant="small" tone="muted" className="text-center">
            {t('editor.noLinesHint')}
          </Text>
        </Box>
      )}
      {draft.lines.map((line, index) => (
        <LineRow
          key={line.key}
          line={line}
          wanted={wanted[line.item_id ?? ''] ?? 0}
          held={held[line.item_id ?? ''] ?? 0}
          rate={figures.taxes.length > 1 ? figures.lines[index]?.tax_rate : undefined}
          oneRow={width / fontScale >= ONE_ROW_FROM}
          discountFault={faults[`lines.${index}.discount`]}
          priceFault={faults[`lines.${index}.unit_price`]}
          fault={faults[`lines.${index}.item_id`] ?? faults[`lines.${index}.tax_rate_id`]}
          request={requestFor(scrollRequest, `lines.${index}`)}
          change={change}
        />
      ))}
      {faults.lines && (
        <ScrollTarget
          request={scrollRequest?.field === 'lines' ? scrollRequest : undefined}
          className="px-4 pt-3"
        >
          <Notice message={faults.lines} />
        </ScrollTarget>
      )}
    </Box>
  );
}
