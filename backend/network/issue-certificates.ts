// Slow to load, so it is imported only when a certificate has to be made.
import 'reflect-metadata';
import { createPrivateKey, KeyObject, randomBytes, webcrypto } from 'node:crypto';
import { isIP } from 'node:net';
import { AsnConvert } from '@peculiar/asn1-schema';
import * as asn1 from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { DAY_MS } from '../accounts/secrets';
import { LOCAL_DOMAINS, PRIVATE_RANGES } from './local-names';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
/** Fixed, so that a wrong clock on the first day cannot spoil what every tablet installs. */
const AUTHORITY_LIFE = { notBefore: new Date('2020-01-01'), notAfter: new Date('2070-01-01') };
/** Within what Apple's and Google's systems accept. */
const SERVER_DAYS = 365;

const newKeys = (): Promise<webcrypto.CryptoKeyPair> =>
  webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);

const forServers = (): x509.Extension =>
  new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]);

function asPem(certificate: x509.X509Certificate, key: webcrypto.CryptoKey): string {
  const secret = KeyObject.from(key).export({ type: 'pkcs8', format: 'pem' });
  return `${certificate.toString('pem')}\n${secret.toString()}`;
}

/** With this, even a stolen key cannot pass for a bank to a tablet that trusts the authority. */
function onlyLocalNames(): x509.Extension {
  const subtrees = [
    ...PRIVATE_RANGES.map((iPAddress) => ({ iPAddress })),
    ...LOCAL_DOMAINS.map((dNSName) => ({ dNSName })),
  ].map((name) => new asn1.GeneralSubtree({ base: new asn1.GeneralName(name) }));
  const limits = new asn1.NameConstraints({
    permittedSubtrees: new asn1.GeneralSubtrees(subtrees),
  });
  return new x509.Extension(asn1.id_ce_nameConstraints, true, AsnConvert.serialize(limits));
}

/** Answers a certificate and its key, in one PEM text. */
export async function issueAuthority(): Promise<string> {
  const keys = await newKeys();
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    // Each has a name of its own, since one tablet may trust several.
    name: `CN=Optical Shop ${randomBytes(3).toString('hex').toUpperCase()}`,
    ...AUTHORITY_LIFE,
    keys,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      forServers(),
      onlyLocalNames(),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
    ],
  });
  return asPem(certificate, keys.privateKey);
}

export async function issueServerCertificate(authority: string, names: string[]): Promise<string> {
  const issuer = new x509.X509Certificate(x509.PemConverter.decodeFirst(authority));
  const secret = createPrivateKey(authority).export({ type: 'pkcs8', format: 'der' });
  const keys = await newKeys();
  const certificate = await x509.X509CertificateGenerator.create({
    subject: 'CN=Optical Shop server',
    issuer: issuer.subjectName,
    // A tablet's clock may be a little behind.
    notBefore: new Date(Date.now() - 2 * DAY_MS),
    notAfter: new Date(Date.now() + SERVER_DAYS * DAY_MS),
    publicKey: keys.publicKey,
    signingKey: await webcrypto.subtle.importKey('pkcs8', secret, ALGORITHM, false, ['sign']),
    signingAlgorithm: ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      forServers(),
      new x509.SubjectAlternativeNameExtension(
        names.map((value): x509.JsonGeneralName => ({ type: isIP(value) ? 'ip' : 'dns', value })),
      ),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
    ],
  });
  return asPem(certificate, keys.privateKey);
}
