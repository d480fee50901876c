import { useMemo } from 'react';

/** The same object for as long as its contents are the same, so that it redraws nothing. */
export function useSteady<Plain extends object>(value: Plain): Plain {
  const text = JSON.stringify(value);
  return useMemo(() => JSON.parse(text) as Plain, [text]);
}
