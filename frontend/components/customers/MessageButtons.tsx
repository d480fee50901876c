import type { Telling } from '@optical-shop/domain/order-history';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from '../../context/wording';
import { openLink } from '../../services/links';
import { showErrorToast } from '../../services/toasts';
import { numberToDial } from '../../utils/dialling';
import { Box } from '../ui/Box';
import { Button, type ButtonProps } from '../ui/Button';

interface Props {
  phone: string;
  /** WhatsApp needs the country code. */
  international: string | null;
  message: string;
  /** Outlined, where another button is the main one. */
  kind?: ButtonProps['kind'];
  onOpened?: (via: Telling['via']) => void;
}

// iOS reads the text after an ampersand, and everything else after a question mark.
const BEFORE_BODY = Platform.OS === 'ios' ? '&' : '?';

/** Hands a ready message to the device's own apps. We send nothing ourselves. */
export function MessageButtons({
  phone,
  international,
  message,
  kind,
  onOpened,
}: Props): ReactElement {
  const { t } = useTranslation();
  const number = numberToDial(phone, international);
  const open = (via: Telling['via'], link: (text: string) => string) => (): void =>
    void openLink(link(encodeURIComponent(message))).then(
      () => onOpened?.(via),
      () => showErrorToast(t('orders.tell.noApp')),
    );
  return (
    <Box className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        kind={kind}
        icon="chatbubble"
        label="SMS"
        onPress={open('sms', (text) => `sms:${number}${BEFORE_BODY}body=${text}`)}
      />
      {international && (
        <Button
          className="grow"
          kind={kind}
          tone="emerald"
          icon="logo-whatsapp"
          label="WhatsApp"
          onPress={open(
            'whatsapp',
            (text) => `https://wa.me/${international.slice(1)}?text=${text}`,
          )}
        />
      )}
      <Button
        className="grow"
        kind="outline"
        icon="call"
        label={t('orders.tell.call')}
        onPress={open('call', () => `tel:${number}`)}
      />
    </Box>
  );
}
