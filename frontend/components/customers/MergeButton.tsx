import type { Customer } from '@optical-shop/domain/customers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useCustomerList } from '../../hooks/customers';
import { useDebounced } from '../../hooks/useDebounced';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { NotLoaded } from '../ui/Loaded';
import { SearchPicker } from '../ui/SearchPicker';
import { Text } from '../ui/Text';
import { CustomerLine } from './CustomerLine';
import { MergePreviewDialog } from './MergePreviewDialog';

/** For the owner: joins this customer's record with another of the same person. */
export function MergeButton({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [pair, setPair] = useState<[stays: string, leaves: string]>();
  function close(): void {
    setOpen(false);
    setPair(undefined);
  }
  return (
    <>
      <Button
        kind="plain"
        icon="git-merge-outline"
        label={t('customers.merge.start')}
        className="self-start"
        onPress={() => setOpen(true)}
      />
      {open && !pair && (
        <ChooseDuplicate
          customer={customer}
          onChoose={({ id }) => setPair([customer.id, id])}
          onClose={close}
        />
      )}
      {pair && (
        <MergePreviewDialog
          id={pair[0]}
          fromId={pair[1]}
          onSwap={() => setPair([pair[1], pair[0]])}
          onClose={close}
        />
      )}
    </>
  );
}

interface ChoiceProps {
  customer: Customer;
  onChoose: (other: Customer) => void;
  onClose: () => void;
}

function ChooseDuplicate({ customer, onChoose, onClose }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(customer.name);
  const searched = useDebounced(text);
  const q = searched.trim().slice(0, 100) || undefined;
  // A duplicate was often deactivated, for want of a way to join it.
  const { items, query } = useCustomerList({ q, inactive: true, limit: 8 });
  const others = items.filter(({ id }) => id !== customer.id);
  const stale = searched !== text || query.isPlaceholderData || query.isPending;
  return (
    <Dialog title={t('customers.merge.choose', { name: customer.name })} onClose={onClose}>
      <SearchPicker
        autoFocus
        label={t('customers.search')}
        query={text}
        onQuery={setText}
        options={others}
        stale={stale}
        keyOf={({ id }) => id}
        renderOption={(other) => <CustomerLine customer={other} />}
        onPick={onChoose}
      />
      {!query.data && <NotLoaded query={query} isSearch />}
      {!stale && others.length === 0 && <Text tone="muted">{t('customers.merge.noOther')}</Text>}
    </Dialog>
  );
}
