import type { Home } from '@optical-shop/domain/reports';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { addresses } from '../../utils/addresses';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const STEPS = [
  { name: 'items', icon: 'glasses', address: addresses.inventory(), ownerOnly: true },
  { name: 'customers', icon: 'people', address: addresses.customers(), ownerOnly: false },
  { name: 'orders', icon: 'receipt', address: addresses.orderEditor(), ownerOnly: false },
] as const;

/** Shown until the shop's first order. */
export function FirstSteps({ has }: Pick<Home, 'has'>): ReactElement {
  const { t } = useTranslation();
  const owner = useIsOwner();
  const navigate = useNavigate();
  return (
    <Card title={t('home.steps.title')}>
      <Box>
        {STEPS.filter(({ ownerOnly }) => owner || !ownerOnly).map(({ name, icon, address }) => (
          <Pressable
            key={name}
            role="button"
            onPress={() => navigate(address)}
            className="min-h-16 flex-row items-center gap-3 border-t border-gray-100 py-2 active:bg-gray-100"
          >
            <Box
              className={`h-10 w-10 items-center justify-center rounded-full ${has[name] ? 'bg-emerald-100' : 'bg-blue-100'}`}
            >
              <Icon name={has[name] ? 'checkmark' : icon} tone={has[name] ? 'emerald' : 'blue'} />
            </Box>
            <Box className="flex-1">
              <Text variant="row">{t(`home.steps.${name}`)}</Text>
              <Text variant="small" tone={has[name] ? 'emerald' : 'muted'}>
                {has[name] ? t('common.done') : t(`home.steps.${name}Hint`)}
              </Text>
            </Box>
            <Icon name="chevron-forward" tone="faint" />
          </Pressable>
        ))}
      </Box>
      {owner && (
        <Button
          kind="outline"
          icon="document-attach-outline"
          label={t('home.steps.import')}
          onPress={() => navigate(addresses.import())}
        />
      )}
    </Card>
  );
}
