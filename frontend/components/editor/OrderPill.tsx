import { sumOf } from '@optical-shop/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Box, Tappable } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useOpenEditor } from './editor-context';

interface Props {
  onPress: () => void;
}

export function OrderPill({ onPress }: Props): ReactElement {
  const editor = useOpenEditor();
  const { t } = useTranslation();
  const count = sumOf(editor.draft.lines.map((line) => line.qty || 0));
  const total = useShopFormat().money(editor.figures.total);
  return (
    <Tappable
      role="button"
      aria-label={`${t('editor.review')}: ${t('editor.units', { count })}, ${total}`}
      onPress={onPress}
      className="absolute bottom-4 right-4 min-h-14 flex-row items-center gap-3 rounded-full bg-blue-600 py-2 pl-3 pr-4 shadow-lg active:bg-blue-700"
    >
      <Box className="min-h-9 min-w-9 items-center justify-center rounded-full bg-white px-2">
        <Text variant="row" weight="bold" tone="blue" figure>
          {count}
        </Text>
      </Box>
      <Box>
        <Text variant="caption" tone="white">
          {t('editor.review')}
        </Text>
        <Text variant="heading" tone="white" figure>
          {total}
        </Text>
      </Box>
      <Icon name="chevron-up" tone="white" />
    </Tappable>
  );
}
