import { lineTotal } from '@optical-shop/domain/totals';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useTaxLabel } from '../../hooks/editor/useTaxTerms';
import { useShopFormat } from '../../hooks/useShopFormat';
import { priced } from '../../utils/draft/figures';
import type { DraftLine } from '../../utils/draft/schema';
import { Box, Tappable } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  line: DraftLine;
  /** It stands for both eyes. */
  isTwin: boolean;
  /** Given where the order has more than one. */
  rate: number | undefined;
  open: boolean;
  onPress: () => void;
}

/** A line's name, and beneath it whatever its price does not say. It opens the line's terms. */
export function LineName({ line, isTwin, rate, open, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const taxLabel = useTaxLabel();
  const figures = priced(line);
  const times = isTwin ? 2 : 1;
  const total = lineTotal(figures) * times;
  const remarks = [
    isTwin && t('pairing.bothEyes'),
    total !== figures.unit_price && money(total),
    figures.discount && t('editor.line.off', { amount: money(figures.discount * times) }),
    rate !== undefined && taxLabel(rate),
  ].filter(Boolean);
  return (
    <Tappable
      role="button"
      aria-label={[t('editor.line.terms', { name: line.description }), ...remarks].join(', ')}
      aria-expanded={open}
      onPress={onPress}
      className="-ml-1 min-h-12 flex-1 flex-row items-center gap-1 rounded-lg active:bg-gray-100"
    >
      <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={16} tone="blue" />
      <Box className="flex-1">
        <Text variant="small" weight="semibold">
          {line.description}
        </Text>
        {remarks.length > 0 && (
          <Text variant="caption" tone="muted" figure>
            {remarks.join(' · ')}
          </Text>
        )}
      </Box>
    </Tappable>
  );
}
