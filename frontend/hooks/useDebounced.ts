import { useEffect, useState } from 'react';

/** The value once it has held for `pauseMs`. By default that skips only a scanner's burst of keys. */
export function useDebounced<Value>(value: Value, pauseMs = 10): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
