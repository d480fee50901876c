import { expect, test } from 'vitest';
import { text } from './fields';

test.each(['Zoë 👓', '𠮷田'])('text keeps %s as it is', (name) => {
  expect(text(20).parse(name)).toBe(name);
});

test.each(['a\0b', 'Zoë \ud83d', '\udc53 Zoë'])('text refuses %j', (name) => {
  expect(text(20).safeParse(name).success).toBe(false);
});
