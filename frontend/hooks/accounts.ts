import type {
  Credentials,
  LinkPreview,
  Mailed,
  OwnName,
  PasswordChange,
  Redeem,
} from '@optical-shop/domain/accounts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { reloadMe, signIn } from '../services/account';
import {
  askForLink,
  fetchLinkPreview,
  redeemLink,
  saveOwnName,
  savePassword,
  sendCredentials,
  sendSignUp,
} from '../services/api/accounts';
import { afterWrite } from './topics';
import { useWrite, type Write, type WriteHandlers } from './useWrite';

/** A letter that is on its way. */
export interface SentMail extends Mailed {
  email: string;
}

/** The pages before a sign-in show every refusal inside their card, and none as a toast. */
const shownInline = (): boolean => true;

export function usePasswordSignIn(): Write<Credentials> {
  return useWrite({
    send: async (credentials: Credentials) => signIn(await sendCredentials(credentials)),
    onRefused: shownInline,
  });
}

/** Also sends the confirmation again, for an account that has yet to be confirmed. */
export function useSignUp(onMailed: (mail: SentMail) => void): Write<Credentials> {
  return useWrite({
    async send(credentials: Credentials) {
      const answer = await sendSignUp(credentials);
      if ('delivery' in answer) onMailed({ ...answer, email: credentials.email });
      else await signIn(answer);
    },
    onRefused: shownInline,
  });
}

export function useLinkRequest(
  kind: Parameters<typeof askForLink>[0],
  onMailed: (mail: SentMail) => void,
): Write<{ email: string }> {
  return useWrite({
    send: ({ email }: { email: string }) => askForLink(kind, email),
    onDone: (answer, { email }) => onMailed({ ...answer, email }),
    onRefused: shownInline,
  });
}

export function useLinkPreview(token: string, enabled: boolean): UseQueryResult<LinkPreview> {
  return useQuery({
    // A 'search' is never stored on the device, and this key holds a secret.
    queryKey: ['link', 'search', token],
    queryFn: () => fetchLinkPreview(token),
    enabled,
    staleTime: 'static',
    networkMode: 'always',
    retry: false,
  });
}

export function useRedeemLink(token: string, handlers: WriteHandlers): Write<Redeem> {
  return useWrite({
    ...handlers,
    send: async (values: Redeem) => signIn(await redeemLink({ ...values, token })),
  });
}

export function useSaveOwnName(handlers: WriteHandlers): Write<OwnName> {
  return useWrite({
    ...handlers,
    send: (change: OwnName) => saveOwnName(change).then(reloadMe),
    refresh: afterWrite.member,
  });
}

export function useSavePassword(handlers: WriteHandlers): Write<PasswordChange> {
  return useWrite({ ...handlers, send: savePassword });
}
