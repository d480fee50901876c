import type { Supplier } from '@optical-shop/domain/suppliers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useSuppliers } from '../../hooks/suppliers';
import { Page } from '../shared/Page';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { SupplierDialog } from './SupplierDialog';

export function SupplierList(): ReactElement {
  const { t } = useTranslation();
  const query = useSuppliers();
  const [editing, setEditing] = useState<{ supplier?: Supplier }>();
  return (
    <Loaded query={query}>
      {(suppliers) => (
        <Page>
          <Button
            tone="emerald"
            icon="add"
            className="self-end"
            label={t('supplies.suppliers.add')}
            onPress={() => setEditing({})}
          />
          {suppliers.length === 0 && (
            <EmptyState
              icon="business-outline"
              title={t('supplies.suppliers.emptyTitle')}
              hint={t('supplies.suppliers.empty')}
            />
          )}
          {suppliers.map((supplier) => (
            <Card key={supplier.id} onPress={() => setEditing({ supplier })}>
              <Text variant="row">{supplier.name}</Text>
              {(supplier.phone ?? supplier.email) ? (
                <Text variant="small" tone="muted">
                  {[supplier.phone, supplier.email].filter(Boolean).join(' · ')}
                </Text>
              ) : null}
            </Card>
          ))}
          {editing && <SupplierDialog {...editing} onClose={() => setEditing(undefined)} />}
        </Page>
      )}
    </Loaded>
  );
}
