import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

type HeaderMap = Record<string, string>;

/**
 * A client shaped like the one in backend/testing: each call answers `{ status, body, headers }`,
 * and `ok.…` answers the body or throws. It is on node:http, which adds less to a timing than fetch.
 */
export function connectApi(origin: string, always: HeaderMap = {}) {
  async function send<Body>(method: string, path: string, payload?: unknown, extra?: HeaderMap) {
    const isFile = payload instanceof Uint8Array;
    const type = { 'content-type': isFile ? 'application/octet-stream' : 'application/json' };
    const headers = { ...(payload === undefined ? {} : type), ...always, ...extra };
    const sent = request(origin + path, { method, headers });
    sent.end(isFile ? payload : JSON.stringify(payload));
    const [reply] = (await once(sent, 'response')) as [IncomingMessage];
    const content = await text(reply);
    const body = reply.headers['content-type']?.includes('json') ? JSON.parse(content) : content;
    return { status: reply.statusCode ?? 0, body: body as Body, headers: reply.headers };
  }

  async function succeed<Body>(...call: Parameters<typeof send>) {
    const { status, body } = await send<Body>(...call);
    if (status >= 400) throw new Error(`${call[0]} ${call[1]}: ${status} ${JSON.stringify(body)}`);
    return body;
  }

  function route(method: string) {
    return {
      full: <Body>(path: string, payload?: unknown, headers?: HeaderMap) =>
        send<Body>(method, path, payload, headers),
      ok: <Body>(path: string, payload?: unknown, headers?: HeaderMap) =>
        succeed<Body>(method, path, payload, headers),
    };
  }

  const verbs = <Kind extends 'full' | 'ok'>(kind: Kind) => ({
    get: route('GET')[kind],
    post: route('POST')[kind],
    put: route('PUT')[kind],
    patch: route('PATCH')[kind],
    delete: route('DELETE')[kind],
  });
  return { send, ...verbs('full'), ok: verbs('ok') };
}
export type ShopApi = ReturnType<typeof connectApi>;

export interface Credentials {
  email: string;
  password: string;
}

export async function signInToApi(origin: string, { email, password }: Credentials) {
  const { access_token: token } = await connectApi(origin).ok.post<{ access_token: string }>(
    '/auth/sign-in',
    { email, password },
  );
  return { ...connectApi(origin, { authorization: `Bearer ${token}` }), token };
}
