import { z } from 'zod';
import { shopSchema } from './shops';

export const ROLES = ['owner', 'staff'] as const;
export type Role = (typeof ROLES)[number];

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

export const meSchema = z.object({
  user_id: z.string(),
  email: z.string(),
  role: z.enum(ROLES).nullable(),
  shop: shopSchema.nullable(),
});
export type Me = z.output<typeof meSchema>;
