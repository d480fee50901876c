import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { Button } from './Button';
import { Notice } from './Notice';

export function DiscardQuestion({
  onDiscard,
  onKeep,
}: {
  onDiscard: () => void;
  onKeep: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="amber" message={t('common.discard.question')}>
      <View className="flex-row gap-3">
        <Button
          kind="outline"
          label={t('common.discard.keep')}
          onPress={onKeep}
          className="flex-1"
        />
        <Button
          tone="red"
          label={t('common.discard.confirm')}
          onPress={onDiscard}
          className="flex-1"
        />
      </View>
    </Notice>
  );
}
