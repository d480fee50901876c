import type { FieldProps } from './FieldFrame';

export interface DayFieldOptions extends FieldProps {
  min?: string;
  max?: string;
  clearable?: boolean;
}

export interface DayFieldProps extends DayFieldOptions {
  /** A plain day, YYYY-MM-DD. */
  value: string | null | undefined;
  onChange: (day: string | null) => void;
}
