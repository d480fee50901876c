import { expect, test } from 'vitest';
import { foldText, searchWords } from './folding';

test.each([
  ['Søren  ŁUKASZ Weiß', 'soren lukasz weiss'],
  ['Ó’Brien', 'obrien'],
  ['İpek', 'ipek'],
  ['ΝΊΚΟΣ', 'νικοσ'],
  ['किरण', 'किरण'],
])('%s is searched as %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('a search is its distinct words', () => {
  expect(searchWords(' Müller, Anna anna')).toEqual(['muller', 'anna']);
});
