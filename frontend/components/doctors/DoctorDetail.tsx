import type { Doctor } from '@optical-shop/domain/doctors';
import { useState, type ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useDoctor } from '../../hooks/doctors';
import { useShopFormat } from '../../hooks/useShopFormat';
import { ContactButtons } from '../customers/ContactButtons';
import { EditButton } from '../customers/EditButton';
import { PersonLine } from '../customers/PersonLine';
import { PersonPage } from '../customers/PersonPage';
import { RecentOrders } from '../customers/RecentOrders';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { LabelValue } from '../ui/LabelValue';
import { Loaded } from '../ui/Loaded';
import { DoctorEarnings } from './DoctorEarnings';
import { DoctorFormDialog } from './DoctorFormDialog';

interface Props {
  id: string;
  onDeleted: () => void;
}

export function DoctorDetail({ id, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useShopFormat();
  const isOwner = useIsOwner();
  const [editing, setEditing] = useState(false);

  function page(doctor: Doctor): ReactElement {
    const { name, clinic, phone, registration_no, commission_pct, active } = doctor;
    return (
      <PersonPage
        person={doctor}
        needed={doctor.has_orders}
        deleteMessage={t('doctors.deleteMessage')}
        kind="doctor"
        onDeleted={onDeleted}
      >
        <Card className="gap-3">
          <PersonLine heading name={name} detail={clinic} tone={active ? 'violet' : 'gray'}>
            <EditButton tone="violet" onPress={() => setEditing(true)} />
          </PersonLine>
          {phone && <ContactButtons phone={phone} />}
          <Box className="gap-1">
            {phone && <LabelValue label={t('doctors.phone')} value={phone} />}
            {registration_no && (
              <LabelValue label={t('doctors.registration')} value={registration_no} />
            )}
            <LabelValue
              label={t('doctors.commissionPct')}
              value={`${commission_pct.toLocaleString(locale)}%`}
            />
          </Box>
        </Card>
        {isOwner && <DoctorEarnings doctor={doctor} />}
        <RecentOrders title={t('doctors.referredOrders')} of={{ doctor: id }} />
        {editing && <DoctorFormDialog doctor={doctor} onClose={() => setEditing(false)} />}
      </PersonPage>
    );
  }
  return <Loaded query={useDoctor(id)}>{page}</Loaded>;
}
