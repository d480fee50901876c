import { z } from 'zod';
import { anyText, day, id, optional } from './fields';
import { because, type MessageKey } from './messages';
import {
  areCrossed,
  FOREIGN_FIELDS,
  isEyeBlank,
  PRESCRIPTION_KINDS,
  PRISM_BASES,
  SIDES,
  type PrescriptionValues,
  type Refraction,
} from './prescriptions';

/** Each figure's least and greatest value, and its step. */
export const RANGES = {
  sph: [-30, 30, 0.25],
  cyl: [-10, 10, 0.25],
  axis: [0, 180, 1],
  add: [0, 4, 0.25],
  prism: [0, 20, 0.25],
  bc: [5, 12, 0.01],
  dia: [7, 25, 0.01],
  eye_pd: [20, 40, 0.5],
  pd: [40, 80, 0.1],
} as const;
export type FigureKind = keyof typeof RANGES;

function inRange(kind: FigureKind): z.ZodNumber {
  const [least, most, step] = RANGES[kind];
  const signed = (limit: number): string => (least < 0 && limit > 0 ? '+' : '') + String(limit);
  const limits = { least: signed(least).replace('-', '−'), most: signed(most) };
  // Tenths are not exact in binary, so the steps are counted in hundredths.
  const isOnStep = (value: number): boolean =>
    Math.round(value * 100) / 100 === value && Math.round(value * 100) % (step * 100) === 0;
  return z
    .number()
    .refine((value) => value >= least && value <= most, because('figure_out_of_range', limits))
    .refine(isOnStep, step === 1 ? because('not_whole') : because('in_steps', { step }));
}

const checks = {
  sph: inRange('sph'),
  cyl: inRange('cyl'),
  axis: inRange('axis'),
  add: inRange('add'),
  prism: inRange('prism'),
  bc: inRange('bc'),
  dia: inRange('dia'),
  eye_pd: inRange('eye_pd'),
  pd: inRange('pd'),
};

export function fitsRange(kind: FigureKind, value: number): boolean {
  return checks[kind].safeParse(value).success;
}

const eyePdBox = z
  .number()
  .refine((value) => fitsRange('eye_pd', value) || fitsRange('pd', value), because('bad_eye_pd'));

const entryFields = z.object({
  kind: z.enum(PRESCRIPTION_KINDS).optional(),
  date: day,
  expires_on: optional(day),
  doctor_id: optional(id),
  r_sph: optional(checks.sph),
  r_cyl: optional(checks.cyl),
  r_axis: optional(checks.axis),
  r_add: optional(checks.add),
  r_pd: optional(eyePdBox),
  r_prism: optional(checks.prism),
  r_base: optional(z.enum(PRISM_BASES)),
  r_prism2: optional(checks.prism),
  r_base2: optional(z.enum(PRISM_BASES)),
  r_bc: optional(checks.bc),
  r_dia: optional(checks.dia),
  r_brand: optional(anyText(100).trim()),
  l_sph: optional(checks.sph),
  l_cyl: optional(checks.cyl),
  l_axis: optional(checks.axis),
  l_add: optional(checks.add),
  l_pd: optional(eyePdBox),
  l_prism: optional(checks.prism),
  l_base: optional(z.enum(PRISM_BASES)),
  l_prism2: optional(checks.prism),
  l_base2: optional(z.enum(PRISM_BASES)),
  l_bc: optional(checks.bc),
  l_dia: optional(checks.dia),
  l_brand: optional(anyText(100).trim()),
  pd: optional(checks.pd),
  near_pd: optional(checks.pd),
  notes: optional(anyText(2000).trim()),
});

export const prescriptionChangeSchema = entryFields.partial().extend({
  /** The values that the change replaces. It is refused if someone has changed one of them since. */
  was: entryFields.partial().optional(),
});
export type PrescriptionChange = z.output<typeof prescriptionChangeSchema>;
export type PrescriptionEntry = PrescriptionValues & { doctor_id: string | null };

const FIELDS = entryFields.keyof().options;
const NOTHING_ENTERED = Object.fromEntries(FIELDS.map((field) => [field, null]));

function withBlanks(typed: z.output<typeof entryFields>): PrescriptionEntry {
  const entry: Record<string, unknown> = { ...NOTHING_ENTERED };
  for (const field of FIELDS) entry[field] = typed[field] ?? null;
  entry.kind ??= 'glasses';
  return entry as PrescriptionEntry;
}

/** A whole prescription, with every blank as null and the PD settled. */
export const newPrescriptionSchema = entryFields
  .superRefine(
    (typed, context) => {
      const entry = withBlanks(typed);
      // Figures are compared only once each is sound, but a missing one is pointed out at once.
      const compared = context.issues.length === 0 ? contradictions(entry) : [];
      for (const [broken, field, key] of [...compared, ...omissions(entry)]) {
        if (broken) context.addIssue({ code: 'custom', path: [field], ...because(key) });
      }
    },
    { when: ({ issues }) => issues.every(({ path }) => path?.length) },
  )
  .transform((typed) => withSettledPd(withBlanks(typed)));

