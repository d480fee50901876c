import { fitsRange, type FigureKind } from '../prescription-entry';
import { readFigure } from '../prescription-figures';
import {
  areCrossed,
  FOREIGN_FIELDS,
  type PrescriptionKind,
  type PrescriptionValues,
  type Side,
} from '../prescriptions';
import type { Token } from './tokens';
import type { Part } from './vocabulary';

/** What the person is told about the reading, besides what was left unread. */
export type Assumption =
  | 'addForBoth'
  | 'unlabelledAdd'
  | 'noSign'
  | 'looseSign'
  | 'cylinderAlone'
  | 'axisFirst'
  | 'secondPrescription'
  | 'unlabelledDate'
  | 'contactLenses'
  | 'dayOrder';

type Field = Exclude<keyof PrescriptionValues, 'notes'>;

export interface Span {
  start: number;
  end: number;
}

/** What has been read so far. */
export interface Sheet {
  kind: PrescriptionKind;
  values: Partial<Pick<PrescriptionValues, Field>>;
  /** The tokens that went into a box. All other figures and words are quoted. */
  used: Set<Token>;
  unreadDates: Span[];
  assumed: Set<Assumption>;
  /** The text has dashes as punctuation, so one that stands apart from a power may be no minus. */
  hasIdleDashes: boolean;
}

/** Fills the fields, unless one already says something else: nothing is ever overwritten. */
export function fill(sheet: Sheet, fields: Field[], value: string | number): boolean {
  const foreign: Field[] = FOREIGN_FIELDS[sheet.kind];
  const isFree = (field: Field): boolean =>
    !foreign.includes(field) && (sheet.values[field] ?? value) === value;
  if (fields.length === 0 || !fields.every(isFree)) return false;
  for (const field of fields) Object.assign(sheet.values, { [field]: value });
  return true;
}

/** Puts a figure in its box for these eyes, if its sign is certain and it is in range. */
export function place(sheet: Sheet, token: Token, part: Part, sides: Side[]): void {
  if (token.type === 'figure' && placeFigure(sheet, token, part, sides)) sheet.used.add(token);
}

function placeFigure(sheet: Sheet, token: Token, part: Part, sides: Side[]): boolean {
  const isPower = part === 'sph' || part === 'cyl';
  const text = isPower ? token.text : token.text.replace(/^- /, '');
  const put = (kind: FigureKind, fields: Field[]): boolean => {
    const value = readFigure(kind, text);
    return fitsRange(kind, value) && fill(sheet, fields, value);
  };
  if ((part === 'bc' || part === 'dia') && sheet.kind === 'glasses')
    sheet.assumed.add('contactLenses');
  if (part === 'near_pd') return put('pd', ['near_pd']);
  const fields = sides.map((side) => `${side}_${part}` as const);
  if (part === 'pd') return put('eye_pd', fields) || put('pd', ['pd']);
  if (part === 'prism') {
    const base = token.prismBase;
    const isSecond = sides.every((side) => {
      const first = sheet.values[`${side}_base`];
      return first && base && areCrossed(first, base);
    });
    const named = (name: 'prism' | 'base'): Field[] =>
      sides.map((side) => `${side}_${name}${isSecond ? '2' : ''}` as const);
    return put(part, named('prism')) && (!base || fill(sheet, named('base'), base));
  }
  if (!isPower || readFigure(part, text) === 0) return put(part, fields);

  const isLoose = text.startsWith('- ');
  if (!/^[+-]/.test(text) || (isLoose && sheet.hasIdleDashes)) {
    if (sides.length > 0 && fitsRange(part, readFigure(part, text))) sheet.assumed.add('noSign');
    return false;
  }
  if (!put(part, fields)) return false;
  if (isLoose) sheet.assumed.add('looseSign');
  return true;
}
