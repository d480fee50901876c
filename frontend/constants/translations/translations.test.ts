import { first as enFirst } from './en/first';
import { later as enLater } from './en/later';
import { first as esFirst } from './es/first';
import { later as esLater } from './es/later';

const en = { ...enFirst, ...enLater };
const es = { ...esFirst, ...esLater };

function placeholders(texts, path = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [...new Set(text.match(/{{\w+/g))].map((name) => `${path}${key} ${name}`)
      : placeholders(text, `${path}${key}.`),
  );
}

test('each Spanish text fills in the same values as its English one', () => {
  expect(placeholders(es).sort()).toEqual(placeholders(en).sort());
});
