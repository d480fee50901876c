import { hasLapsed, type Quote } from '@optical-shop/domain/quotes';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function QuoteBadge({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  const { day, today } = useShopFormat();
  if (quote.order_id) return <Badge tone="emerald" label={t('quotes.ordered')} />;
  if (hasLapsed(quote, today())) return <Badge tone="amber" label={t('quotes.lapsed')} />;
  return <Badge tone="blue" label={t('quotes.validUntil', { day: day(quote.valid_until) })} />;
}

interface Props {
  quote: Quote;
  onPress: () => void;
  selected?: boolean;
}

export function QuoteCard({ quote, onPress, selected }: Props): ReactElement {
  const { money } = useShopFormat();
  const goods = new Set(quote.lines.map((line) => line.description));
  return (
    <Card onPress={onPress} selected={selected} className="gap-1" testID="quote-card">
      <Box className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="small" weight="semibold" tone="muted" figure>
          {quote.quote_no}
        </Text>
        <QuoteBadge quote={quote} />
      </Box>
      <Box className="flex-row justify-between gap-3">
        <Text variant="row" numberOfLines={2} className="flex-1">
          {quote.customer_name}
        </Text>
        <Text variant="row" tone="emerald" figure>
          {money(quote.total)}
        </Text>
      </Box>
      <Text variant="small" tone="muted" numberOfLines={1}>
        {[...goods].join(', ')}
      </Text>
    </Card>
  );
}
