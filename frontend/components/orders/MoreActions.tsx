import { mayMove, takesReturns } from '@optical-shop/domain/order-status';
import type { Order } from '@optical-shop/domain/orders';
import { settlement } from '@optical-shop/domain/totals';
import { useState, type ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useMoveOrder } from '../../hooks/orders';
import { useNavigate } from '../../hooks/navigation';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { CreditDialog } from '../credits/CreditDialog';
import { Box } from '../ui/Box';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';
import { ReturnDialog } from './ReturnDialog';
import { UndoStatus } from './UndoStatus';

export function MoreActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const isOwner = useIsOwner();
  const [dialog, setDialog] = useState<'cancel' | 'return' | 'credit'>();
  const close = (): void => setDialog(undefined);
  const hasGoodsOut =
    takesReturns(order.status) && order.lines.some((line) => line.returned_qty < line.qty);
  const common = { quiet: true, kind: 'outline', className: 'grow' } as const;
  return (
    <Box className="flex-row flex-wrap gap-2">
      {!order.walk_in && (
        <SaveButton
          {...common}
          icon="repeat"
          label={t('orders.again')}
          onPress={() => navigate(addresses.orderEditor({ again: order.id }))}
        />
      )}
      {order.status !== 'cancelled' && !order.walk_in && (
        <SaveButton
          {...common}
          icon="construct"
          label={t('orders.remake')}
          onPress={() => navigate(addresses.orderEditor({ remake: order.id }))}
        />
      )}
      {isOwner && hasGoodsOut && (
        <SaveButton
          {...common}
          icon="return-down-back"
          label={t('orders.return.title')}
          onPress={() => setDialog('return')}
        />
      )}
      {isOwner && takesReturns(order.status) && order.returned < order.total && (
        <SaveButton
          {...common}
          icon="pricetag"
          label={t('credits.title')}
          onPress={() => setDialog('credit')}
        />
      )}
      <UndoStatus order={order} />
      {mayMove(order.status, 'cancelled') && (
        <SaveButton
          {...common}
          tone="red"
          icon="close-circle"
          label={t('orders.cancel.action')}
          onPress={() => setDialog('cancel')}
        />
      )}
      {dialog === 'cancel' && <CancelDialog order={order} onClose={close} />}
      {dialog === 'credit' && <CreditDialog order={order} onClose={close} />}
      {dialog === 'return' && <ReturnDialog order={order} onClose={close} />}
    </Box>
  );
}

function CancelDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { money, today } = useShopFormat();
  const move = useMoveOrder(order.id, onClose);
  const { refund_due } = settlement({ ...order, status: 'cancelled' });
  return (
    <ConfirmDialog
      title={t('orders.cancel.title', { number: order.order_no })}
      message={t('orders.cancel.message')}
      confirmLabel={t('orders.cancel.action')}
      cancelLabel={t('orders.cancel.keep')}
      busy={move.pending}
      onConfirm={() => move.run({ to: 'cancelled' })}
      onClose={onClose}
    >
      {order.day < today() && order.total > 0 && (
        <Text>{t('credits.onCancel', { amount: money(order.total) })}</Text>
      )}
      {refund_due > 0 && (
        <Text weight="semibold">{t('orders.cancel.refund', { amount: money(refund_due) })}</Text>
      )}
    </ConfirmDialog>
  );
}
