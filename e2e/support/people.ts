import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import type { Me } from '@optical-shop/domain/accounts';
import { dayIn } from '@optical-shop/domain/days';
import { simpleParser } from 'mailparser';
import { SHOP_DEFAULTS } from '../../backend/testing/shop-defaults';
import { connectApi, signInToApi, type ShopApi } from './api';
import type { RunningServer } from './program';

const password = 'correct horse battery';
const MAIL_WAIT_MS = 20_000;
const linksTaken = new Set<string>();

export const newEmail = (role = 'owner') => `${role}-${randomBytes(5).toString('hex')}@example.com`;

/** Stands for a device of its own behind a proxy, so that tests do not share an attempt limit. */
export const ownAddress = () => ({ 'x-forwarded-for': `10.${randomBytes(3).join('.')}` });

/** Waits for a letter to this address that no earlier call took, and answers its link. */
export async function mailedLink({ dataDir }: RunningServer, email: string) {
  const outbox = join(dataDir, 'outbox');
  for (const start = Date.now(); Date.now() - start < MAIL_WAIT_MS; await pause(25)) {
    for (const name of (await readdir(outbox).catch(() => [])).sort().reverse()) {
      // A letter gets its ending once it is whole.
      if (!name.endsWith('.eml') || linksTaken.has(name)) continue;
      const source = await readFile(join(outbox, name), 'utf8');
      if (!source.toLowerCase().includes(email.toLowerCase())) continue;
      const { to, text = '' } = await simpleParser(source);
      const link = /http\S+token=[\w-]+/.exec(text)?.[0];
      if (!link || [to].flat()[0]?.text.toLowerCase() !== email.toLowerCase()) continue;
      linksTaken.add(name);
      return link;
    }
  }
  throw new Error(`No letter with a link reached ${email}.`);
}

async function redeemMail(server: RunningServer, email: string, extra = {}) {
  const token = (await mailedLink(server, email)).split('token=')[1];
  await connectApi(server.url, ownAddress()).ok.post('/auth/redeem', { token, ...extra });
}

async function signedIn(server: RunningServer, email: string) {
  const api = await signInToApi(server.url, { email, password });
  return { ...api, ...(await api.ok.get<Me>('/me')), password };
}

/** A confirmed account that has no shop yet. */
export async function openAccount(server: RunningServer) {
  const email = newEmail();
  const visitor = connectApi(server.url, ownAddress());
  const answer = await visitor.ok.post<object>('/auth/sign-up', { email, password });
  if ('delivery' in answer) await redeemMail(server, email);
  return signedIn(server, email);
}
export type Person = Awaited<ReturnType<typeof openAccount>>;

/** A zone where it is about noon, so that a shop's day cannot end during its test. */
function zoneAtNoon() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

export const todayOf = ({ shop }: Person) => dayIn(shop?.time_zone ?? 'UTC');

/** A new shop that charges 10% on euros, and its owner. */
export async function openShop(server: RunningServer, fields = {}) {
  const owner = await openAccount(server);
  await owner.ok.post('/shops', {
    ...SHOP_DEFAULTS,
    time_zone: zoneAtNoon(),
    ...fields,
  });
  return signedIn(server, owner.email);
}

/** Someone who accepted the owner's invitation and chose a password. */
export async function addMember(server: RunningServer, owner: ShopApi, role = 'staff') {
  const email = newEmail(role);
  await owner.ok.post('/staff-invites', { email, role }, ownAddress());
  await redeemMail(server, email);
  await connectApi(server.url, ownAddress()).ok.post('/auth/password-reset', { email });
  await redeemMail(server, email, { password });
  return signedIn(server, email);
}
