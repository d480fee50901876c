import { IMPORT_KINDS } from '@optical-shop/domain/imports';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { goBack } from '../../hooks/navigation';
import { useScreenParams } from '../../hooks/useScreenParams';
import { Page } from '../shared/Page';
import { Screen } from '../shared/Screen';
import { Segments } from '../ui/Segments';
import { ExportList } from './ExportList';
import { ImportSteps } from './ImportSteps';

const VIEWS = [...IMPORT_KINDS, 'export'] as const;

export function ImportExport(): ReactElement {
  const { t } = useTranslation();
  const [params, setParams] = useScreenParams('import');
  const view = VIEWS.find((kind) => kind === params.kind) ?? 'customers';
  return (
    <Screen title={t('imports.title')} tone="gray" onBack={goBack}>
      <Segments
        options={VIEWS.map((value) => ({ value, label: t(`imports.views.${value}`) }))}
        value={view}
        onChange={(kind) => setParams({ kind })}
      />
      <Page>{view === 'export' ? <ExportList /> : <ImportSteps key={view} kind={view} />}</Page>
    </Screen>
  );
}
