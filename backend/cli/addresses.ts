import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|::1)$/.test(host);
}

/** Where the server can be reached. The first is the one that mailed links point at. */
export function originsOf({ address, port }: AddressInfo): [string, ...string[]] {
  const origin = (host: string): string =>
    `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
  if (address !== '0.0.0.0' && address !== '::') return [origin(address)];

  const [first = '127.0.0.1', ...others] = Object.values(networkInterfaces())
    .flatMap((cards) => cards ?? [])
    .filter(({ family }) => family === 'IPv4')
    .sort((one, other) => Number(one.internal) - Number(other.internal))
    .map((card) => card.address);
  return [origin(first), ...others.map(origin)];
}
