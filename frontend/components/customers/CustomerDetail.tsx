import type { CustomerProfile } from '@optical-shop/domain/customers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { keepCustomer, useCustomer } from '../../hooks/customers';
import { afterWrite } from '../../hooks/topics';
import { useGo } from '../../hooks/useGo';
import { useShopFormat } from '../../hooks/useShopFormat';
import { patchCustomer, removeCustomer } from '../../services/api/customers';
import { addresses } from '../../utils/addresses';
import { PrescriptionFormDialog } from '../prescriptions/PrescriptionFormDialog';
import { PrescriptionHistory } from '../prescriptions/PrescriptionHistory';
import { Page } from '../shared/Page';
import { Button } from '../ui/Button';
import { FigureTile } from '../ui/FigureTile';
import { Loaded } from '../ui/Loaded';
import { CustomerSummary } from './CustomerSummary';
import { RecentOrders } from './RecentOrders';
import { RetireButton } from './RetireButton';

export function CustomerDetail({
  id,
  onDeleted,
}: {
  id: string;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const go = useGo();
  const [prescribing, setPrescribing] = useState(false);

  function page(customer: CustomerProfile): ReactElement {
    const retire = (
      <RetireButton
        person={customer}
        needed={customer.has_orders || customer.family.some(({ contact_id }) => contact_id === id)}
        deleteMessage={t('customers.deleteMessage')}
        refresh={afterWrite.customer}
        setActive={(active) => patchCustomer(id, { active }).then(keepCustomer)}
        remove={() => removeCustomer(id)}
        onDeleted={onDeleted}
      />
    );
    return (
      <Page>
        {!customer.active && retire}
        <CustomerSummary customer={customer} />
        <View className="flex-row flex-wrap gap-3">
          {customer.active && (
            <Button
              icon="cart"
              className="grow"
              label={t('customers.newOrder')}
              onPress={() => go(addresses.orderEditor({ customer: id }))}
            />
          )}
          <Button
            kind="outline"
            icon="glasses-outline"
            className="grow"
            label={t('prescriptions.add')}
            onPress={() => setPrescribing(true)}
          />
        </View>
        <View className="flex-row flex-wrap gap-3">
          <FigureTile
            icon="wallet"
            tone={customer.balance_due > 0 ? 'red' : 'gray'}
            label={t('customers.balanceDue')}
            value={money(customer.balance_due)}
          />
          <FigureTile
            icon="cash"
            tone="emerald"
            label={t('customers.totalSpent')}
            value={money(customer.total_spent)}
          />
        </View>
        <PrescriptionHistory customer={customer} />
        <RecentOrders title={t('customers.orders')} of={{ customer: id }} />
        {customer.active && retire}
        {prescribing && (
          <PrescriptionFormDialog customer={customer} onClose={() => setPrescribing(false)} />
        )}
      </Page>
    );
  }
  return <Loaded query={useCustomer(id)}>{page}</Loaded>;
}