/** Accepts and gives the same, without saying what is wrong. Having no `when`, it can be compiled. */
export const soundPrescriptionSchema = entryFields
  .transform(withBlanks)
  .refine((entry) => !contradictions(entry).some(isBroken) && !omissions(entry).some(isBroken))
  .transform(withSettledPd);

const PDS: string[] = ['r_pd', 'l_pd', 'pd'];

/** Only what differs is sent, so that a correction made meanwhile to another box stays. */
export function changeBetween(
  before: PrescriptionEntry,
  entry: PrescriptionEntry,
  known = before,
): PrescriptionChange {
  const differing = FIELDS.filter((field) => entry[field] !== before[field]);
  const hasPd = differing.some((field) => PDS.includes(field));
  const fields = FIELDS.filter((field) =>
    PDS.includes(field) ? hasPd : differing.includes(field),
  );
  const picked = (values: PrescriptionEntry): PrescriptionChange =>
    Object.fromEntries(fields.map((field) => [field, values[field]]));
  return { ...picked(entry), was: picked(known) };
}

/** Whether a box that the change touches holds neither what was seen in it nor what it is to hold. */
export function isOutdatedChange(now: PrescriptionEntry, change: PrescriptionChange): boolean {
  return FIELDS.some((field) => {
    const was = change.was?.[field];
    return was !== undefined && now[field] !== was && now[field] !== change[field];
  });
}

type Pds = Pick<Refraction, 'r_pd' | 'l_pd' | 'pd'>;
const isWholePd = (figure: number | null): figure is number => figure !== null && figure > 40;

/** A figure above 40 in an eye's box is the one for both eyes; two halves add up to it. */
function settledPd({ r_pd, l_pd, pd }: Pds): Pds {
  const whole = [r_pd, l_pd].find(isWholePd);
  if (whole !== undefined) return { r_pd: null, l_pd: null, pd: whole };
  return { r_pd, l_pd, pd: r_pd !== null && l_pd !== null ? r_pd + l_pd : pd };
}

function withSettledPd(entry: PrescriptionEntry): PrescriptionEntry {
  return Object.assign(entry, settledPd(entry));
}

const EYES = SIDES.map(
  (side) =>
    ({
      cyl: `${side}_cyl`,
      axis: `${side}_axis`,
      prism: `${side}_prism`,
      base: `${side}_base`,
      prism2: `${side}_prism2`,
      base2: `${side}_base2`,
    }) as const,
);

type Rule = [broken: boolean, field: keyof PrescriptionEntry, complaint: MessageKey];
const isBroken = (rule: Rule): boolean => rule[0];

function contradictions(entry: PrescriptionEntry): Rule[] {
  const { r_pd, l_pd, pd } = entry;
  const mixesPds = r_pd !== null && l_pd !== null && r_pd !== l_pd && [r_pd, l_pd].some(isWholePd);
  const foreign = FOREIGN_FIELDS[entry.kind].filter((field) => entry[field] !== null);
  const complaint = entry.kind === 'glasses' ? 'only_for_contact_lenses' : 'only_for_glasses';
  return [
    ...foreign.map((field): Rule => [true, field, complaint]),
    ...EYES.map((eye): Rule => {
      const [first, second] = [entry[eye.base], entry[eye.base2]];
      const isParallel = first !== null && second !== null && !areCrossed(first, second);
      return [isParallel, eye.base2, 'prisms_not_crossed'];
    }),
    [SIDES.every((side) => isEyeBlank(entry, side)), 'r_sph', 'both_eyes_blank'],
    [mixesPds, isWholePd(r_pd) ? 'l_pd' : 'r_pd', 'pd_given_twice'],
    [pd !== null && pd !== settledPd(entry).pd, 'pd', 'pd_not_the_sum'],
    [
      entry.expires_on !== null && entry.expires_on < entry.date,
      'expires_on',
      'expiry_before_date',
    ],
  ];
}

function omissions(entry: PrescriptionEntry): Rule[] {
  const [right = [], left = []] = EYES.map((eye): Rule[] => {
    const [prism, base] = [entry[eye.prism], entry[eye.base]];
    const [prism2, base2] = [entry[eye.prism2], entry[eye.base2]];
    const lacksAxis = Boolean(entry[eye.cyl]) && entry[eye.axis] === null;
    return [
      [lacksAxis, eye.axis, 'axis_required'],
      [Boolean(prism) && base === null, eye.base, 'base_required'],
      [prism === null && (base ?? prism2) !== null, eye.prism, 'prism_required'],
      [Boolean(prism2) && base2 === null, eye.base2, 'base_required'],
      [prism2 === null && base2 !== null, eye.prism2, 'prism_required'],
    ];
  });
  return right.concat(left);
}
