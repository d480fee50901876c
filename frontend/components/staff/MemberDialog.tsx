import { memberChangeSchema, type Member } from '@optical-shop/domain/accounts';
import type { ReactElement } from 'react';
import { useAccount } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useSaveMember } from '../../hooks/staff';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { FormSwitch, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { FormRole } from './FormRole';

export function MemberDialog({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { me, reloadMe } = useAccount();
  const isMe = me?.user_id === member.user_id;
  const form = useCheckedForm(memberChangeSchema, {
    name: member.name ?? '',
    role: member.role,
    active: member.active,
  });
  const save = useSaveMember(member, {
    onRefused: ({ code }) => code === 'last_owner',
    onDone() {
      onClose();
      if (isMe) reloadMe().catch(() => undefined);
    },
  });
  return (
    <FormDialog
      title={t('staff.member')}
      tone="violet"
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
    >
      <Text variant="row">{member.email}</Text>
      <FormText
        form={form}
        name="name"
        label={t('accounts.name.ofMember')}
        autoCapitalize="words"
      />
      <FormRole form={form} name="role" />
      <FormSwitch
        form={form}
        name="active"
        label={t('staff.active')}
        hint={t(isMe ? 'staff.activeHintMe' : 'staff.activeHint')}
      />
      {save.refusal?.code === 'last_owner' && <Notice message={save.refusal.message} />}
    </FormDialog>
  );
}
