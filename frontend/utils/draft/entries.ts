/** What a stored text holds, unchecked. One that is no JSON is kept as an entry of its own. */
export function entriesOf(text: string | null): unknown[] {
  if (text === null) return [];
  try {
    return [JSON.parse(text) as unknown].flat();
  } catch {
    return [text];
  }
}
