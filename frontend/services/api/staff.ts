import type {
  Invite,
  Mailed,
  Member,
  MemberChange,
  NewInvite,
} from '@optical-shop/domain/accounts';
import type { Page } from '@optical-shop/domain/fields';
import { api } from './client';

export const fetchMembers = (cursor?: string): Promise<Page<Member>> =>
  api.get('/members', { cursor });

export const saveMember = (userId: string, change: MemberChange): Promise<Member> =>
  api.patch(`/members/${userId}`, change);

export const fetchInvites = (cursor?: string): Promise<Page<Invite>> =>
  api.get('/staff-invites', { cursor });

export const sendInvite = (invite: NewInvite, key: string): Promise<Invite & Mailed> =>
  api.post('/staff-invites', invite, key);

export const withdrawInvite = (id: string): Promise<void> => api.delete(`/staff-invites/${id}`);
