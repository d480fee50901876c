import { MAX_STOCK } from '@optical-shop/domain/items';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../context/wording';
import type { GoodsLine } from '../../utils/goods-lines';
import { AmountField } from '../ui/AmountField';
import { Box } from '../ui/Box';
import { IconButton } from '../ui/IconButton';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

interface Props {
  line: GoodsLine;
  purpose: 'order' | 'delivery' | 'labels';
  detail: string;
  warning: string | undefined;
  /** Null takes the line off. */
  onChange: (change: Partial<GoodsLine> | null) => void;
}

/** A field's own label also names the item, which is too long to show. */
function Captioned({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  return (
    <Box className="gap-1">
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
      {children}
    </Box>
  );
}

export function GoodsRow({ line, purpose, detail, warning, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { name } = line.item;
  return (
    <Box className="flex-row flex-wrap items-center justify-end gap-2 border-b border-gray-200 pb-3">
      <Box className="min-w-[180px] flex-1">
        <Text variant="row">{name}</Text>
        <Text variant="small" tone="muted" figure>
          {detail}
        </Text>
        {warning ? (
          <Text variant="small" tone="amber" weight="semibold">
            {warning}
          </Text>
        ) : null}
      </Box>
      <Box className="max-w-full flex-row flex-wrap items-start gap-2">
        {purpose !== 'labels' && (
          <Captioned caption={t('supplies.lines.captions.cost')}>
            <AmountField
              hideLabel
              className="w-32"
              label={t('supplies.lines.cost', { name })}
              value={line.unit_cost}
              error={Number.isNaN(line.unit_cost) ? t('supplies.lines.badCost') : undefined}
              onChange={(unit_cost) => onChange({ unit_cost })}
            />
          </Captioned>
        )}
        <Captioned caption={t(`supplies.lines.captions.${purpose}`)}>
          <Stepper
            hideLabel
            label={t(`supplies.lines.${purpose}`, { name })}
            value={line.qty}
            min={0}
            max={MAX_STOCK}
            onChange={(qty) => onChange({ qty })}
          />
        </Captioned>
        <Box className="self-end">
          <IconButton
            icon="trash-outline"
            tone="red"
            label={t('common.remove', { label: name })}
            onPress={() => onChange(null)}
          />
        </Box>
      </Box>
    </Box>
  );
}
