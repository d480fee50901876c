import { expect, onTestFinished, test } from 'vitest';
import { SHOP_DEFAULTS } from '../../backend/testing/shop-defaults';
import { startSmtp } from '../../backend/testing/smtp';
import { connectApi } from '../support/api';
import { newEmail } from '../support/people';
import { startServer } from '../support/program';

const password = 'correct horse battery';
const LINK_ROUTES = ['/auth/magic-link', '/auth/password-reset'];

/** A server with SMTP and one shop, and an account that was confirmed before that shop opened. */
async function serverWithShop(env = {}) {
  const { smtp, smtpUrl, stopSmtp } = await startSmtp();
  const server = await startServer({ env: { SMTP_URL: smtpUrl, ...env } });
  onTestFinished(() => Promise.all([server.stop(), stopSmtp()]));
  const visitor = connectApi(server.url);

  async function followLastLink() {
    const [, token] = /token=(\S+)/.exec(smtp.inbox.at(-1).text);
    const { access_token } = await visitor.ok.post('/auth/redeem', { token });
    return connectApi(server.url, { authorization: `Bearer ${access_token}` });
  }
  async function signUp(email) {
    await visitor.ok.post('/auth/sign-up', { email, password });
    return { email, ...(await followLastLink()) };
  }
  const [owner, latecomer] = [await signUp(newEmail()), await signUp(newEmail())];
  await owner.ok.post('/shops', SHOP_DEFAULTS);
  smtp.inbox.length = 0;
  return { smtp, stopSmtp, visitor, owner, latecomer, signUp, followLastLink };
}

test('a server with a shop opens no other, and mails a stranger only an invitation', async () => {
  const { smtp, visitor, owner, latecomer, followLastLink } = await serverWithShop();
  const stranger = newEmail();
  /** The answer, which must not tell the owner's address from the stranger's. */
  async function answerAt(url) {
    const unknown = await visitor.post(url, { email: stranger, password });
    const known = await visitor.post(url, { email: owner.email, password });
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
    return known;
  }
  const closed = { status: 403, body: { code: 'sign_up_closed' } };
  expect(await latecomer.post('/shops', SHOP_DEFAULTS)).toMatchObject(closed);
  expect(await answerAt('/auth/sign-up')).toMatchObject(closed);
  for (const url of LINK_ROUTES) {
    expect(await answerAt(url)).toMatchObject({ status: 202, body: { only_if_known: true } });
  }
  const recipients = () => smtp.inbox.flatMap((letter) => letter.recipients);
  await expect.poll(recipients).toEqual([owner.email, owner.email]);

  await owner.ok.post('/staff-invites', { email: stranger });
  expect(recipients()).toEqual([owner.email, owner.email, stranger]);
  expect(await (await followLastLink()).ok.get('/me')).toMatchObject({ role: 'staff' });
});

test('a mail server that refuses, or is down, does not show who has an account', async () => {
  const { smtp, stopSmtp, visitor, owner } = await serverWithShop();
  async function statuses() {
    const asked = LINK_ROUTES.flatMap((url) =>
      [owner.email, newEmail()].map((email) => visitor.post(url, { email })),
    );
    return (await Promise.all(asked)).map(({ status }) => status);
  }
  smtp.mood = 'refusing';
  expect(await statuses()).toEqual([202, 202, 202, 202]);
  await stopSmtp();
  expect(await statuses()).toEqual([503, 503, 503, 503]);
});

test('OPEN_SIGN_UP=1 lets more shops in', async () => {
  const { signUp } = await serverWithShop({ OPEN_SIGN_UP: '1' });
  expect((await (await signUp(newEmail())).post('/shops', SHOP_DEFAULTS)).status).toBe(201);
});
