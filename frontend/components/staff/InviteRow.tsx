import type { Invite } from '@optical-shop/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { SentMail } from '../../hooks/accounts';
import { useSendInvite, useWithdrawInvite } from '../../hooks/staff';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Avatar } from '../ui/Avatar';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';

interface Props {
  invite: Invite;
  onSent: (mail: SentMail) => void;
}

export function InviteRow({ invite, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const { instant } = useShopFormat();
  const { id, email, role, expires_at } = invite;
  const [asking, setAsking] = useState(false);
  const resend = useSendInvite({ onDone: onSent });
  const withdraw = useWithdrawInvite(() => setAsking(false));
  const expired = expires_at < new Date().toISOString();
  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-3">
      <Avatar name={email} tone="gray" />
      <Box className="min-w-48 flex-1">
        <Text variant="row" numberOfLines={1}>
          {email}
        </Text>
        <Text variant="small" tone={expired ? 'red' : 'muted'}>
          {t(`common.roles.${role}`)} ·{' '}
          {t(expired ? 'staff.expired' : 'staff.expires', { when: instant(expires_at) })}
        </Text>
      </Box>
      <Box className="flex-row">
        <SaveButton
          quiet
          kind="plain"
          label={t('accounts.sendAgain')}
          busy={resend.pending}
          onPress={() => resend.run({ email, role })}
        />
        <SaveButton
          quiet
          kind="plain"
          tone="red"
          label={t('staff.withdraw')}
          onPress={() => setAsking(true)}
        />
      </Box>
      {asking && (
        <ConfirmDialog
          title={t('staff.withdrawQuestion')}
          message={t('staff.withdrawHint', { email })}
          confirmLabel={t('staff.withdraw')}
          busy={withdraw.pending}
          onConfirm={() => withdraw.run(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
