import type { FieldLook } from './FieldFrame';

export interface DayLook extends FieldLook {
  min?: string;
  max?: string;
  clearable?: boolean;
}

export interface DayFieldProps extends DayLook {
  /** A plain day, YYYY-MM-DD. */
  value: string | null | undefined;
  onChange: (day: string | null) => void;
}
