import { EXPORT_NAMES, type ExportName } from '@optical-shop/domain/imports';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useExport } from '../../hooks/downloads';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function ExportList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('imports.exportTitle')}>
      <Text variant="small" tone="muted">
        {t('imports.exportHint')}
      </Text>
      {EXPORT_NAMES.map((name) => (
        <ExportRow key={name} name={name} />
      ))}
    </Card>
  );
}

function ExportRow({ name }: { name: ExportName }): ReactElement {
  const { t } = useTranslation();
  const download = useExport(name);
  const label = t(`imports.exports.${name}`);
  return (
    <View className="flex-row items-center justify-between gap-3 border-t border-gray-200 pt-2">
      <Text className="shrink">{label}</Text>
      <Button
        kind="outline"
        icon="download"
        label="CSV"
        accessibilityLabel={t('imports.download', { name: label })}
        busy={download.pending}
        onPress={download.start}
      />
    </View>
  );
}
