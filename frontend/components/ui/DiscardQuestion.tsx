import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Box } from './Box';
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
      <Box className="flex-row gap-3">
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
      </Box>
    </Notice>
  );
}
