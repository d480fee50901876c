import { z } from 'zod';
import { typedPassword } from './accounts';
import { id, optional, text } from './fields';
import { because } from './messages';

/** A shared device locks when nobody has touched it for this long. */
export const IDLE_LOCK_MS = 5 * 60_000;
/** While it is in use, it tells the server so about this often. */
export const REPORT_USE_EVERY_MS = 20_000;
export const PIN_TRIES = 5;

const pin = z.string().refine((value) => /^\d{4,8}$/.test(value), because('pin_digits'));

export const newSharedDeviceSchema = z.object({ name: text(60) });
export type NewSharedDevice = z.output<typeof newSharedDeviceSchema>;

export const sharedDeviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  created_at: z.string(),
  /** When someone last signed in on it. */
  last_used_at: z.string(),
});
export type SharedDevice = z.output<typeof sharedDeviceSchema>;

/** A browser that asked for the cookie gets no `device_token` in the body. */
export const markedDeviceSchema = sharedDeviceSchema.extend({
  device_token: z.string().optional(),
});
export type MarkedDevice = z.output<typeof markedDeviceSchema>;

/** All that a locked device is told. */
export const lockScreenSchema = z.object({
  shop_name: z.string(),
  members: z.array(
    z.object({
      user_id: z.string(),
      name: z.string(),
      /** Null without a PIN. With it, the last digit signs in. */
      pin_digits: z.number().nullable(),
      pin_blocked: z.boolean(),
    }),
  ),
});
export type LockScreen = z.output<typeof lockScreenSchema>;

export const pinSignInSchema = z.object({ user_id: id, pin });
export type PinSignIn = z.output<typeof pinSignInSchema>;

export const pinChangeSchema = z.object({ pin, current_password: optional(typedPassword) });
export type PinChange = z.output<typeof pinChangeSchema>;
