import { isIP, type AddressInfo } from 'node:net';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { languageOf } from '@optical-shop/domain/messages';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../http/refusal';
import { OperatorError } from '../installation/operator-error';
import type { Settings } from '../installation/settings';
import { addressesOf, originsOf } from './addresses';
import { openCertificates } from './certificates';
import { CERTIFICATE_PATH, CONNECT_PATH, connectPage } from './connect-page';
import { isLocalName, isLoopback, isPrivateAddress } from './local-names';
import { acceptHttps } from './shared-port';

const FOR_PEOPLE = /^\/(app(\/.*)?|help)?(\?.*)?$/;

/**
 * Serves the network over HTTPS, and over plain HTTP only the page that connects a tablet.
 * Answers a function to call once the server listens, which gives the lines to print.
 */
export async function secureNetwork(
  server: FastifyInstance,
  { dataDir, publicUrl }: Settings,
  host: string,
): Promise<() => Promise<string[]>> {
  const certificates = await openCertificates(join(dataDir, 'https'));
  const fingerprint = certificates.authority.fingerprint256.replaceAll(':', ' ');
  const listener = (): AddressInfo => server.server.address() as AddressInfo;
  const givenNames = [
    `${hostname().split('.')[0]}.local`,
    host,
    ...(publicUrl ? [new URL(publicUrl).hostname] : []),
  ].map((name) => name.toLowerCase());

  /** Asked at each new connection, so a changed address has its certificate at once. */
  function currentPem(): Promise<string> {
    const names = [...new Set([...addressesOf(listener()), ...givenNames])];
    return certificates.covering(
      names.filter((name) => (isIP(name) ? isPrivateAddress(name) : isLocalName(name))),
    );
  }

  /** The address that this device has reached, or for the server's own screen the first one. */
  function placeFor({ socket }: Pick<FastifyRequest, 'socket'>): string {
    const reached = socket.localAddress?.replace('::ffff:', '') ?? '';
    const isUsable = isPrivateAddress(reached) && !isLoopback(reached);
    return firstPlace(isUsable ? { ...listener(), address: reached } : listener());
  }

  async function showPage(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    const page = await connectPage(languageOf(request.headers['accept-language']), {
      place: placeFor(request),
      name: certificates.authority.subject.replace('CN=', ''),
      fingerprint,
    });
    return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page);
  }

  acceptHttps(server, currentPem);
  server.get(CONNECT_PATH, showPage);
  server.get(CERTIFICATE_PATH, (_, reply) =>
    reply.type('application/x-x509-ca-cert').send(certificates.authority.raw),
  );
  server.addHook('onRequest', async (request, reply) => {
    const { socket, method, url, routeOptions } = request;
    // The socket's own address, since a header can claim anything.
    if (isLoopback(socket.remoteAddress ?? '')) return;
    // A browser that was told to insist on HTTPS could never come back for a new certificate.
    reply.raw.removeHeader('strict-transport-security');
    if ('encrypted' in socket) return;
    if (routeOptions.url === CONNECT_PATH || routeOptions.url === CERTIFICATE_PATH) return;
    if (method === 'GET' && FOR_PEOPLE.test(url)) return showPage(request, reply);
    const page = `http://${placeFor(request)}${CONNECT_PATH}`;
    throw new Refusal(403, 'https_required', { values: { page } });
  });

  return async () => {
    const open = addressesOf(listener()).filter((address) => !isPrivateAddress(address));
    if (open.includes(listener().address)) throw new OperatorError(notPrivate(open));
    await currentPem();
    return [
      `Tablets:  start at http://${firstPlace(listener())}${CONNECT_PATH}`,
      `          The certificate's SHA-256 fingerprint is ${fingerprint}`,
      ...(open.length > 0 ? [`          ${notPrivate(open)}`] : []),
    ];
  };
}

function firstPlace(listener: AddressInfo): string {
  return originsOf(listener, true)[0].replace(/^https?:\/\//, '');
}

function notPrivate(addresses: string[]): string {
  return (
    `The server's own certificate is for private addresses only, not ${addresses.join(' or ')}. ` +
    'There, put a proxy with HTTPS in front; if it is on another machine, add --plain-http.'
  );
}
