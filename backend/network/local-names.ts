import { BlockList, isIPv6 } from 'node:net';

/** All that the server's authority may vouch for. None of it can be a site on the internet. */
export const PRIVATE_RANGES = [
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
  'fc00::/7',
];
export const LOCAL_DOMAINS = ['localhost', 'local', 'home.arpa', 'internal'];

const familyOf = (address: string): 'ipv4' | 'ipv6' => (isIPv6(address) ? 'ipv6' : 'ipv4');

export function isPrivateAddress(address: string): boolean {
  const ranges = new BlockList();
  for (const [network = '', bits] of PRIVATE_RANGES.map((range) => range.split('/'))) {
    ranges.addSubnet(network, Number(bits), familyOf(network));
  }
  return ranges.check(address, familyOf(address));
}

export function isLocalName(name: string): boolean {
  const isWellFormed = /^[a-z\d-]+(\.[a-z\d-]+)*$/.test(name);
  return isWellFormed && LOCAL_DOMAINS.some((domain) => `.${name}`.endsWith(`.${domain}`));
}

export function isLoopback(host: string): boolean {
  return /^(localhost|(::ffff:)?127(\.\d+){3}|::1)$/.test(host);
}
