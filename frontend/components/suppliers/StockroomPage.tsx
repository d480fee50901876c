import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { goBack } from '../../hooks/navigation';
import { useScreenParams } from '../../hooks/useScreenParams';
import { CountList } from '../counts/CountList';
import { Screen } from '../shared/Screen';
import { Segments } from '../ui/Segments';
import { ReorderList } from './ReorderList';
import { SupplierList } from './SupplierList';
import { SupplierOrderList } from './SupplierOrderList';

const VIEWS = ['reorder', 'orders', 'suppliers', 'counts'] as const;

export function StockroomPage(): ReactElement {
  const { t } = useTranslation();
  const [params, setParams] = useScreenParams('stockroom');
  const view = VIEWS.find((name) => name === params.view) ?? 'reorder';
  return (
    <Screen title={t('supplies.title')} tone="emerald" onBack={goBack}>
      <Segments
        tone="emerald"
        value={view}
        onChange={(next) => setParams({ view: next })}
        options={VIEWS.map((value) => ({ value, label: t(`supplies.views.${value}`) }))}
      />
      {view === 'reorder' && <ReorderList />}
      {view === 'orders' && <SupplierOrderList />}
      {view === 'suppliers' && <SupplierList />}
      {view === 'counts' && <CountList />}
    </Screen>
  );
}
