import type {
  Credentials,
  LinkPreview,
  Mailed,
  Me,
  OwnName,
  PasswordChange,
  Redeem,
  SignIn,
} from '@optical-shop/domain/accounts';
import { api } from './client';

export const sendCredentials = (credentials: Credentials): Promise<SignIn> =>
  api.post('/auth/sign-in', credentials);

export const sendSignUp = (credentials: Credentials): Promise<SignIn | Mailed> =>
  api.post('/auth/sign-up', credentials);

export const askForLink = (kind: 'magic-link' | 'password-reset', email: string): Promise<Mailed> =>
  api.post(`/auth/${kind}`, { email });

export const fetchLinkPreview = (token: string): Promise<LinkPreview> =>
  api.post('/auth/link', { token });

export const redeemLink = (link: Redeem): Promise<SignIn> => api.post('/auth/redeem', link);

export const saveOwnName = (change: OwnName): Promise<Me> => api.patch('/me', change);

export const savePassword = (change: PasswordChange): Promise<void> =>
  api.put('/me/password', change);
