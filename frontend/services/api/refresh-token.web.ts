// A browser has no keychain, so the server keeps the token in a cookie that scripts cannot read.

export const refreshTokenHeaders: Record<string, string> = { 'X-Refresh-Cookie': '1' };

export async function refreshTokenBody(): Promise<{ refresh_token?: string }> {
  return {};
}

export async function keepRefreshToken(): Promise<void> {}
