import { showAxis, showPower } from '@optical-shop/domain/prescription-figures';
import { SIDES, type Refraction, type Side } from '@optical-shop/domain/prescriptions';
import type { TFunction } from 'i18next';

export const EYE_PARTS = ['sph', 'cyl', 'axis', 'add', 'pd'] as const;

export interface PrescriptionCells {
  headings: string[];
  rows: { side: Side; eye: string; cells: string[]; prism: string | null }[];
  /** The PDs that belong to neither eye. */
  remarks: string[];
}

const SHOW = { sph: showPower, cyl: showPower, axis: showAxis, add: showPower, pd: String };

/** A prescription's figures as text, the same on the screen and on paper. */
export function prescriptionCells(t: TFunction, values: Refraction): PrescriptionCells {
  const rows = SIDES.map((side) => {
    const [prism, base] = [values[`${side}_prism`], values[`${side}_base`]];
    const direction = base ? ` ${t(`prescriptions.bases.${base}`)}` : '';
    return {
      side,
      eye: t(`prescriptions.eyes.${side}`),
      cells: EYE_PARTS.map((part) => {
        const value = values[`${side}_${part}`];
        return value === null ? '—' : SHOW[part](value);
      }),
      prism: prism === null ? null : `${prism.toFixed(2)}Δ${direction}`,
    };
  });
  const remarks = (['pd', 'near_pd'] as const).flatMap((name) =>
    values[name] === null ? [] : t(`prescriptions.remarks.${name}`, { pd: values[name] }),
  );
  return { headings: EYE_PARTS.map((part) => t(`prescriptions.parts.${part}`)), rows, remarks };
}
