import { say } from '@optical-shop/domain/messages';
import type { Quote } from '@optical-shop/domain/quotes';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { OrderTotals } from '../orders/OrderTotals';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { LabelValue } from '../ui/LabelValue';
import { Text } from '../ui/Text';

/** Pair by pair, and then the plain goods. */
export function QuoteLines({ quote }: { quote: Quote }): ReactElement {
  const { t, language } = useTranslation();
  const { money } = useShopFormat();
  const parts = [
    ...quote.pairs.map(({ use }, pair) => ({
      pair,
      title: `${t('pairing.pair', { number: pair + 1 })} · ${use ? say(language, `doc_use_${use}`) : t('pairing.asWritten')}`,
    })),
    { pair: null, title: t(quote.pairs.length > 0 ? 'pairing.loose' : 'orders.lines') },
  ];
  return (
    <Card>
      {parts.map(({ pair, title }) => {
        const lines = quote.lines.filter((line) => line.pair === pair);
        if (lines.length === 0) return null;
        return (
          <Box key={title} className="gap-1 border-b border-gray-200 pb-2">
            <Text variant="row" heading>
              {title}
            </Text>
            {lines.map(({ qty, description, eye, line_total }, at) => (
              <LabelValue
                key={at}
                label={`${qty} × ${description}${eye ? ` · ${t(`editor.line.${eye}Key`)}` : ''}`}
                value={money(line_total)}
              />
            ))}
          </Box>
        );
      })}
      <OrderTotals order={quote} />
    </Card>
  );
}
