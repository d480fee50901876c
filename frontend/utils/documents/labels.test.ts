import { LABEL_PAPERS, labelsPrintout } from './labels';

// The first label's corner and the pitch, in millimetres, as the gLabels templates give them.
test.each([
  ['a4_21', 7.48, 15.49, 66.04, 38.1],
  ['a4_24', 7.21, 12.9, 66.04, 33.9],
  ['a4_65', 4.7, 10.9, 40.6, 21.2],
  ['letter_30', 4.76, 12.7, 69.85, 25.4],
  ['letter_60', 7.54, 13.49, 51.59, 16.92],
])('each label on %s is within 1 mm of its place on the sheet', (name, left, top, across, down) => {
  const paper = LABEL_PAPERS[name];
  const labels = Array(paper.columns * paper.rows).fill({ name: 'Case', price: '9', code: 'C-1' });
  const { html } = labelsPrintout(labels, paper, 1);
  const corners = [...html.matchAll(/left: ([\d.]+)mm; top: ([\d.]+)mm/g)];
  expect(corners).toHaveLength(labels.length);
  corners.forEach(([, x, y], place) => {
    expect(Math.abs(Number(x) - left - (place % paper.columns) * across)).toBeLessThan(1);
    expect(Math.abs(Number(y) - top - Math.floor(place / paper.columns) * down)).toBeLessThan(1);
  });
});
