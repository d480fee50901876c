import type { Ticket } from '@optical-shop/domain/support';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const TONES = { open: 'blue', answered: 'emerald', closed: 'gray' } as const;

export function TicketCard({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const { instant } = useShopFormat();
  const { subject, message, status, reply, email, created_at } = ticket;
  return (
    <Card
      title={subject}
      action={<Badge label={t(`support.statuses.${status}`)} tone={TONES[status]} />}
    >
      <Text variant="caption" tone="muted">
        {instant(created_at)} · {email}
      </Text>
      <Text selectable>{message}</Text>
      {reply !== null && (
        <Box className="gap-1 rounded-lg bg-emerald-50 p-3">
          <Text variant="small" weight="semibold" tone="emerald">
            {t('support.reply')}
          </Text>
          <Text selectable>{reply}</Text>
        </Box>
      )}
    </Card>
  );
}
