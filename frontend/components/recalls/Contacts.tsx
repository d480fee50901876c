import type { Contact } from '@optical-shop/domain/recalls';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useContacts, useRemoveContact } from '../../hooks/recalls';
import { useShopFormat } from '../../hooks/useShopFormat';
import { ShortList } from '../customers/ShortList';
import { Box } from '../ui/Box';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** When a customer was recalled, by whom, and what they said. */
export function Contacts({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ShortList title={t('recalls.contacts')} list={useContacts(customerId)}>
      {(contact) => <ContactRow key={contact.id} contact={contact} />}
    </ShortList>
  );
}

function ContactRow({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const day = useShopFormat().day(contact.day);
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const remove = useRemoveContact(contact.id, { onDone: close });
  const label = t('recalls.remove.title', { day });
  return (
    <Box className="flex-row items-center gap-3">
      <Box className="flex-1">
        <Text variant="small" tone="muted">
          {[day, t(`recalls.${contact.about}.title`), contact.created_by_name].join(' · ')}
        </Text>
        {contact.note && <Text variant="small">{contact.note}</Text>}
      </Box>
      {contact.about !== 'uncollected' && (
        <IconButton icon="trash-outline" size={20} label={label} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <ConfirmDialog
          title={label}
          message={t('recalls.remove.message')}
          confirmLabel={t('common.delete')}
          busy={remove.pending}
          onConfirm={() => remove.run()}
          onClose={close}
        />
      )}
    </Box>
  );
}
