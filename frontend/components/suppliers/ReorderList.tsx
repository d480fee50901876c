import type { ReorderGroup } from '@optical-shop/domain/suppliers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useReorderList } from '../../hooks/suppliers';
import { Page } from '../shared/Page';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { ReorderCard } from './ReorderCard';
import { SupplierOrderDialog } from './SupplierOrderDialog';

export function ReorderList(): ReactElement {
  const { t } = useTranslation();
  const query = useReorderList();
  const [editing, setEditing] = useState<ReorderGroup>();
  return (
    <Loaded query={query}>
      {({ groups }) => (
        <Page>
          {groups.length === 0 && (
            <EmptyState
              icon="checkmark-circle-outline"
              title={t('supplies.reorder.emptyTitle')}
              hint={t('supplies.reorder.empty')}
            />
          )}
          {groups.map((group) => (
            <ReorderCard
              key={group.supplier?.id ?? ''}
              group={group}
              onEdit={() => setEditing(group)}
            />
          ))}
          {editing && <SupplierOrderDialog group={editing} onClose={() => setEditing(undefined)} />}
        </Page>
      )}
    </Loaded>
  );
}
