import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  /** Blank ones are left out. */
  particulars: readonly (string | null | undefined)[];
  amount: number;
  isVoid?: boolean;
  voidLabel?: string;
  action?: ReactNode;
}

/** One entry in the books. A voided one stays in view, struck through. */
export function MoneyRow({
  title,
  particulars,
  amount,
  isVoid,
  voidLabel,
  action,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  return (
    <Box className="flex-row gap-3">
      <Box className="flex-1">
        <Box className="flex-row flex-wrap items-center gap-x-2">
          <Text className="shrink">{title}</Text>
          {isVoid && <Badge tone="red" label={voidLabel ?? t('payments.void.badge')} />}
        </Box>
        <Text variant="small" tone="muted">
          {particulars.filter(Boolean).join(' · ')}
        </Text>
      </Box>
      <Box className="items-end">
        <Text
          figure
          tone={isVoid ? 'muted' : amount < 0 ? 'amber' : undefined}
          style={isVoid && { textDecorationLine: 'line-through' }}
        >
          {money(amount)}
        </Text>
        {action}
      </Box>
    </Box>
  );
}
