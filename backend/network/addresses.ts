import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { isLoopback, isPrivateAddress } from './local-names';

/** The machine's addresses that a listener answers on just now, with loopback last. */
export function addressesOf({ address }: AddressInfo): string[] {
  if (address !== '0.0.0.0' && address !== '::') return [address];
  return Object.values(networkInterfaces())
    .flatMap((cards) => cards ?? [])
    .filter(({ family }) => family === 'IPv4')
    .sort((one, other) => Number(one.internal) - Number(other.internal))
    .map((card) => card.address);
}

/** Where the server can be reached. The first is the one that mailed links point at. */
export function originsOf(listener: AddressInfo, ownHttps: boolean): [string, ...string[]] {
  const origin = (host: string): string => {
    const scheme = ownHttps && !isLoopback(host) ? 'https' : 'http';
    return `${scheme}://${host.includes(':') ? `[${host}]` : host}:${listener.port}`;
  };
  const [first = '127.0.0.1', ...others] = addressesOf(listener).filter(
    (address) => !ownHttps || isPrivateAddress(address),
  );
  return [origin(first), ...others.map(origin)];
}
