import type { CustomerProfile } from '@optical-shop/domain/customers';
import { useState, type ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useCustomer } from '../../hooks/customers';
import { useNavigate } from '../../hooks/navigation';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { PrescriptionFormDialog } from '../prescriptions/PrescriptionFormDialog';
import { PrescriptionHistory } from '../prescriptions/PrescriptionHistory';
import { Contacts } from '../recalls/Contacts';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { CustomerQuotes } from '../quotes/CustomerQuotes';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { FigureTile } from '../ui/FigureTile';
import { Loaded } from '../ui/Loaded';
import { CustomerSummary } from './CustomerSummary';
import { MergeButton } from './MergeButton';
import { PersonPage } from './PersonPage';
import { Purchases } from './Purchases';
import { RecentOrders } from './RecentOrders';
import { UsualBoxes } from './UsualBoxes';

interface Props {
  id: string;
  onDeleted: () => void;
}

export function CustomerDetail({ id, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const navigate = useNavigate();
  const isOwner = useIsOwner();

  function page(customer: CustomerProfile): ReactElement {
    return (
      <PersonPage
        person={customer}
        needed={customer.has_orders || customer.family.some(({ contact_id }) => contact_id === id)}
        deleteMessage={t('customers.deleteMessage')}
        kind="customer"
        onDeleted={onDeleted}
      >
        <CustomerSummary customer={customer} />
        <Box className="flex-row flex-wrap gap-3">
          {customer.active && (
            <Button
              icon="cart"
              className="grow"
              label={t('customers.newOrder')}
              onPress={() => navigate(addresses.orderEditor({ customer: id }))}
            />
          )}
          <AddPrescription customer={customer} />
        </Box>
        <Box className="flex-row flex-wrap gap-3">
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
        </Box>
        {customer.active && customer.has_orders && <UsualBoxes customerId={id} />}
        <PrescriptionHistory customer={customer} />
        <AfterFirstPaint>
          <CustomerQuotes id={id} />
          <Purchases customerId={id} />
          <Contacts customerId={id} />
        </AfterFirstPaint>
        <RecentOrders title={t('customers.orders')} of={{ customer: id }} />
        {isOwner && <MergeButton customer={customer} />}
      </PersonPage>
    );
  }
  return <Loaded query={useCustomer(id)}>{page}</Loaded>;
}

/** It holds its own state, so that opening the form does not draw the page again. */
function AddPrescription({ customer }: { customer: CustomerProfile }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="outline"
        icon="glasses-outline"
        className="grow"
        label={t('prescriptions.add')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PrescriptionFormDialog offersKinds customer={customer} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
