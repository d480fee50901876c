import type { Customer } from '@optical-shop/domain/customers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCustomerSearch } from '../../hooks/editor/people';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Avatar } from '../ui/Avatar';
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
    <View testID={testID} className="shrink grow flex-row items-center gap-3">
      <Avatar name={customer.name} />
      <View className="flex-1">
        <Text variant="row" numberOfLines={2}>
          {customer.name}
        </Text>
        <View className="flex-row flex-wrap gap-x-3">
          <Text variant="small" tone="muted">
            {customer.phone}
          </Text>
          {customer.balance_due ? (
            <Text variant="small" weight="semibold" tone="amber">
              {t('editor.customer.owes', { amount: money(customer.balance_due) })}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );
}

interface Props {
  missing: boolean;
  onPick: (customer: Customer) => void;
}

export function CustomerSearch({ missing, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { customers, stale } = useCustomerSearch(query);
  const noMatch = query.trim() !== '' && !stale && customers.length === 0;
  return (
    <Card title={t('editor.customer.title')}>
      <FieldFrame
        bare
        hideLabel
        label={t('editor.customer.title')}
        error={missing && !query ? t('editor.customer.missing') : undefined}
        hint={noMatch ? t('editor.customer.none') : undefined}
      >
        <SearchPicker
          autoFocus
          label={t('editor.customer.search')}
          query={query}
          onQuery={setQuery}
          options={customers}
          stale={stale}
          keyOf={({ id }) => id}
          renderOption={(customer) => <CustomerLine testID="editor-option" customer={customer} />}
          onPick={onPick}
        />
      </FieldFrame>
    </Card>
  );
}
