import { watchForNewCodes } from './code-repeats';

test('a code counts once while it stays in view, in any spelling', () => {
  const isNew = watchForNewCodes();
  const sightings = Array.from({ length: 40 }, (_, frame) =>
    isNew(frame % 2 ? '036000291452' : '0036000291452', frame * 300),
  );
  expect(sightings.filter(Boolean)).toHaveLength(1);
});

test('it counts again after a gap, and another code counts at once', () => {
  const isNew = watchForNewCodes();
  const sightings = [isNew('A', 0), isNew('B', 10), isNew('A', 20), isNew('A', 2000)];
  expect(sightings).toEqual([true, true, false, true]);
});
