import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShop } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import type { Draft } from '../../utils/draft/draft';
import { figuresOf } from '../../utils/draft/figures';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

interface Props {
  drafts: Draft[];
  onResume: (draft: Draft) => void;
}

/** Unfinished orders, for when one customer is still choosing and the next is at the counter. */
export function OnHold({ drafts, onResume }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const { tax_rate } = useShop();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text variant="small" weight="semibold" tone="amber">
        {t('editor.onHold')}
      </Text>
      {drafts.map((draft) => (
        <Chip
          key={draft.key}
          icon="play"
          label={`${draft.customer?.name ?? t('editor.noCustomer')} · ${money(figuresOf(draft, tax_rate).total)}`}
          onPress={() => onResume(draft)}
        />
      ))}
    </View>
  );
}
