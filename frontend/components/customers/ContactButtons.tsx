import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { openLink } from '../../services/links';
import { showFailure } from '../../services/toasts';
import { numberToDial } from '../../utils/dialling';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';

interface Props {
  phone: string;
  /** WhatsApp needs the country code. */
  international?: string | null;
  email?: string | null;
}

export function ContactButtons({ phone, international, email }: Props): ReactElement {
  const { t } = useTranslation();
  const number = numberToDial(phone, international);
  const ways: [IconName, string, string | null | undefined][] = [
    ['call', t('customers.call'), `tel:${number}`],
    ['chatbubble', t('customers.message'), `sms:${number}`],
    [
      'logo-whatsapp',
      t('customers.whatsApp'),
      international && `https://wa.me/${international.slice(1)}`,
    ],
    ['mail', t('customers.email'), email && `mailto:${email}`],
  ];
  return (
    <Box className="flex-row flex-wrap gap-2">
      {ways.map(([icon, label, link]) =>
        link ? (
          <Chip
            key={icon}
            icon={icon}
            label={label}
            onPress={() => openLink(link).catch(showFailure)}
          />
        ) : null,
      )}
    </Box>
  );
}
