import { z } from 'zod';
import { IMPLIED_PAIR } from './schema';

const height = z.number().nullish();

const withoutPairs = z.looseObject({
  pairs: z.undefined().optional(),
  prescription_id: z.string().nullish(),
  r_fitting_height: height,
  l_fitting_height: height,
  lines: z.array(z.looseObject({ eye: z.string().nullish() })),
  editing: z.unknown().optional(),
});

function withImpliedPair(stored: unknown, pair: string | number): unknown {
  const { data } = withoutPairs.safeParse(stored);
  if (!data) return stored;
  const { r_fitting_height, l_fitting_height, prescription_id, lines } = data;
  const editing = withImpliedPair(data.editing, 0);
  const isForGlasses =
    prescription_id ?? r_fitting_height ?? l_fitting_height ?? lines.some(({ eye }) => eye);
  if (!isForGlasses) return { ...data, editing };
  return {
    ...data,
    editing,
    pairs: [{ key: IMPLIED_PAIR, r_fitting_height, l_fitting_height }],
    lines: lines.map((line) => ({ ...line, pair })),
  };
}

/** Version 1.0.0 had no pairs. Its draft gets the implied one that its order would have. */
export function withPairs(stored: unknown): unknown {
  return withImpliedPair(stored, IMPLIED_PAIR);
}
