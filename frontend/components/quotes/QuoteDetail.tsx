import type { Quote } from '@optical-shop/domain/quotes';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useQuote } from '../../hooks/quotes';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';

import { Page } from '../shared/Page';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { QuoteActions, type QuoteActionProps } from './QuoteActions';
import { QuoteBadge } from './QuoteCard';
import { QuoteLines } from './QuoteLines';

interface Props extends Omit<QuoteActionProps, 'quote'> {
  id: string;
}

export function QuoteDetail({ id, ...actions }: Props): ReactElement {
  const { t } = useTranslation();
  const { day } = useShopFormat();
  const navigate = useNavigate();

  function page(quote: Quote): ReactElement {
    const notes = [quote.notes, quote.shop_note].filter(Boolean).join('\n');
    return (
      <Page>
        <Card className="gap-1">
          <Box className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="heading" heading figure>
              {quote.quote_no}
            </Text>
            <QuoteBadge quote={quote} />
          </Box>
          <Button
            kind="plain"
            icon="person"
            label={quote.customer_name}
            onPress={() => navigate(addresses.customers({ id: quote.customer_id }))}
            className="-ml-3 self-start"
          />
          <Text variant="small" tone="muted">
            {t('quotes.madeBy', { day: day(quote.day), name: quote.created_by_name })}
          </Text>
        </Card>
        <QuoteActions quote={quote} {...actions} />
        <QuoteLines quote={quote} />
        {notes !== '' && (
          <Card title={t('editor.notes')}>
            <Text>{notes}</Text>
          </Card>
        )}
      </Page>
    );
  }
  return <Loaded query={useQuote(id)}>{page}</Loaded>;
}
