import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useOpenDraft } from '../../hooks/editor/useOpenDraft';
import { goBack } from '../../hooks/navigation';
import { Screen } from '../shared/Screen';
import { NotLoaded } from '../ui/Loaded';
import { OpenDraft } from './OpenDraft';

export function OrderEditor(): ReactElement {
  const { t } = useTranslation();
  const { draft, drawnAs, query, switchTo } = useOpenDraft();
  if (draft) return <OpenDraft key={drawnAs} opened={draft} switchTo={switchTo} />;
  return (
    <Screen title={t('editor.order')} tone="orange" onBack={goBack}>
      <NotLoaded query={query} />
    </Screen>
  );
}
