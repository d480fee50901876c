import type {
  Invite,
  Mailed,
  Member,
  MemberChange,
  NewInvite,
} from '@optical-shop/domain/accounts';
import {
  fetchInvites,
  fetchMembers,
  saveMember,
  sendInvite,
  withdrawInvite,
} from '../services/api/staff';
import { changedFields } from '../utils/changed-fields';
import { afterWrite } from './topics';
import { usePagedList, type Paged } from './usePagedList';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

export function useMembers(): Paged<Member> {
  return usePagedList(['staff', 'members'], fetchMembers);
}

export function useInvites(): Paged<Invite> {
  return usePagedList(['staff', 'invites'], fetchInvites);
}

export function useSendInvite(handlers: WriteHandlers<Invite & Mailed>): Write<NewInvite> {
  return useWrite({ ...handlers, send: sendInvite, refresh: ['staff'] });
}

export function useWithdrawInvite(onDone: () => void): Write<string> {
  return useWrite({ send: withdrawInvite, refresh: ['staff'], onDone });
}

/** Sends only what was edited, so that a dialog left open undoes no other owner's change. */
export function useSaveMember(member: Member, handlers: WriteHandlers): Write<MemberChange> {
  return useWrite({
    ...handlers,
    send: (edited: MemberChange) => saveMember(member.user_id, changedFields(member, edited)),
    refresh: afterWrite.member,
  });
}
