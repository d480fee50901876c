import { refusalSchema } from '@optical-shop/domain/fields';
import { MAX_AMOUNT } from '@optical-shop/domain/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exampleFor, fieldsOf, ROUTES, send, withValueAt } from '../testing/route-walk';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();

const cursorOf = (keys) => Buffer.from(JSON.stringify(keys)).toString('base64url');

const AWKWARD_VALUES = [
  ...[undefined, null, true, [], [null], ['a', 'b'], {}, { toString: 1 }],
  ...[-1, 0, 0.001, 2 ** 31, MAX_AMOUNT, 2 ** 53 - 1, -(2 ** 63), 1e308],
  ...['', ' ', '%_\\\'"', 'constructor', '9'.repeat(40), 'x'.repeat(100_000)],
  // Half a character, and one that grows eighteen times when it is folded.
  ...['\ud800', 'ﷺ'.repeat(60), 'a\0b'],
  ...['0000-00-00', '2023-02-30', '1900-01-01', '2199-12-31', '9999-12-31'],
];
const FORGED_CURSORS = [null, {}, 'text', [], ['\0'], [1, 1, 1], ['a', 'a', 'a']]
  .concat(
    [0.5, 2 ** 53 - 1, 1e308].flatMap((n) => [
      [n, 'a'],
      ['a', n],
      [n, n],
    ]),
  )
  .map(cursorOf);

const BROKEN_BODIES = [
  ...['', '{', '{"a":1,}', '{"__proto__":{"a":1}}', '\0', '['.repeat(50_000)].map((text) => [
    'application/json',
    Buffer.from(text),
  ]),
  ['application/json', Buffer.from([0xff, 0xfe, 0x7b])],
  ['application/json', Buffer.alloc(12 * 2 ** 20, ' ')],
  ['application/octet-stream', Buffer.from('PK\u0003\u0004 cut short')],
  ['text/plain', Buffer.from('hello')],
  ['application/xml', Buffer.from('<a/>')],
  ['', Buffer.from('{}')],
];

/** An answer is a success, or a refusal with a code and a message. */
function faultIn({ status, text }) {
  if (status < 400) return undefined;
  return status < 500 && refusalSchema.safeParse(JSON.parse(text)).success ? undefined : status;
}

/** Each way to spoil one part of a good request, with its name. */
function spoilers(route) {
  const fields = fieldsOf(route).flatMap((path, seed) => {
    const generated = fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed, numRuns: 3 });
    const values = [
      ...AWKWARD_VALUES,
      ...generated,
      ...(/cursor/.test(path) ? FORGED_CURSORS : []),
    ];
    return values.map((value) => [
      `${path} = ${JSON.stringify(value)?.slice(0, 60)}`,
      (request) => withValueAt(request, path, value),
    ]);
  });
  const bodies = (route.method === 'GET' ? [] : BROKEN_BODIES).map(([type, body], at) => [
    `broken body ${at}`,
    (request) => ({ ...request, body, headers: { 'content-type': type } }),
  ]);
  const headers = ['idempotency-key', 'accept-language', 'cookie'].map((name) => [
    `a long ${name}`,
    (request) => ({ ...request, headers: { [name]: '%;=,'.repeat(1000) } }),
  ]);
  return [...fields, ...bodies, ...headers];
}

const lists = ROUTES.filter(({ method, params }) => method === 'GET' && !params);

test.each(ROUTES)('$name never answers bad input with a 500', async (route) => {
  const owner = await backend.openShop();
  const faults = [];
  let example = await exampleFor(backend, route, owner);
  for (const [name, spoil] of spoilers(route)) {
    const answer = await send(backend, route, spoil(example));
    if (faultIn(answer)) faults.push(`${name}: ${answer.status}`);
    // A write that went through has used its records up.
    if (answer.status < 400 && route.method !== 'GET')
      example = await exampleFor(backend, route, owner);
  }
  // Whatever was let in must also come out again.
  for (const list of route.method === 'GET' ? [] : lists) {
    const answer = await send(backend, list, await exampleFor(backend, list, owner));
    if (faultIn(answer)) faults.push(`then ${list.name}: ${answer.status}`);
  }
  expect(faults).toEqual([]);
});

test.each(ROUTES.filter((route) => fieldsOf(route).includes('query.cursor')))(
  '$name refuses a cursor that it did not give out',
  async (route) => {
    const example = await exampleFor(backend, route, await backend.openShop());
    const { status } = await send(backend, route, withValueAt(example, 'query.cursor', 'forged'));
    expect(status).toBe(422);
  },
);
