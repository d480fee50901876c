import type { LockScreen } from '@optical-shop/domain/shared-devices';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useOnline } from '../../context/connection';
import { useTranslation } from '../../context/wording';
import { Entrance } from '../accounts/Entrance';
import { Avatar } from '../ui/Avatar';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NotLoaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { PinPad } from './PinPad';

interface Props {
  query: UseQueryResult<LockScreen>;
  onPassword: () => void;
}

export function LockPage({ query, onPassword }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [chosenId, setChosenId] = useState<string>();
  const { shop_name, members } = query.data ?? {};
  const chosen = members?.find(({ user_id }) => user_id === chosenId);
  const digits = chosen?.pin_blocked ? null : chosen?.pin_digits;
  return (
    <Entrance
      title={chosen?.name ?? t('sharing.lock.who')}
      subtitle={digits ? t('sharing.lock.enterPin') : shop_name}
      compact={Boolean(digits)}
    >
      {!online && <Notice message={t('sharing.lock.offline')} />}
      {online && !members && <NotLoaded query={query} />}
      {!chosen &&
        members?.map(({ user_id, name }) => (
          <Card
            key={user_id}
            accessibilityLabel={name}
            onPress={() => setChosenId(user_id)}
            className="flex-row items-center gap-3"
          >
            <Avatar name={name} />
            <Text variant="row" numberOfLines={2} className="flex-1">
              {name}
            </Text>
          </Card>
        ))}
      {chosen && digits && (
        <PinPad userId={chosen.user_id} digits={digits} onRefused={() => void query.refetch()} />
      )}
      {chosen && !digits && (
        <Notice
          tone="amber"
          message={t(chosen.pin_blocked ? 'sharing.lock.blocked' : 'sharing.lock.noPin')}
        />
      )}
      <Box className="flex-row flex-wrap justify-center">
        {chosen && (
          <Button
            kind="plain"
            label={t('sharing.lock.someoneElse')}
            onPress={() => setChosenId(undefined)}
          />
        )}
        <Button kind="plain" label={t('sharing.lock.byPassword')} onPress={onPassword} />
      </Box>
    </Entrance>
  );
}
