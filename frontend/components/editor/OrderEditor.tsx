import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useDesk } from '../../hooks/editor/useDesk';
import { goBack } from '../../hooks/useGo';
import { Screen } from '../shared/Screen';
import { NotLoaded } from '../ui/Loaded';
import { OpenDraft } from './OpenDraft';

export function OrderEditor(): ReactElement {
  const { t } = useTranslation();
  const { desk, switchTo } = useDesk();
  if (desk.data) return <OpenDraft key={desk.data.draft.key} {...desk.data} switchTo={switchTo} />;
  return (
    <Screen title={t('editor.order')} tone="orange" onBack={goBack}>
      <NotLoaded query={desk} />
    </Screen>
  );
}
