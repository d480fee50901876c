import { expect, test } from 'vitest';
import { tooNewIn } from '../../scripts/oldest-browsers.js';

test.each([
  'text.split(/(?<=\\d) /);',
  'new RegExp("(?<!a)b");',
  'text.match(/[a--b]/v);',
  'rows.toSorted();',
  'Object.groupBy(rows, day);',
  'class Till { static { open(); } }',
])('the build refuses %s', async (script) => expect(await tooNewIn(script)).toBeDefined());

test('the build takes what the oldest browsers have', async () => {
  expect(await tooNewIn('rows?.at(-1) ?? /(?<letter>\\p{L})/u.exec(text);')).toBeUndefined();
});
