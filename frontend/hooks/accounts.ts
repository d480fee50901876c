import type { Credentials, Mailed } from '@optical-shop/domain/accounts';
import { signIn } from '../services/account';
import { askForLink, sendCredentials, sendSignUp } from '../services/api/accounts';
import { useWrite, type Write } from './useWrite';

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
