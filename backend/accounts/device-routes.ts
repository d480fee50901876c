import { signInSchema } from '@optical-shop/domain/accounts';
import { idParams } from '@optical-shop/domain/fields';
import {
  lockScreenSchema,
  markedDeviceSchema,
  newSharedDeviceSchema,
  pinChangeSchema,
  pinSignInSchema,
  sharedDeviceSchema,
} from '@optical-shop/domain/shared-devices';
import { z } from 'zod';
import { callerOf, openRoute, shopRoute, type Route } from '../http/route';
import { confirmPassword } from './attempts';
import { deviceTokenOf, handOver, handOverDevice } from './handover';
import { pinHashOf, setPin, signInByPin } from './pins';
import {
  listDevices,
  lockScreenOf,
  markDevice,
  putOffLock,
  withdrawDevice,
} from './shared-devices';

export const deviceRoutes: Route[] = [
  // Not a shop route, whose answer would be stored under its Idempotency-Key, token and all.
  openRoute({
    method: 'POST',
    url: '/shared-devices',
    summary: 'Mark the device that this sign-in is on as shared',
    access: 'owner',
    body: newSharedDeviceSchema,
    answer: markedDeviceSchema,
    async run({ dependencies, request, reply, body }) {
      const { device, token } = await dependencies.database.write((db) =>
        markDevice(db, callerOf(request), body.name),
      );
      return { ...device, device_token: handOverDevice(reply, token) };
    },
  }),
  shopRoute({
    method: 'GET',
    url: '/shared-devices',
    summary: 'The shop’s shared devices',
    access: 'owner',
    answer: z.object({ items: z.array(sharedDeviceSchema) }),
    run: async (scope) => ({ items: await listDevices(scope) }),
  }),
  shopRoute({
    method: 'DELETE',
    url: '/shared-devices/:id',
    summary: 'Withdraw a shared device, and sign out whoever is on it',
    access: 'owner',
    params: idParams,
    run: (scope, { params }) => withdrawDevice(scope, params.id),
  }),
  openRoute({
    method: 'POST',
    url: '/auth/lock-screen',
    summary: 'Who can sign in on the shared device that X-Device-Token names',
    access: 'public',
    status: 200,
    answer: lockScreenSchema,
    async run({ dependencies, request, reply }) {
      const token = deviceTokenOf(request);
      const screen = await lockScreenOf(dependencies.database.db, token);
      // Renews a browser's cookie, which cannot be given for good.
      if (token) handOverDevice(reply, token);
      return screen;
    },
  }),
  openRoute({
    method: 'POST',
    url: '/auth/pin',
    summary: 'Sign in with a PIN, on the shared device that X-Device-Token names',
    access: 'public',
    status: 200,
    body: pinSignInSchema,
    answer: signInSchema,
    run: async ({ dependencies, request, reply, body }) =>
      handOver(reply, await signInByPin(dependencies.database, deviceTokenOf(request), body)),
  }),
  openRoute({
    method: 'PUT',
    url: '/me/pin',
    summary: 'Choose a PIN. Replacing one takes the password, if the account has one',
    access: 'member',
    status: 204,
    body: pinChangeSchema,
    async run(call) {
      const { database } = call.dependencies;
      const { user_id } = callerOf(call.request);
      if (await pinHashOf(database.db, user_id)) await confirmPassword(call);
      await setPin(database, user_id, call.body.pin);
    },
  }),
  openRoute({
    method: 'POST',
    url: '/me/activity',
    summary: 'Say that someone is using this shared device, which puts off its lock',
    access: 'member',
    status: 204,
    run: ({ dependencies, request }) =>
      dependencies.database.write((db) => putOffLock(db, callerOf(request))),
  }),
];
