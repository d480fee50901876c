import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { asRefusal } from './refusal';
import { currentAccess, doubtSignIn } from './tokens';
import { transport } from './transport';

/** The routes that come before a sign-in, whose 401 is an answer and not an expired token. */
const OPEN_ROUTES =
  /^\/(health|auth\/(sign-in|sign-up|magic-link|password-reset|redeem|resend|confirmation|link|pin|lock-screen)[\w-]*)$/;

/** Sends a request as the signed-in user, and once more with a new token if it meets a 401. */
export async function sendRequest<Body>(request: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  if (OPEN_ROUTES.test(request.url ?? '')) return transport.request(request);

  const send = (token: string): Promise<AxiosResponse<Body>> =>
    transport.request({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${token}` },
    });
  const { token } = await currentAccess();
  try {
    return await send(token);
  } catch (error) {
    const { status } = asRefusal(error);
    if (status === 403) doubtSignIn();
    if (status !== 401) throw error;
    return send((await currentAccess(token)).token);
  }
}

async function bodyOf<Body>(request: AxiosRequestConfig): Promise<Body> {
  return (await sendRequest<Body>(request)).data;
}

export const api = {
  get: <Body>(url: string, params?: object) => bodyOf<Body>({ url, params }),
  post: <Body>(url: string, data: unknown = {}, key?: string) =>
    bodyOf<Body>({ method: 'post', url, data, headers: key ? { 'Idempotency-Key': key } : {} }),
  put: <Body>(url: string, data: unknown) => bodyOf<Body>({ method: 'put', url, data }),
  patch: <Body>(url: string, data: unknown) => bodyOf<Body>({ method: 'patch', url, data }),
  delete: (url: string) => bodyOf<void>({ method: 'delete', url }),
};
