import { madeTo, type MadeToGap } from '@optical-shop/domain/made-to';
import { sumOf } from '@optical-shop/domain/money';
import { showFigure } from '@optical-shop/domain/prescription-figures';
import { isEyeBlank, SIDES, type Refraction, type Side } from '@optical-shop/domain/prescriptions';
import { isFrame } from './pairs';
import type { DraftLine, DraftPair } from './schema';

export type PairRemark = MadeToGap | 'prescription' | 'pd' | 'heights' | 'unused_add' | 'frames';

/** What the lab would ring back about. None of it stops a save. */
export function remarksOn(
  pair: DraftPair,
  lines: readonly DraftLine[],
  written: Refraction | undefined,
): PairRemark[] {
  if (lines.length === 0) return [];
  const made = written && madeTo(written, pair);
  const sides = SIDES.filter((side) => !written || !isEyeBlank(written, side));
  const hasPd = made?.powers.pd ?? sides.every((side) => made?.powers[`${side}_pd`]);
  const needsHeights = pair.use === 'progressive' || pair.use === 'bifocal';
  const hasAdd = sides.some((side) => written?.[`${side}_add`]);
  const frames = sumOf(lines.filter(isFrame).map(({ qty }) => qty)) + (pair.own_frame ? 1 : 0);
  const remarks: (PairRemark | false)[] = [
    ...(made?.missing ?? ['prescription' as const]),
    made !== undefined && !hasPd && 'pd',
    needsHeights && sides.some((side) => !pair[`${side}_fitting_height`]) && 'heights',
    pair.use_guessed && pair.use === 'distance' && hasAdd && 'unused_add',
    pair.use !== null && frames > 1 && 'frames',
  ];
  return remarks.flatMap((remark) => remark || []);
}

/** Such as `−1.25 −0.50`. The axis is left out, as no stock lens has one. */
export function powerOf(values: Refraction, side: Side): string {
  if (isEyeBlank(values, side)) return '—';
  const cyl = values[`${side}_cyl`];
  const sph = showFigure('sph', values[`${side}_sph`] ?? 0);
  return cyl ? `${sph} ${showFigure('cyl', cyl)}` : sph;
}
