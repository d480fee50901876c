import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/shared/Screen';

export default function Tab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.inventory')} tone="emerald">
      {null}
    </Screen>
  );
}
