import {
  addressSchema,
  linkPreviewSchema,
  linkTokenSchema,
  mailedSchema,
  redeemSchema,
  signInSchema,
  signUpSchema,
} from '@optical-shop/domain/accounts';
import { z } from 'zod';
import { openRoute, type Route } from '../http/route';
import { countMailRequest } from './attempts';
import { isSignUpClosed, mailKnownAddress, refuseClosedSignUp } from './closed-sign-up';
import { deviceTokenOf, handOver } from './handover';
import { mailLink, newLink, sendLetter } from './links';
import { previewLink, redeemLink } from './redeem';
import { signUp } from './sign-up';
import { userAt } from './users';

export const linkRoutes: Route[] = [
  openRoute({
    method: 'POST',
    url: '/auth/sign-up',
    summary: 'Mail a confirmation link. The first account of a local server gets 201 and a sign-in',
    access: 'public',
    status: 202,
    body: signUpSchema,
    answer: z.union([mailedSchema, signInSchema]),
    async run(call) {
      await countMailRequest(call);
      await refuseClosedSignUp(call.dependencies.database.db, call.dependencies);
      const outcome = await signUp(call, call.body);
      return 'delivery' in outcome ? outcome : handOver(call.reply.code(201), outcome);
    },
  }),
  openRoute({
    method: 'POST',
    url: '/auth/magic-link',
    summary: 'Mail a link that signs in, or signs a new address up where sign-up is open',
    access: 'public',
    status: 202,
    body: addressSchema,
    answer: mailedSchema,
    async run(call) {
      await countMailRequest(call);
      const { dependencies, body } = call;
      return (await isSignUpClosed(dependencies.database.db, dependencies))
        ? mailKnownAddress(call, 'magic', body.email)
        : mailLink(call, newLink('magic', body.email));
    },
  }),
  openRoute({
    method: 'POST',
    url: '/auth/password-reset',
    summary: 'Mail a link for choosing a new password',
    access: 'public',
    status: 202,
    body: addressSchema,
    answer: mailedSchema,
    async run(call) {
      await countMailRequest(call);
      const { email } = call.body;
      const { db } = call.dependencies.database;
      if (await isSignUpClosed(db, call.dependencies))
        return mailKnownAddress(call, 'reset', email);
      // A letter goes either way, so that neither a delay nor a failure tells who has an account.
      return (await userAt(db, email))
        ? mailLink(call, newLink('reset', email))
        : sendLetter(call, 'no_account', { to: email });
    },
  }),
  openRoute({
    method: 'POST',
    url: '/auth/link',
    summary: 'What a mailed link is for, without using it up',
    access: 'public',
    status: 200,
    body: linkTokenSchema,
    answer: linkPreviewSchema,
    run: ({ dependencies, body }) => previewLink(dependencies.database.db, body.token),
  }),
  openRoute({
    method: 'POST',
    url: '/auth/redeem',
    summary:
      'Use a mailed link, once. A reset needs the new password; an account with none may set one',
    access: 'public',
    status: 200,
    body: redeemSchema,
    answer: signInSchema,
    run: async ({ dependencies, body, request, reply }) =>
      handOver(reply, await redeemLink(dependencies.database, body, deviceTokenOf(request))),
  }),
];
