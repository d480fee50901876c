import { z } from 'zod';
import { anyText, emailAddress, optional, text } from './fields';
import { shopSchema } from './shops';

export const ROLES = ['owner', 'staff'] as const;
export type Role = (typeof ROLES)[number];
const role = z.enum(ROLES);

/** What an access token says. The server still checks role and `active` on every request. */
export interface AccessClaims {
  sub: string;
  sid: string;
  shop_id: string | null;
  role: Role | null;
}

/** A browser that asked for the cookie gets no `refresh_token` in the body. */
export const signInSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
});
export type SignIn = z.output<typeof signInSchema>;

export const ownNameSchema = z.object({ name: optional(text(100)) });
export type OwnName = z.output<typeof ownNameSchema>;

export const meSchema = z.object({
  user_id: z.string(),
  email: z.string(),
  name: z.string().nullable(),
  has_password: z.boolean(),
  has_pin: z.boolean(),
  /** The shared device that this sign-in is on. */
  device_id: z.string().nullable(),
  shop_has_shared_devices: z.boolean(),
  role: role.nullable(),
  shop: shopSchema.nullable(),
});
export type Me = z.output<typeof meSchema>;

const LONGEST_PASSWORD = 128;
const newPassword = anyText(LONGEST_PASSWORD).min(8);
export const typedPassword = anyText(LONGEST_PASSWORD).min(1);

export const addressSchema = z.object({ email: emailAddress });
export const credentialsSchema = addressSchema.extend({ password: typedPassword });
export type Credentials = z.output<typeof credentialsSchema>;
export const signUpSchema = addressSchema.extend({ password: newPassword });

export const passwordChangeSchema = z.object({
  current_password: optional(typedPassword),
  password: newPassword,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

/** `outbox` means that the server has no SMTP, and shows the link in its terminal. */
export const mailedSchema = z.object({
  delivery: z.enum(['smtp', 'outbox']),
  /** Sign-up is closed, so a letter leaves only if the address has an account. */
  only_if_known: z.literal(true).optional(),
});
export type Mailed = z.output<typeof mailedSchema>;

const LINK_PURPOSES = ['confirm', 'magic', 'reset', 'invite'] as const;
export type LinkPurpose = (typeof LINK_PURPOSES)[number];

export const linkTokenSchema = z.object({ token: text(500) });
export const redeemSchema = linkTokenSchema.extend({
  password: optional(newPassword),
  ...ownNameSchema.shape,
});
export type Redeem = z.output<typeof redeemSchema>;

/** What a link would do, for the page that asks the person to confirm it. */
export const linkPreviewSchema = z.object({
  purpose: z.enum(LINK_PURPOSES),
  email: z.string(),
  shop_name: z.string().nullable(),
  has_password: z.boolean(),
  /** A password was given at sign-up, but this link leaves the account without one. */
  drops_password: z.boolean(),
});
export type LinkPreview = z.output<typeof linkPreviewSchema>;

export const newInviteSchema = addressSchema.extend({ role: role.default('staff') });
export type NewInvite = z.output<typeof newInviteSchema>;

export const inviteSchema = z.object({
  id: z.string(),
  email: z.string(),
  role,
  created_at: z.string(),
  expires_at: z.string(),
});
export type Invite = z.output<typeof inviteSchema>;

export const memberSchema = z.object({
  user_id: z.string(),
  shop_id: z.string(),
  email: z.string(),
  name: z.string().nullable(),
  invited_email: z.string(),
  role,
  active: z.boolean(),
  created_at: z.string(),
});
export type Member = z.output<typeof memberSchema>;

export const memberChangeSchema = ownNameSchema.extend({ role, active: z.boolean() }).partial();
export type MemberChange = z.output<typeof memberChangeSchema>;
