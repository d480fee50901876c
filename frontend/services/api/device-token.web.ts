// It is in a cookie, like the refresh token.

export async function deviceTokenHeaders(): Promise<Record<string, string>> {
  return {};
}

export async function keepDeviceToken(): Promise<void> {}
