import type { Me } from '@optical-shop/domain/accounts';
import type { ReactElement } from 'react';
import { tones } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { lock } from '../../services/account';
import { addresses } from '../../utils/addresses';
import { Avatar } from '../ui/Avatar';
import { Box, Tappable } from '../ui/Box';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { LanguageChoice } from './LanguageChoice';
import { SignOutButton } from './SignOutButton';

const ENTRIES = [
  { name: 'reports', icon: 'bar-chart', tone: 'emerald', ownerOnly: true },
  { name: 'staff', icon: 'people', tone: 'violet', ownerOnly: true },
  { name: 'import', icon: 'swap-vertical', tone: 'indigo', ownerOnly: true },
  { name: 'shopProfile', icon: 'storefront', tone: 'gray', ownerOnly: false },
  { name: 'support', icon: 'help-buoy', tone: 'gray', ownerOnly: false },
  { name: 'account', icon: 'key', tone: 'blue', ownerOnly: false },
] as const;

export function ProfileMenu({ me, onClose }: { me: Me; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const entries = ENTRIES.filter(({ ownerOnly }) => me.shop && (me.role === 'owner' || !ownerOnly));
  return (
    <Dialog
      title={t('common.menu.title')}
      onClose={onClose}
      footer={
        me.device_id ? (
          <Button icon="lock-closed" label={t('sharing.switchUser')} onPress={() => void lock()} />
        ) : (
          <SignOutButton />
        )
      }
    >
      <Box className="flex-row items-center gap-3">
        <Avatar name={me.name ?? me.email} />
        <Box className="flex-1">
          <Text variant="row" numberOfLines={1}>
            {me.name ?? me.email}
          </Text>
          {me.role && (
            <Text variant="small" tone="muted">
              {t(`common.roles.${me.role}`)} · {me.shop?.name}
            </Text>
          )}
        </Box>
      </Box>
      <Box>
        {entries.map(({ name, icon, tone }) => (
          <Tappable
            key={name}
            role="button"
            aria-label={t(`common.menu.${name}`)}
            onPress={() => {
              onClose();
              navigate(addresses[name]());
            }}
            className="min-h-14 flex-row items-center gap-3 border-b border-gray-200 active:bg-gray-100"
          >
            <Box
              className="h-10 w-10 items-center justify-center rounded-lg"
              style={{ backgroundColor: tones[tone].soft }}
            >
              <Icon name={icon} tone={tone} />
            </Box>
            <Text variant="row" className="flex-1">
              {t(`common.menu.${name}`)}
            </Text>
            <Icon name="chevron-forward" tone="faint" />
          </Tappable>
        ))}
      </Box>
      <Box className="flex-row flex-wrap items-center justify-between gap-3">
        <Text variant="row">{t('common.menu.language')}</Text>
        <LanguageChoice />
      </Box>
    </Dialog>
  );
}
