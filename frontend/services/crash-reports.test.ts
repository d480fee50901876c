import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { reportCrash, startCrashReports } from './crash-reports';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

async function startReceiver() {
  const bodies = [];
  const server = createServer(async (request, reply) => {
    bodies.push(await text(request));
    reply.setHeader('connection', 'close').end('{}');
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${server.address().port}/1`;
  return { bodies, stop: () => once(server.close(), 'close') };
}

function crashAbout(customer) {
  const error = new TypeError(`Cannot draw ${customer}`);
  error.stack = `TypeError: ${error.message}\n    at drawOrder (http://shop.example/app/entry.js?q=${customer}:12:34)`;
  return error;
}

beforeAll(() => void (globalThis.fetch = globalThis.nodeFetch));

afterEach(async () => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  await Sentry.close();
});

test('nothing starts without a DSN', async () => {
  await startCrashReports();
  expect(Sentry.getClient()).toBeUndefined();
});

test('a report holds the kind of error, its place and the version, and nothing else', async () => {
  const receiver = await startReceiver();
  await startCrashReports();
  Sentry.addBreadcrumb({ message: 'Opened Marta' });
  Sentry.setUser({ email: 'marta@example.com' });

  reportCrash(crashAbout('Marta'));
  await waitFor(() => expect(receiver.bodies).toHaveLength(1));
  await receiver.stop();

  const [body] = receiver.bodies;
  const { event_id, timestamp, sdk, ...report } = JSON.parse(body.split('\n')[2]);
  const frames = [{ filename: 'entry.js', function: 'drawOrder', lineno: 12, colno: 34 }];
  expect(report).toEqual({
    platform: 'javascript',
    level: 'error',
    release: '1.2.3',
    exception: { values: [{ type: 'TypeError', stacktrace: { frames } }] },
  });
  expect(body).not.toMatch(/marta|shop\.example/i);
});

test('with the receiver down, reporting fails quietly', async () => {
  const receiver = await startReceiver();
  await receiver.stop();
  await startCrashReports();

  reportCrash(crashAbout('Marta'));
  await expect(Sentry.flush()).resolves.toBe(true);
});
