import { isScan } from './scans';

test.each([
  ['96385074', 'figure', 70, false, true],
  ['96385074', 'text', 70, false, true],
  ['1045', 'figure', 10, false, true],
  ['CASE', 'figure', 10, false, true],
  ['FR-1', 'text', 10, false, true],
  ['CASE', 'nothing', 70, false, true],
  ['96385074', 'figure', 150, false, false],
  ['125', 'figure', 70, false, false],
  ['12.50', 'figure', 10, false, false],
  ['50', 'figure', 10, false, false],
  ['ruiz', 'text', 10, false, false],
  ['Lens 150', 'text', 10, false, false],
  ['175', 'figure', 10, true, false],
  ['96385074', 'text', 10, true, false],
  ['96385074', 'figure', 10, true, true],
])('%s into %s at %i ms a key, covered %s: %s', (text, into, pace, covered, expected) => {
  expect(isScan({ text, into, tookMs: pace * text.length }, covered)).toBe(expected);
});
