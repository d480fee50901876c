import type { Member } from '@optical-shop/domain/accounts';
import type { ReactElement } from 'react';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function MemberRow({
  member,
  onPress,
}: {
  member: Member;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isMe = useAccount().me?.user_id === member.user_id;
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <Avatar name={member.name ?? member.email} tone={member.active ? 'violet' : 'gray'} />
      <Box className="flex-1 gap-1">
        <Text variant="row" numberOfLines={1}>
          {member.name ?? member.email}
        </Text>
        {member.name ? (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {member.email}
          </Text>
        ) : null}
        <Box className="flex-row flex-wrap gap-2">
          <Badge
            label={t(`common.roles.${member.role}`)}
            tone={member.role === 'owner' ? 'violet' : 'blue'}
          />
          {isMe && <Badge label={t('staff.you')} tone="emerald" />}
          {!member.active && <Badge label={t('staff.deactivated')} tone="red" />}
        </Box>
      </Box>
      <Icon name="chevron-forward" tone="faint" />
    </Card>
  );
}
