import {
  inviteSchema,
  mailedSchema,
  memberChangeSchema,
  memberSchema,
  newInviteSchema,
} from '@optical-shop/domain/accounts';
import { id, idParams, pageOf, pageQuery } from '@optical-shop/domain/fields';
import { z } from 'zod';
import { shopRoute, type Route } from '../http/route';
import { countMailRequest } from './attempts';
import { draftInvite, listInvites, mailInvite, withdrawInvite } from './invites';
import { changeMember, listMembers } from './members';

export const staffRoutes: Route[] = [
  shopRoute({
    method: 'POST',
    url: '/staff-invites',
    summary: 'Mail an invitation to join the shop',
    access: 'owner',
    body: newInviteSchema,
    answer: inviteSchema.extend({ delivery: mailedSchema.shape.delivery }),
    prepare: (_, call) => countMailRequest(call),
    async run(scope, call) {
      const drafted = await draftInvite(scope, call.body);
      call.afterCommit(() => mailInvite(call, scope, drafted));
      return { ...drafted.invite, delivery: call.dependencies.mailer.delivery };
    },
  }),
  shopRoute({
    method: 'GET',
    url: '/staff-invites',
    summary: 'Invitations that nobody has accepted yet',
    access: 'owner',
    query: pageQuery,
    answer: pageOf(inviteSchema),
    run: (scope, { query }) => listInvites(scope, query),
  }),
  shopRoute({
    method: 'DELETE',
    url: '/staff-invites/:id',
    summary: 'Withdraw an invitation',
    access: 'owner',
    params: idParams,
    run: (scope, { params }) => withdrawInvite(scope, params.id),
  }),
  shopRoute({
    method: 'GET',
    url: '/members',
    summary: 'The shop’s owners and staff, deactivated ones included',
    access: 'owner',
    query: pageQuery,
    answer: pageOf(memberSchema),
    run: (scope, { query }) => listMembers(scope, query),
  }),
  shopRoute({
    method: 'PATCH',
    url: '/members/:user_id',
    summary: 'Change a member’s name or role, deactivate them or bring them back',
    access: 'owner',
    params: z.object({ user_id: id }),
    body: memberChangeSchema,
    answer: memberSchema,
    run: (scope, { params, body }) => changeMember(scope, params.user_id, body),
  }),
];
