import type { Doctor } from '@optical-shop/domain/doctors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useEarnings } from '../../hooks/doctors';
import { useNavigate } from '../../hooks/navigation';
import { useShopFormat } from '../../hooks/useShopFormat';
import { addresses } from '../../utils/addresses';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { FigureTile } from '../ui/FigureTile';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { EarlierOrdersDialog } from './EarlierOrdersDialog';
import { PayoutDialog } from './PayoutDialog';
import { Payouts } from './Payouts';

/** For the owner only. */
export function DoctorEarnings({ doctor }: { doctor: Doctor }): ReactElement {
  const { t } = useTranslation();
  const { money, locale } = useShopFormat();
  const navigate = useNavigate();
  const { id } = doctor;
  const [dialog, setDialog] = useState<'payout' | 'earlier'>();
  const close = (): void => setDialog(undefined);
  return (
    <Loaded query={useEarnings(id)}>
      {({ orders, revenue, commission, paid, owed }) => (
        <>
          <Box className="flex-row flex-wrap gap-3">
            <FigureTile
              icon="receipt"
              tone="orange"
              label={t('customers.orders')}
              value={orders.toLocaleString(locale)}
            />
            <FigureTile
              icon="cash"
              tone="emerald"
              label={t('doctors.revenue')}
              value={money(revenue)}
            />
          </Box>
          <Box className="flex-row flex-wrap gap-3">
            <FigureTile
              icon="ribbon"
              tone="violet"
              label={t('doctors.earned')}
              value={money(commission)}
            />
            <FigureTile
              icon="checkmark-circle"
              tone="gray"
              label={t('doctors.paid')}
              value={money(paid)}
            />
            <FigureTile
              icon="wallet"
              tone={owed > 0 ? 'amber' : 'gray'}
              label={t(owed < 0 ? 'doctors.paidAhead' : 'doctors.owed')}
              value={money(Math.abs(owed))}
            />
          </Box>
          <Text variant="small" tone="muted">
            {t('doctors.allTime')}
          </Text>
          <Box className="flex-row flex-wrap gap-3">
            {(owed > 0 || doctor.commission_pct > 0) && (
              <Button
                tone="violet"
                icon="cash-outline"
                className="grow"
                label={t('doctors.payouts.record')}
                onPress={() => setDialog('payout')}
              />
            )}
            <Button
              kind="outline"
              tone="violet"
              icon="document-text-outline"
              className="grow"
              label={t('doctors.statement')}
              onPress={() => navigate(addresses.reports({ name: 'doctors', doctor: id }))}
            />
            {orders > 0 && (
              <Button
                kind="outline"
                tone="violet"
                icon="time-outline"
                className="grow"
                label={t('doctors.earlier.open')}
                onPress={() => setDialog('earlier')}
              />
            )}
          </Box>
          <Payouts doctorId={id} />
          {dialog === 'payout' && <PayoutDialog doctorId={id} owed={owed} onClose={close} />}
          {dialog === 'earlier' && <EarlierOrdersDialog doctor={doctor} onClose={close} />}
        </>
      )}
    </Loaded>
  );
}
