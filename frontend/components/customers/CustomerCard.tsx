import type { Customer } from '@optical-shop/domain/customers';
import type { ReactElement } from 'react';
import { Card } from '../ui/Card';
import { CustomerLine } from './CustomerLine';

interface Props {
  customer: Customer;
  selected: boolean;
  onSelect: (params: { id: string }) => void;
}

export function CustomerCard({ customer, selected, onSelect }: Props): ReactElement {
  return (
    <Card dense selected={selected} onPress={() => onSelect({ id: customer.id })}>
      <CustomerLine customer={customer} />
    </Card>
  );
}
