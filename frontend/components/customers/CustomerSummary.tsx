import type { CustomerProfile } from '@optical-shop/domain/customers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useListParams } from '../../hooks/useScreenParams';
import { useShopFormat } from '../../hooks/useShopFormat';
import { genderName } from '../../utils/genders';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { LabelValue } from '../ui/LabelValue';
import { Text } from '../ui/Text';
import { ContactButtons } from './ContactButtons';
import { CustomerFormDialog } from './CustomerFormDialog';
import { EditButton } from './EditButton';
import { PersonLine } from './PersonLine';

function ageOn(today: string, born: string): number {
  return parseInt(today) - parseInt(born) - (today.slice(5) < born.slice(5) ? 1 : 0);
}

/** Who they are, how to reach them, and who shares their phone. */
export function CustomerSummary({ customer }: { customer: CustomerProfile }): ReactElement {
  const { t } = useTranslation();
  const { day, today } = useShopFormat();
  const [, setParams] = useListParams('customers');
  const [dialog, setDialog] = useState<'edit' | 'family'>();
  const close = (): void => setDialog(undefined);
  const {
    name,
    phone,
    email,
    address,
    tax_id,
    birth_date: born,
    gender,
    notes,
    family,
    active,
    eye_test_due,
  } = customer;
  const holder = family.find(({ id }) => id === customer.contact_id);
  return (
    <Card className="gap-3">
      <PersonLine
        heading
        name={name}
        tone={active ? 'blue' : 'gray'}
        detail={holder ? t('customers.phoneOf', { phone, name: holder.name }) : phone}
      >
        <EditButton onPress={() => setDialog('edit')} />
      </PersonLine>
      {eye_test_due !== null && eye_test_due <= today() && (
        <Badge tone="amber" label={t('customers.eyeTestDue')} />
      )}
      {customer.do_not_contact && <Badge tone="red" label={t('recalls.stop.action')} />}
      <ContactButtons phone={phone} international={customer.phone_e164} email={email} />
      {(email ?? born ?? gender ?? address ?? tax_id) && (
        <Box className="gap-1">
          {email && <LabelValue label={t('customers.email')} value={email} />}
          {born && (
            <LabelValue
              label={t('customers.birthDate')}
              value={t('customers.bornOn', { day: day(born), age: ageOn(today(), born) })}
            />
          )}
          {gender && <LabelValue label={t('customers.gender')} value={genderName(t, gender)} />}
          {address && <LabelValue label={t('tax.buyer.address')} value={address} />}
          {tax_id && <LabelValue label={t('tax.buyer.tax_id')} value={tax_id} />}
        </Box>
      )}
      {notes && (
        <Text variant="small" selectable className="rounded-lg bg-gray-100 p-3">
          {notes}
        </Text>
      )}
      <Box className="flex-row flex-wrap items-center gap-2 border-t border-gray-200 pt-3">
        <Text variant="small" tone="muted">
          {t('customers.family')}
        </Text>
        {family.map((member) => (
          <Chip
            key={member.id}
            icon="person"
            label={member.name}
            onPress={() => setParams({ id: member.id })}
          />
        ))}
        <Button
          kind="plain"
          icon="add"
          label={t('customers.addFamily')}
          onPress={() => setDialog('family')}
        />
      </Box>
      {dialog === 'edit' && (
        <CustomerFormDialog
          customer={customer}
          onSaved={({ id }) => setParams({ id })}
          onClose={close}
        />
      )}
      {dialog === 'family' && (
        <CustomerFormDialog
          relative={customer}
          onSaved={({ id }) => setParams({ id })}
          onClose={close}
        />
      )}
    </Card>
  );
}
