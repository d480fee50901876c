import { supplierOrderDocument } from '@optical-shop/domain/documents/supplier-order';
import type { SupplierOrder } from '@optical-shop/domain/suppliers';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useCloseSupplierOrder } from '../../hooks/suppliers';
import { usePrinter } from '../../hooks/usePrinter';
import type { GoodsLine } from '../../utils/goods-lines';
import { ReceiveGoodsDialog } from '../inventory/ReceiveGoodsDialog';
import { LabelsDialog } from '../labels/LabelsDialog';
import { LabelsOffer } from '../labels/LabelsOffer';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function SupplierOrderActions({ order }: { order: SupplierOrder }): ReactElement {
  const { t } = useTranslation();
  const { print, share } = usePrinter({ onSheet: true });
  const [dialog, setDialog] = useState<'delivery' | 'labels' | 'close'>();
  const [received, setReceived] = useState<GoodsLine[]>();
  const close = (): void => setDialog(undefined);
  const closing = useCloseSupplierOrder({ onDone: close });
  const isOpen = order.status === 'open';
  const arrived = order.lines.flatMap(({ item, received: qty }) =>
    qty > 0 ? { item, qty, unit_cost: null } : [],
  );
  const quiet = { kind: 'outline', tone: 'gray', className: 'grow sm:grow-0' } as const;
  return (
    <>
      {received && <LabelsOffer received={received} onDismiss={() => setReceived(undefined)} />}
      <Box className="flex-row flex-wrap gap-2">
        {isOpen && (
          <Button
            tone="emerald"
            icon="cube-outline"
            className="grow sm:grow-0"
            label={t('supplies.order.receive')}
            onPress={() => setDialog('delivery')}
          />
        )}
        {/* In a browser the PDF is itself made by the print dialog. */}
        {Platform.OS !== 'web' && (
          <Button
            {...quiet}
            icon="print-outline"
            label={t('supplies.order.print')}
            onPress={() => print((reader) => supplierOrderDocument(reader, order))}
          />
        )}
        <Button
          {...quiet}
          icon="document-text-outline"
          label={t(Platform.OS === 'web' ? 'supplies.order.printOrSave' : 'supplies.order.share')}
          onPress={() => share((reader) => supplierOrderDocument(reader, order))}
        />
        {arrived.length > 0 && !received && (
          <Button
            {...quiet}
            label={t('supplies.labels.offer')}
            onPress={() => setDialog('labels')}
          />
        )}
        {isOpen && (
          <Button {...quiet} label={t('supplies.order.close')} onPress={() => setDialog('close')} />
        )}
      </Box>
      {dialog === 'delivery' && (
        <ReceiveGoodsDialog order={order} onReceived={setReceived} onClose={close} />
      )}
      {dialog === 'labels' && <LabelsDialog initial={arrived} onClose={close} />}
      {dialog === 'close' && (
        <ConfirmDialog
          title={t('supplies.order.closeTitle')}
          message={t('supplies.order.closeMessage', { count: order.outstanding })}
          confirmLabel={t('supplies.order.close')}
          busy={closing.pending}
          onConfirm={() => closing.run(order.id)}
          onClose={close}
        />
      )}
    </>
  );
}
