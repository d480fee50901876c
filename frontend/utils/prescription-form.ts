import {
  RANGES,
  type FigureKind,
  type newPrescriptionSchema,
  type PrescriptionEntry,
} from '@optical-shop/domain/prescription-entry';
import type { Pasted } from '@optical-shop/domain/prescription-paste/read-pasted';
import { BLANK_REFRACTION, type Refraction, type Side } from '@optical-shop/domain/prescriptions';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type TypedPrescription = z.input<typeof newPrescriptionSchema>;
export type PrescriptionForm = UseFormReturn<TypedPrescription, unknown, PrescriptionEntry>;
export type FigureName = Exclude<
  keyof Refraction,
  'kind' | `${Side}_${'base' | 'base2' | 'brand'}`
>;

export function kindOf(name: FigureName): FigureKind {
  if (name === 'pd' || name === 'near_pd') return 'pd';
  return name.endsWith('_pd') ? 'eye_pd' : (name.slice(2).replace('2', '') as FigureKind);
}

/** The figures as the form holds them: a PD for both eyes stands in the right eye's box. */
export function asBoxes(values: Partial<Refraction>): Refraction {
  const names = Object.keys(BLANK_REFRACTION) as (keyof Refraction)[];
  const boxes = {
    ...BLANK_REFRACTION,
    ...Object.fromEntries(names.map((name) => [name, values[name] ?? BLANK_REFRACTION[name]])),
  };
  const { r_pd, l_pd, pd } = boxes;
  if (r_pd !== null && l_pd !== null && pd === r_pd + l_pd) return { ...boxes, pd: null };
  const fitsBox = r_pd === null && l_pd === null && pd !== null && pd > 40;
  return fitsBox ? { ...boxes, r_pd: pd, pd: null } : boxes;
}

export function fillBoxes(form: PrescriptionForm, values: Partial<TypedPrescription>): void {
  for (const name of Object.keys(values) as (keyof TypedPrescription)[]) {
    form.setValue(name, values[name], { shouldDirty: true });
  }
  // One box can settle the error of another, as a CYL of zero does for a missing AXIS.
  const flagged = Object.keys(form.formState.errors) as (keyof TypedPrescription)[];
  if (flagged.length > 0) void form.trigger(flagged);
}

/** The boxes that a text fills, and no others. */
export function pastedBoxes(values: Pasted['values']): Partial<TypedPrescription> {
  const { r_pd, l_pd, pd } = asBoxes(values);
  // A PD for both eyes and the two halves are one figure in two forms, so either replaces the other.
  const hasWholePd = values.pd !== undefined || (r_pd !== null && l_pd !== null);
  return {
    ...(values.r_cyl === 0 && { r_axis: null }),
    ...(values.l_cyl === 0 && { l_axis: null }),
    ...values,
    ...(hasWholePd && { r_pd, l_pd, pd }),
  };
}

/** How far a step key or an arrow moves a figure. */
export function stepOf(name: FigureName): number {
  const kind = kindOf(name);
  if (kind === 'bc' || kind === 'dia') return 0.1;
  return kind === 'axis' ? 5 : Math.max(RANGES[kind][2], kind === 'pd' ? 0.5 : 0);
}

/** Where stepping starts in an empty box. */
const USUAL: Partial<Record<FigureKind, number>> = { eye_pd: 31.5, pd: 63, bc: 8.6, dia: 14.2 };

export function stepFigure(form: PrescriptionForm, name: FigureName, direction: 1 | -1): void {
  const [kind, step, typed] = [kindOf(name), stepOf(name), form.getValues(name)];
  const from = typeof typed === 'number' && !Number.isNaN(typed) ? typed : (USUAL[kind] ?? 0);
  // From between two steps, the nearer one in that direction.
  const steps = Number((from / step).toFixed(6));
  const next = Number(
    (((direction > 0 ? Math.floor(steps) : Math.ceil(steps)) + direction) * step).toFixed(2),
  );
  const least = RANGES[kind][0];
  const most = RANGES[kind === 'eye_pd' ? 'pd' : kind][1];
  const kept = kind === 'axis' ? ((next + 179) % 180) + 1 : Math.min(Math.max(next, least), most);
  fillBoxes(form, { [name]: kept });
}
