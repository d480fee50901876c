import { invoice } from '@optical-shop/domain/documents/invoice';
import { labTickets } from '@optical-shop/domain/documents/lab-ticket';
import { say } from '@optical-shop/domain/messages';
import type { Order } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useShop } from '../../context/account';
import { useOnline } from '../../context/connection';
import { useTranslation } from '../../context/wording';
import { usePrinter } from '../../hooks/usePrinter';
import { shareServerFile } from '../../services/files';
import { showFailure } from '../../services/toasts';
import { sheetOf } from '../../utils/documents/paper';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CreditNoteRow } from './CreditNoteRow';
import { OutdatedDetails } from './OutdatedDetails';

export function OrderDocuments({ order }: { order: Order }): ReactElement {
  const { print, share } = usePrinter();
  const onSheet = usePrinter({ onSheet: true });
  const shop = useShop();
  const online = useOnline();
  const { t, language } = useTranslation();
  const name = `${say(language, 'doc_invoice')}-${order.order_no}`;
  const common = { kind: 'outline', tone: 'gray', className: 'grow' } as const;
  return (
    <Card title={t('documents.title')}>
      <View className="flex-row flex-wrap gap-2">
        {/* In a browser the PDF is itself made by the print dialog. */}
        {Platform.OS !== 'web' && (
          <Button
            {...common}
            icon="print-outline"
            label={t('documents.printInvoice')}
            onPress={() => print((reader) => invoice(reader, order))}
          />
        )}
        <Button
          {...common}
          icon="document-text-outline"
          label={t('documents.invoicePdf')}
          onPress={() => share((reader) => invoice(reader, order))}
        />
        {sheetOf(shop) !== shop.paper && (
          <Button
            {...common}
            icon="document-outline"
            label={t('documents.invoiceOn', { paper: t(`documents.papers.${sheetOf(shop)}`) })}
            onPress={() => onSheet.share((reader) => invoice(reader, order))}
          />
        )}
        <Button
          {...common}
          icon="grid-outline"
          label={t('documents.invoiceCsv')}
          disabled={!online}
          onPress={() =>
            shareServerFile(`/orders/${order.id}/invoice.csv`, {}, `${name}.csv`).catch(showFailure)
          }
        />
        {!order.walk_in && (
          <Button
            {...common}
            icon="print-outline"
            label={t('documents.labTicket')}
            onPress={() => print((reader) => labTickets(reader, order))}
          />
        )}
      </View>
      <OutdatedDetails order={order} />
      {order.credit_notes.map((note) => (
        <CreditNoteRow key={note.id} order={order} note={note} />
      ))}
    </Card>
  );
}
