import { X509Certificate } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DAY_MS } from '../accounts/secrets';
import { setClock } from '../testing/suite';
import { openCertificates } from './certificates';

const NAMES = ['192.168.1.20', 'till.local', 'fd00::1'];
const START = Date.parse('2031-01-01');
let folder;
const pemAt = async (instant) => {
  setClock(instant);
  return (await openCertificates(folder)).covering(NAMES);
};

beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'certificates-'))));
afterEach(() => {
  vi.useRealTimers();
  rmSync(folder, { recursive: true });
});

test('a certificate is kept across starts, and renewed in its last month', async () => {
  const first = await pemAt(START);
  expect(await pemAt(START + 334 * DAY_MS)).toBe(first);
  expect(await pemAt(START + 336 * DAY_MS)).not.toBe(first);
});

test('a first start with a wrong clock spoils nothing', async () => {
  await pemAt(0);
  const { authority } = await openCertificates(folder);
  const server = new X509Certificate(await pemAt(START));
  expect(server.verify(authority.publicKey)).toBe(true);
  for (const { validFrom, validTo } of [authority, server]) {
    expect(Date.parse(validFrom)).toBeLessThan(START);
    expect(Date.parse(validTo)).toBeGreaterThan(START);
  }
});

test('a damaged authority is named, and a new one gets a new certificate', async () => {
  await pemAt(START);
  writeFileSync(join(folder, 'authority.pem'), 'half a file');
  await expect(openCertificates(folder)).rejects.toThrow('authority.pem is damaged');
  rmSync(join(folder, 'authority.pem'));
  const server = new X509Certificate(await pemAt(START));
  expect(server.verify((await openCertificates(folder)).authority.publicKey)).toBe(true);
});
