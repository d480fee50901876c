/** What a form changed since it opened. Sending only that undoes nothing done meanwhile. */
export function changedFields<Fields extends object>(
  opened: object,
  fields: Fields,
): Partial<Fields> {
  const before: Record<string, unknown> = { ...opened };
  const changed = Object.entries(fields).filter(([name, value]) => value !== before[name]);
  return Object.fromEntries(changed) as Partial<Fields>;
}
