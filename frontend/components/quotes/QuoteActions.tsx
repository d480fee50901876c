import { quoteSheet } from '@optical-shop/domain/documents/quote';
import { hasLapsed, type Quote } from '@optical-shop/domain/quotes';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useOrderQuote } from '../../hooks/editor/useOrderQuote';
import { useNavigate } from '../../hooks/navigation';
import { useRemoveQuote } from '../../hooks/quotes';
import { usePrinter } from '../../hooks/usePrinter';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SaveButton } from '../ui/SaveButton';

export interface QuoteActionProps {
  quote: Quote;
  showOrder: (id: string) => void;
  onDeleted: () => void;
}

const LESSER = { kind: 'outline', tone: 'gray', className: 'grow' } as const;

export function QuoteActions({ quote, showOrder, onDeleted }: QuoteActionProps): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { print, share } = usePrinter();
  const lapsed = hasLapsed(quote, useShopFormat().today());
  const { order, pending } = useOrderQuote(quote, showOrder);
  const remove = useRemoveQuote(quote.id, onDeleted);
  const [asking, setAsking] = useState(false);
  const edit = (): void => navigate(addresses.orderEditor({ quote: quote.id }));
  const { order_id } = quote;
  return (
    <>
      {order_id ? (
        <Button
          icon="receipt"
          label={t('quotes.openOrder', { number: quote.order_no })}
          onPress={() => showOrder(order_id)}
        />
      ) : (
        <SaveButton
          icon="cart"
          label={t(lapsed ? 'quotes.orderToday' : 'quotes.order')}
          busy={pending}
          onPress={lapsed ? edit : order}
        />
      )}
      <Box className="flex-row flex-wrap gap-2">
        <Button
          {...LESSER}
          icon="print-outline"
          label={t('quotes.print')}
          onPress={() => print((reader) => quoteSheet(reader, quote))}
        />
        {/* In a browser the PDF is itself made by the print dialog. */}
        {Platform.OS !== 'web' && (
          <Button
            {...LESSER}
            icon="share-outline"
            label={t('quotes.share')}
            onPress={() => share((reader) => quoteSheet(reader, quote))}
          />
        )}
        {!order_id && (
          <>
            <SaveButton {...LESSER} quiet icon="create" label={t('quotes.edit')} onPress={edit} />
            <SaveButton
              {...LESSER}
              quiet
              tone="red"
              icon="trash"
              label={t('quotes.delete')}
              onPress={() => setAsking(true)}
            />
          </>
        )}
      </Box>
      {asking && (
        <ConfirmDialog
          title={t('quotes.deleteQuestion', { number: quote.quote_no })}
          confirmLabel={t('quotes.delete')}
          busy={remove.pending}
          onConfirm={() => remove.run()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
