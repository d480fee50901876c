import type { Member } from '@optical-shop/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { SentMail } from '../../hooks/accounts';
import { goBack } from '../../hooks/navigation';
import { useInvites, useMembers } from '../../hooks/staff';
import { MailNotice } from '../accounts/MailNotice';
import { Screen } from '../shared/Screen';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { Segments } from '../ui/Segments';
import { InviteDialog } from './InviteDialog';
import { InviteRow } from './InviteRow';
import { MemberDialog } from './MemberDialog';
import { MemberRow } from './MemberRow';

export function StaffPage(): ReactElement {
  const { t } = useTranslation();
  const members = useMembers();
  const invites = useInvites();
  const [view, setView] = useState<'members' | 'invites'>('members');
  const [inviting, setInviting] = useState(false);
  const [editing, setEditing] = useState<Member>();
  const [mail, setMail] = useState<SentMail>();
  const invite = { label: t('staff.invite'), onPress: () => setInviting(true) };
  const empty = (
    <EmptyState
      icon="mail-open"
      title={t('staff.noInvites')}
      hint={t('staff.noInvitesHint')}
      action={invite}
    />
  );

  function showInvited(sent: SentMail): void {
    setMail(sent);
    setInviting(false);
    setView('invites');
  }

  return (
    <Screen
      title={t('common.menu.staff')}
      tone="violet"
      onBack={goBack}
      actions={<Button kind="onBand" icon="person-add" {...invite} />}
    >
      <Segments
        tone="violet"
        value={view}
        onChange={setView}
        options={[
          {
            value: 'members',
            label: t('staff.members'),
            count: members.query.data && members.items.length,
          },
          {
            value: 'invites',
            label: t('staff.invites'),
            count: invites.query.data && invites.items.length,
          },
        ]}
      />
      <Box className="w-full max-w-3xl flex-1 self-center">
        {view === 'invites' && invites.items.some(({ email }) => email === mail?.email) && mail && (
          <Box className="px-4 pt-4">
            <MailNotice mail={mail} />
          </Box>
        )}
        {view === 'members' ? (
          <PagedList
            key="members"
            list={members}
            keyOf={(member) => member.user_id}
            empty={empty}
            renderItem={(member) => (
              <MemberRow member={member} onPress={() => setEditing(member)} />
            )}
          />
        ) : (
          <PagedList
            key="invites"
            list={invites}
            keyOf={({ email }) => email}
            empty={empty}
            renderItem={(item) => <InviteRow invite={item} onSent={showInvited} />}
          />
        )}
      </Box>
      {inviting && <InviteDialog onSent={showInvited} onClose={() => setInviting(false)} />}
      {editing && <MemberDialog member={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
