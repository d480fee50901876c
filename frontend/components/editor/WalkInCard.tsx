import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function WalkInCard({ onChange }: { onChange: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3">
      <Icon name="walk" size={28} tone="emerald" />
      <Box className="flex-1">
        <Text variant="row">{t('till.walkIn.name')}</Text>
        <Text variant="small" tone="muted">
          {t('till.walkIn.hint')}
        </Text>
      </Box>
      <Button
        kind="plain"
        label={t('editor.customer.change')}
        accessibilityLabel={t('editor.customer.changeLabel')}
        onPress={onChange}
        className="-mr-2"
      />
    </Card>
  );
}
