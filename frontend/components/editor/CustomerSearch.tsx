import type { Customer } from '@optical-shop/domain/customers';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useIsDrawnAhead } from '../../context/drawn-ahead';
import { useTranslation } from '../../context/wording';
import { useCustomerSearch } from '../../hooks/customers';
import { useOnOpening } from '../../hooks/useOnOpening';
import { useShopFormat } from '../../hooks/useShopFormat';
import { CustomerFormDialog } from '../customers/CustomerFormDialog';
import { InactiveMatches } from '../shared/InactiveMatches';
import { Avatar } from '../ui/Avatar';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldFrame } from '../ui/FieldFrame';
import { SearchPicker } from '../ui/SearchPicker';
import { Text } from '../ui/Text';

type Known = Pick<Customer, 'name'> & Partial<Customer>;

export function CustomerLine({
  customer,
  testID,
}: {
  customer: Known;
  testID?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  return (
    <Box testID={testID} className="shrink grow flex-row items-center gap-3">
      <Avatar name={customer.name} />
      <Box className="flex-1">
        <Text variant="row" numberOfLines={2}>
          {customer.name}
        </Text>
        <Box className="flex-row flex-wrap gap-x-3">
          <Text variant="small" tone="muted">
            {customer.phone}
          </Text>
          {customer.balance_due ? (
            <Text variant="small" weight="semibold" tone="amber">
              {t('editor.customer.owes', { amount: money(customer.balance_due) })}
            </Text>
          ) : null}
        </Box>
      </Box>
    </Box>
  );
}

interface Props {
  missing: boolean;
  onPick: (customer: Customer) => void;
  /** Offers to sell without a name. */
  onWalkIn?: () => void;
}

export function CustomerSearch({ missing, onPick, onWalkIn }: Props): ReactElement {
  const { t } = useTranslation();
  const ahead = useIsDrawnAhead();
  const field = useRef<TextInput>(null);
  useOnOpening(() => field.current?.focus());
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const [added, setAdded] = useState<Customer>();
  // Picking moves the cursor on, which the dialog would undo while it is open.
  const pickAdded = useEffectEvent(onPick);
  useEffect(() => {
    if (added && !adding) pickAdded(added);
  }, [added, adding]);
  const { customers, stale, query: search } = useCustomerSearch(query);
  const noMatch = query.trim() !== '' && !stale && search.isSuccess && customers.length === 0;
  const failure = search.isPaused ? t('common.failure.unreachable') : search.error?.message;
  return (
    <Card
      title={t('editor.customer.title')}
      action={
        <Button
          kind="plain"
          icon="person-add"
          label={t('editor.customer.add')}
          onPress={() => setAdding(true)}
          className="-my-3 -mr-2"
        />
      }
      className="gap-3"
    >
      <FieldFrame
        bare
        hideLabel
        label={t('editor.customer.title')}
        error={query ? failure : missing ? t('editor.customer.missing') : undefined}
        hint={noMatch ? t('editor.customer.none') : undefined}
      >
        <SearchPicker
          ref={field}
          autoFocus={!ahead}
          label={t('editor.customer.search')}
          query={query}
          onQuery={setQuery}
          options={customers}
          stale={stale}
          keyOf={({ id }) => id}
          renderOption={(customer) => <CustomerLine testID="editor-option" customer={customer} />}
          onPick={onPick}
          onSubmit={() => setAdding(noMatch)}
        />
      </FieldFrame>
      {noMatch && <InactiveMatches topic="customers" text={query} />}
      {onWalkIn && query === '' && (
        <Button
          kind="plain"
          icon="walk"
          label={t('till.walkIn.choose')}
          onPress={onWalkIn}
          className="-my-2 -ml-3 self-start"
        />
      )}
      {adding && (
        <CustomerFormDialog
          initialText={query}
          onSaved={setAdded}
          onClose={() => setAdding(false)}
        />
      )}
    </Card>
  );
}
