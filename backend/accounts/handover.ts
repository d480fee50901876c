import type { CookieSerializeOptions } from '@fastify/cookie';
import type { SignIn } from '@optical-shop/domain/accounts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { DAY_MS } from './secrets';
import { REFRESH_LIFETIME_MS, type Grant } from './sign-ins';

/**
 * A browser asks with this header to have its refresh token kept in a cookie that scripts cannot
 * read. Another site's form cannot send the header, so it cannot spend the cookie.
 */
const wantsCookie = (request: FastifyRequest): boolean =>
  request.headers['x-refresh-cookie'] === '1';

/** Cookies ignore ports, so two servers on one host would otherwise sign each other's users out. */
const cookieName = ({ port }: FastifyRequest, kind: 'refresh' | 'device' = 'refresh'): string =>
  `optical_shop_${kind}${port || ''}`;

/** Browsers keep no cookie for longer. */
const DEVICE_COOKIE_MS = 400 * DAY_MS;

const COOKIE: CookieSerializeOptions = {
  path: '/auth',
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
};

export function handOver(reply: FastifyReply, { claims, refresh_token }: Grant): SignIn {
  const access_token = reply.server.jwt.sign(claims);
  if (!wantsCookie(reply.request)) return { access_token, refresh_token };
  const maxAge = REFRESH_LIFETIME_MS / 1000;
  void reply.setCookie(cookieName(reply.request), refresh_token, { ...COOKIE, maxAge });
  return { access_token };
}

/** Answers the token, unless it went into a cookie. */
export function handOverDevice(reply: FastifyReply, token: string): string | undefined {
  if (!wantsCookie(reply.request)) return token;
  const maxAge = DEVICE_COOKIE_MS / 1000;
  void reply.setCookie(cookieName(reply.request, 'device'), token, { ...COOKIE, maxAge });
  return undefined;
}

export function deviceTokenOf(request: FastifyRequest): string | undefined {
  if (wantsCookie(request)) return request.cookies[cookieName(request, 'device')];
  return request.headers['x-device-token']?.toString();
}

export function refreshCookieOf(request: FastifyRequest): string | undefined {
  return wantsCookie(request) ? request.cookies[cookieName(request)] : undefined;
}

export function dropRefreshCookie(reply: FastifyReply): void {
  if (wantsCookie(reply.request)) void reply.clearCookie(cookieName(reply.request), COOKIE);
}
