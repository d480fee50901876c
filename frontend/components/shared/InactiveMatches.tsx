import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useInactiveMatches, type Searched } from '../../hooks/useInactiveMatches';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface Props {
  topic: Searched;
  text: string;
  /** Left out where an inactive record cannot be chosen. */
  onShow?: () => void;
}

/** For a search that found nothing, so that nobody enters a record a second time. */
export function InactiveMatches({ topic, text, onShow }: Props): ReactElement | null {
  const { t } = useTranslation();
  const names = useInactiveMatches(topic, text);
  if (names.length === 0) return null;
  return (
    <Notice tone="blue" message={t('common.inactiveMatches.found', { names: names.join(', ') })}>
      {onShow && (
        <Button kind="outline" label={t('common.inactiveMatches.show')} onPress={onShow} />
      )}
    </Notice>
  );
}
