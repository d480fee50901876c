import { randomBytes } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export const newEmail = () => `person-${randomBytes(5).toString('hex')}@example.com`;

/** Someone with no sign-in, at a network address of their own, so that no limit is shared. */
export function visitorOf(backend, remoteAddress = `10.${randomBytes(3).join('.')}`) {
  return async (url, payload, headers = {}) => {
    const reply = await backend.server.inject({
      method: 'POST',
      url,
      payload,
      headers,
      remoteAddress,
    });
    return { status: reply.statusCode, body: reply.body && reply.json(), headers: reply.headers };
  };
}

/** The token in the latest letter to an address. */
export function mailedToken(backend, email) {
  const { link } = backend.letters.findLast(({ to }) => to === email);
  return new URL(link).searchParams.get('token');
}

export function clientWith(backend, { access_token }) {
  return backend.clientFor(() => access_token);
}

/** Signs up and confirms. The account has a password and no shop. */
export async function confirmedAccount(backend, email = newEmail()) {
  const post = visitorOf(backend);
  await post('/auth/sign-up', { email, password: PASSWORD });
  const { body: tokens } = await post('/auth/redeem', { token: mailedToken(backend, email) });
  return { email, post, tokens, api: clientWith(backend, tokens) };
}
