import {
  credentialsSchema,
  passwordChangeSchema,
  signInSchema,
} from '@optical-shop/domain/accounts';
import { Refusal } from '../http/refusal';
import { callerOf, openRoute, type Route } from '../http/route';
import { confirmPassword, tryPassword } from './attempts';
import { deviceTokenOf, handOver } from './handover';
import { hashPassword } from './passwords';
import { startSignIn } from './sign-ins';
import { lockUser, replacePassword, userAt } from './users';

export const passwordRoutes: Route[] = [
  openRoute({
    method: 'POST',
    url: '/auth/sign-in',
    summary: 'Sign in with a password',
    access: 'public',
    status: 200,
    body: credentialsSchema,
    answer: signInSchema,
    async run(call) {
      const { database } = call.dependencies;
      const user = await userAt(database.db, call.body.email);
      const isConfirmed = Boolean(user?.verified_at);
      const right = await tryPassword(call, call.body.password, user?.password_hash, isConfirmed);
      if (!user || !right) throw new Refusal(401, 'bad_credentials');
      if (!isConfirmed) throw new Refusal(403, 'email_unverified');

      const grant = await database.write(async (db) => {
        // A reset may have committed while the old password was being checked.
        const { password_hash } = await lockUser(db, user.id);
        if (password_hash !== user.password_hash) throw new Refusal(401, 'bad_credentials');
        return startSignIn(db, user.id, deviceTokenOf(call.request));
      });
      return handOver(call.reply, grant);
    },
  }),
  openRoute({
    method: 'PUT',
    url: '/me/password',
    summary: 'Set or change the password, and sign out on every other device',
    access: 'account',
    status: 204,
    body: passwordChangeSchema,
    async run(call) {
      const { database } = call.dependencies;
      const { user_id, sign_in_id } = callerOf(call.request);
      const stored = await confirmPassword(call);
      const chosen = await hashPassword(call.body.password);
      await database.write(async (db) => {
        const user = await lockUser(db, user_id);
        if (user.password_hash !== stored) throw new Refusal(409, 'changed_meanwhile');
        await replacePassword(db, user, chosen, sign_in_id);
      });
    },
  }),
];
