import { useEffect, useState } from 'react';

/** The value once typing pauses. The pause is short, because searches are quick. */
export function useDebounced<Value>(value: Value, pauseMs = 10): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
