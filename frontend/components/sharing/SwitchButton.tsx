import type { Me } from '@optical-shop/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useWide } from '../../hooks/useWide';
import { lock } from '../../services/account';
import { Tappable } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** On the band of a shared device: whose turn it is, and one tap to hand over. */
export function SwitchButton({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation();
  const name = me.name ?? me.email;
  return (
    <Tappable
      role="button"
      aria-label={`${name}: ${t('sharing.switchUser')}`}
      onPress={() => void lock()}
      className={`min-h-11 flex-row items-center gap-2 rounded-lg bg-black/25 px-3 active:bg-black/40 ${useWide() ? 'max-w-56' : 'max-w-36'}`}
    >
      <Icon name="lock-closed" tone="white" />
      <Text variant="row" tone="white" numberOfLines={1} className="shrink">
        {name}
      </Text>
    </Tappable>
  );
}
