import { fitsRange, type FigureKind } from '../prescription-entry';
import { readFigure } from '../prescription-figures';
import type { PrescriptionValues, Side } from '../prescriptions';
import type { Part, Token } from './tokens';

/** A reading that the text leaves open, and that the person is told about. */
export type Assumption =
  | 'addForBoth'
  | 'unlabelledAdd'
  | 'noSign'
  | 'looseSign'
  | 'cylinderAlone'
  | 'axisFirst'
  | 'dayOrder';

type Field = Exclude<keyof PrescriptionValues, 'notes'>;

/** What has been read so far. */
export interface Sheet {
  values: Partial<Pick<PrescriptionValues, Field>>;
  unread: { start: number; end: number }[];
  assumed: Set<Assumption>;
}

/** Fills the fields, unless one already says something else: nothing is ever overwritten. */
export function fill(sheet: Sheet, fields: Field[], value: string | number): boolean {
  const isFree = (field: Field): boolean => (sheet.values[field] ?? value) === value;
  if (fields.length === 0 || !fields.every(isFree)) return false;
  for (const field of fields) Object.assign(sheet.values, { [field]: value });
  return true;
}

/** Puts a figure in its box for these eyes, or among what was not read. */
export function place(sheet: Sheet, token: Token, part: Part | undefined, sides: Side[]): void {
  if (!part || part === 'base' || !placeFigure(sheet, token.text, part, sides))
    sheet.unread.push(token);
}

function placeFigure(
  sheet: Sheet,
  text: string,
  part: Exclude<Part, 'base'>,
  sides: Side[],
): boolean {
  const figure = text.replace('^', '');
  const put = (kind: FigureKind, fields: Field[]): boolean => {
    const value = readFigure(kind, figure);
    return fitsRange(kind, value) && fill(sheet, fields, value);
  };
  if (part === 'near_pd') return put('pd', ['near_pd']);
  const fields = sides.map((side) => `${side}_${part}` as const);
  if (part === 'pd') return put('eye_pd', fields) || put('pd', ['pd']);
  if (!put(part, fields)) return false;

  if ((part === 'sph' || part === 'cyl') && readFigure(part, figure) !== 0) {
    if (!/^[+-]/.test(figure)) sheet.assumed.add('noSign');
    if (figure.startsWith('- ')) sheet.assumed.add('looseSign');
  }
  return true;
}

export function isAxisLike({ text }: Token): boolean {
  return /^\d{1,3}(?: ?°)?$/.test(text);
}
