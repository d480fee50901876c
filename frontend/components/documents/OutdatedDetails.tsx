import type { Order } from '@optical-shop/domain/orders';
import { useState, type ReactElement } from 'react';
import { useShop } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useRefreshDetails } from '../../hooks/credits';
import { useCustomer } from '../../hooks/customers';
import { Box } from '../ui/Box';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';
import { changedDetails } from './changed-details';

/** Shows only while the order's copy of the shop or the customer is not what they are today. */
export function OutdatedDetails({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const seller = useShop();
  const buyer = useCustomer(order.customer_id).data ?? order.buyer;
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const refresh = useRefreshDetails(order.id, { onDone: close });
  const changes = changedDetails(t, order, { seller, buyer, tax_names: seller });
  if (changes.length === 0) return null;
  return (
    <Box className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="small" tone="muted" className="min-w-48 flex-1">
        {t('documents.details.outdated')}
      </Text>
      <SaveButton
        quiet
        kind="plain"
        icon="refresh"
        label={t('documents.details.use')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          tone="blue"
          title={t('documents.details.use')}
          message={t('documents.details.effect', { number: order.order_no })}
          confirmLabel={t('documents.details.confirm')}
          busy={refresh.pending}
          onConfirm={() => refresh.run()}
          onClose={close}
        >
          {changes.map((change) => (
            <Text key={change} weight="semibold">
              {change}
            </Text>
          ))}
        </ConfirmDialog>
      )}
    </Box>
  );
}
