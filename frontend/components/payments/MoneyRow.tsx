import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  /** Blank ones are left out. */
  particulars: readonly (string | null | undefined)[];
  amount: number;
  isVoid?: boolean;
  action?: ReactNode;
}

/** One entry in the books. A voided one stays in view, struck through. */
export function MoneyRow({ title, particulars, amount, isVoid, action }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text className="shrink">{title}</Text>
          {isVoid && <Badge tone="red" label={t('payments.void.badge')} />}
        </View>
        <Text variant="small" tone="muted">
          {particulars.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View className="items-end">
        <Text
          figure
          tone={isVoid ? 'muted' : amount < 0 ? 'amber' : undefined}
          style={isVoid && { textDecorationLine: 'line-through' }}
        >
          {money(amount)}
        </Text>
        {action}
      </View>
    </View>
  );
}
