import type { Customer } from '@optical-shop/domain/customers';
import { nearPowers, transposed } from '@optical-shop/domain/prescription-optics';
import { isExpired, type Prescription } from '@optical-shop/domain/prescriptions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { PrescriptionActions } from './PrescriptionActions';
import { PrescriptionGrid } from './PrescriptionGrid';

interface Props {
  customer: Customer;
  prescription: Prescription;
  newest: boolean;
}

export function PrescriptionCard({ customer, prescription, newest }: Props): ReactElement {
  const { t } = useTranslation();
  const { day, today } = useShopFormat();
  const [wanted, setWanted] = useState({ transposed: false, near: false });
  const { date, expires_on, doctor_name, notes, r_cyl, l_cyl, r_add, l_add } = prescription;
  const offered = {
    transposed: Boolean(r_cyl || l_cyl),
    near: prescription.kind !== 'contact_lenses' && Boolean(r_add || l_add),
  };
  const views = (['transposed', 'near'] as const).filter((view) => offered[view]);
  const chosen = views.filter((view) => wanted[view]);
  const turned = chosen.includes('transposed') ? transposed(prescription) : prescription;
  const expired = isExpired(prescription, today());
  const expiry =
    expires_on &&
    t(expired ? 'prescriptions.expired' : 'prescriptions.expires', { day: day(expires_on) });

  return (
    <Card>
      <Box className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="row">{day(date)}</Text>
        {newest && <Badge tone="blue" label={t('prescriptions.newest')} />}
        {expiry && <Badge tone={expired ? 'amber' : 'gray'} label={expiry} />}
        {doctor_name && (
          <Text variant="small" tone="muted" className="shrink">
            {doctor_name}
          </Text>
        )}
      </Box>
      <PrescriptionGrid values={chosen.includes('near') ? nearPowers(turned) : turned} />
      {chosen.map((view) => (
        <Text key={view} variant="small" tone="blue">
          {t(`prescriptions.viewNotes.${view}`)}
        </Text>
      ))}
      {notes && <Text variant="small">{notes}</Text>}
      <Box className="flex-row flex-wrap items-center justify-between gap-2">
        <Box className="flex-row gap-2">
          {views.map((view) => (
            <Chip
              key={view}
              label={t(`prescriptions.views.${view}`)}
              selected={wanted[view]}
              onPress={() => setWanted({ ...wanted, [view]: !wanted[view] })}
            />
          ))}
        </Box>
        <PrescriptionActions customer={customer} prescription={prescription} />
      </Box>
    </Card>
  );
}
