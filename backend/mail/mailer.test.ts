import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { describe, expect, onTestFinished, test } from 'vitest';
import { newEmail, PASSWORD as password, visitorOf } from '../testing/accounts';
import { startBackend } from '../testing/backend';
import { startSmtp } from '../testing/smtp';
import { writeLetter } from './letters';
import { createMailer } from './mailer';

/** Our backend on a real SMTP server. */
async function withSmtp(patienceMs = 60_000) {
  const { smtp, smtpUrl, stopSmtp } = await startSmtp();
  const mailer = createMailer({ smtpUrl, from: 'Shop <shop@example.com>', patienceMs });
  const backend = await startBackend({ mailer, log: false });
  onTestFinished(() => Promise.all([backend.close(), stopSmtp()]));
  return { smtp, backend, stopSmtp, post: visitorOf(backend) };
}

describe('by SMTP', () => {
  test.each([
    ['en', 'Confirm your e-mail address'],
    ['es', 'Confirma tu correo electrónico'],
  ])('a confirmation in %s arrives with a link that works', async (language, subject) => {
    const [{ smtp, post }, email] = [await withSmtp(), newEmail()];
    const { body } = await post(
      '/auth/sign-up',
      { email, password },
      { 'accept-language': language },
    );
    expect(body).toEqual({ delivery: 'smtp' });
    expect(smtp.inbox).toMatchObject([
      { subject, recipients: [email], from: { value: [{ address: 'shop@example.com' }] } },
    ]);
    const [, token] = /^http:\/\/shop\.test\/app\/link\?token=(\S+)$/m.exec(smtp.inbox[0].text);
    expect((await post('/auth/redeem', { token })).status).toBe(200);
  });

  test('a shop’s name stays text on one line', async () => {
    const [{ smtp, backend }, email] = [await withSmtp(), newEmail()];
    const owner = await backend.openShop({ name: 'Óptica $& <b>\r\nBcc: other@example.com' });
    await owner.ok.post('/staff-invites', { email });
    expect(smtp.inbox).toMatchObject([
      {
        subject: 'Join Óptica $& <b> Bcc: other@example.com on Optical Shop',
        recipients: [email],
        html: false,
      },
    ]);
  });

  test.each(['down', 'silent'])(
    'a server that is %s gives a clear answer and loses no account',
    async (mood) => {
      const [{ smtp, post, stopSmtp }, email] = [await withSmtp(200), newEmail()];
      smtp.mood = mood;
      if (mood === 'down') await stopSmtp();
      const unavailable = { status: 503, body: { code: 'mail_unavailable' } };
      expect(await post('/auth/sign-up', { email, password })).toMatchObject(unavailable);
      expect((await post('/auth/sign-in', { email, password })).body.code).toBe('email_unverified');
      expect(await post('/auth/password-reset', { email: newEmail() })).toMatchObject(unavailable);
    },
  );

  test('an invitation that could not be sent again still works as it was', async () => {
    const [{ smtp, backend, post }, email] = [await withSmtp(), newEmail()];
    const owner = await backend.openShop();
    const { id } = await owner.ok.post('/staff-invites', { email });
    smtp.mood = 'refusing';
    const again = () => owner.post('/staff-invites', { email, role: 'owner' });
    const answers = await Promise.all([again(), again()]);
    expect(answers.map(({ status }) => status)).toEqual([503, 503]);
    expect((await owner.ok.get('/staff-invites')).items).toMatchObject([{ id, role: 'staff' }]);
    const [, token] = /token=(\S+)/.exec(smtp.inbox[0].text);
    expect((await post('/auth/redeem', { token })).status).toBe(200);
  });

  test('an invitation that was refused is not listed, and its retry is sent', async () => {
    const [{ smtp, backend }, email] = [await withSmtp(), newEmail()];
    const owner = await backend.openShop();
    const send = () => owner.post('/staff-invites', { email }, { 'idempotency-key': 'same' });
    smtp.mood = 'refusing';
    expect((await send()).status).toBe(503);
    expect((await owner.ok.get('/staff-invites')).items).toEqual([]);
    smtp.mood = 'willing';
    expect((await send()).status).toBe(201);
    expect(smtp.inbox).toMatchObject([{ recipients: [email] }]);
  });
});

test('the outbox holds a real message whose link can be read as it stands', async () => {
  const outboxDir = await mkdtemp(join(tmpdir(), 'outbox-'));
  onTestFinished(() => rm(outboxDir, { recursive: true }));
  const announced = [];
  const link = `http://shop.test/app/link?token=${'Ab'.repeat(40)}`;
  const letter = writeLetter('invite', 'es', { to: 'ana@example.com', link, shop: 'Óptica Ñu' });
  await createMailer({ outboxDir, announce: (line) => announced.push(line) }).send(letter);

  const files = await readdir(outboxDir);
  expect(files).toEqual([expect.stringMatching(/\.eml$/)]);
  const source = await readFile(join(outboxDir, files[0]), 'utf8');
  expect(source.split('\r\n')).toContain(link);
  expect(await simpleParser(source)).toMatchObject({
    subject: 'Únete a Óptica Ñu en Optical Shop',
    text: `${letter.text}\n`,
  });
  expect(announced).toEqual([`Mail for ana@example.com: ${link}`]);
});
