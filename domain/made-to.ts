import { nearPowers } from './prescription-optics';
import { isEyeBlank, SIDES, type Refraction } from './prescriptions';

export const PAIR_USES = ['distance', 'near', 'intermediate', 'bifocal', 'progressive'] as const;
export type PairUse = (typeof PAIR_USES)[number];

export interface PairPurpose {
  /** Null for an implied pair, which is made as written. */
  use: PairUse | null;
  /** An intermediate pair's own ADD. */
  intermediate_add?: number | null;
}

/** What the pair needs and was not given. It is then made with the figure as written. */
export type MadeToGap = 'add' | 'near_pd' | 'intermediate_add';

export interface MadeTo {
  powers: Refraction;
  missing: MadeToGap[];
}

/** The powers that a pair's lenses are made to: what its ticket, stock lenses and check go by. */
export function madeTo(written: Refraction, { use, intermediate_add }: PairPurpose): MadeTo {
  const eyes = SIDES.filter((side) => !isEyeBlank(written, side));
  const lacksAdd = eyes.every((side) => !written[`${side}_add`]);
  const withAdd = (add: number | null): Refraction =>
    eyes.reduce((values, side) => ({ ...values, [`${side}_add`]: add }), written);
  switch (use) {
    case null:
      return { powers: written, missing: [] };
    case 'distance':
      return { powers: withAdd(null), missing: [] };
    case 'intermediate':
      return {
        powers: nearPowers(withAdd(intermediate_add ?? null)),
        missing: intermediate_add ? [] : ['intermediate_add'],
      };
    case 'near': {
      const { near_pd } = written;
      const centred =
        near_pd === null ? {} : { r_pd: null, l_pd: null, pd: near_pd, near_pd: null };
      return {
        powers: { ...nearPowers(written), ...centred },
        missing: [...(lacksAdd ? ['add' as const] : []), ...(near_pd ? [] : ['near_pd' as const])],
      };
    }
    case 'bifocal':
    case 'progressive':
      return { powers: written, missing: lacksAdd ? ['add'] : [] };
  }
}
