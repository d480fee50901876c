import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useOpenDraft } from '../../hooks/editor/useOpenDraft';
import { useTaxTerms } from '../../hooks/editor/useTaxTerms';
import { goBack } from '../../hooks/navigation';
import { Screen } from '../shared/Screen';
import { NotLoaded } from '../ui/Loaded';
import { OpenDraft } from './OpenDraft';

export function OrderEditor(): ReactElement {
  const { t } = useTranslation();
  const { opened, switchTo } = useOpenDraft();
  const terms = useTaxTerms();
  if (opened.data)
    return (
      <OpenDraft key={opened.data.key} opened={opened.data} terms={terms} switchTo={switchTo} />
    );
  return (
    <Screen title={t('editor.order')} tone="orange" onBack={goBack}>
      <NotLoaded query={opened} />
    </Screen>
  );
}
