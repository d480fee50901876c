import type { Order } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../context/connection';
import { usePaper } from '../../hooks/usePaper';
import { shareServerFile } from '../../services/files';
import { printHtml, shareAsPdf } from '../../services/printing';
import { showFailure } from '../../services/toasts';
import { invoiceHtml } from '../../utils/documents/invoice';
import { labTicketHtml } from '../../utils/documents/lab-ticket';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

export function OrderDocuments({ order }: { order: Order }): ReactElement {
  const paper = usePaper();
  const online = useOnline();
  const { t } = paper;
  const name = `${t('documents.invoice')}-${order.order_no}`;
  const look = { kind: 'outline', tone: 'gray', className: 'grow' } as const;
  return (
    <Card title={t('documents.title')}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...look}
          icon="document-text-outline"
          label={t('documents.invoicePdf')}
          onPress={() => shareAsPdf(invoiceHtml(paper, order), `${name}.pdf`).catch(showFailure)}
        />
        <Button
          {...look}
          icon="grid-outline"
          label={t('documents.invoiceCsv')}
          disabled={!online}
          onPress={() =>
            shareServerFile(`/orders/${order.id}/invoice.csv`, {}, `${name}.csv`).catch(showFailure)
          }
        />
        <Button
          {...look}
          icon="print-outline"
          label={t('documents.labTicket')}
          onPress={() => printHtml(labTicketHtml(paper, order)).catch(showFailure)}
        />
      </View>
    </Card>
  );
}
