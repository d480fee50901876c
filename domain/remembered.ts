const MOST_REMEMBERED = 10_000;
const LONGEST_KEY = 30;

/** `work`, done once for each short key. A table has the same figures and days again and again. */
export function remembered<Key extends string | number, Value>(
  work: (key: Key) => Value,
): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    const kept = known.get(key);
    if (kept !== undefined) return kept;
    const value = work(key);
    if (known.size < MOST_REMEMBERED && String(key).length <= LONGEST_KEY) known.set(key, value);
    return value;
  };
}
