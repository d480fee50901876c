import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, whose `mood` can be set to 'refusing' or 'silent'. */
export async function startSmtp() {
  const smtp = { inbox: [], mood: 'willing' };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_, proceed) => smtp.mood === 'silent' || proceed(),
    onAuth: ({ username, password: secret }, _, done) =>
      secret === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: (_to, _, done) => done(smtp.mood === 'refusing' ? new Error('No') : undefined),
    async onData(stream, { envelope }, done) {
      smtp.inbox.push({
        ...(await simpleParser(stream)),
        recipients: envelope.rcptTo.map(({ address }) => address),
      });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://shop:p%40ss@127.0.0.1:${server.server.address().port}`;
  const stopSmtp = () => new Promise((stopped) => server.close(stopped));
  return { smtp, smtpUrl, stopSmtp };
}
