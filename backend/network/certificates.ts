import { createPrivateKey, X509Certificate } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { dirname, join } from 'node:path';
import { DAY_MS } from '../accounts/secrets';
import { OperatorError } from '../installation/operator-error';

const RENEW_WITHIN_MS = 30 * DAY_MS;

/** A certificate, and the PEM text that holds it with its key. */
interface Held {
  certificate: X509Certificate;
  pem: string;
}

export interface Certificates {
  /** What a tablet installs. */
  authority: X509Certificate;
  /** A current certificate for all these names, with its key. It is made anew when need be. */
  covering(names: string[]): Promise<string>;
}

function parse(pem: string): Held | undefined {
  try {
    const certificate = new X509Certificate(pem);
    return certificate.checkPrivateKey(createPrivateKey(pem)) ? { certificate, pem } : undefined;
  } catch {
    return undefined;
  }
}

function keep(file: string, pem: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  writeFileSync(`${file}.new`, pem, { mode: 0o600, flush: true });
  renameSync(`${file}.new`, file);
}

async function openAuthority(file: string): Promise<Held> {
  if (!existsSync(file)) keep(file, await (await import('./issue-certificates')).issueAuthority());
  const authority = parse(readFileSync(file, 'utf8'));
  if (authority) return authority;
  throw new OperatorError(
    `${file} is damaged. Delete it and start again; each tablet must then install the new certificate.`,
  );
}

function covers({ certificate }: Held, names: string[]): boolean {
  const now = Date.now();
  return (
    Date.parse(certificate.validFrom) <= now &&
    Date.parse(certificate.validTo) > now + RENEW_WITHIN_MS &&
    names.every((name) => (isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name)))
  );
}

/** They are files beside the database and not in it, so that no backup holds their keys. */
export async function openCertificates(folder: string): Promise<Certificates> {
  const authority = await openAuthority(join(folder, 'authority.pem'));
  const file = join(folder, 'server.pem');
  const stored = existsSync(file) ? parse(readFileSync(file, 'utf8')) : undefined;
  let current = stored?.certificate.verify(authority.certificate.publicKey) ? stored : undefined;

  return {
    authority: authority.certificate,
    async covering(names) {
      if (current && covers(current, names)) return current.pem;
      const { issueServerCertificate } = await import('./issue-certificates');
      const pem = await issueServerCertificate(authority.pem, names);
      current = parse(pem);
      try {
        keep(file, pem);
      } catch {
        // The file only spares the next start this work, so a full disk must not shut tablets out.
      }
      return pem;
    },
  };
}
