/** `undefined` is this machine's own. */
type Zone = string | undefined;

const DAY_MS = 86_400_000;
const formats = new Map<Zone, Intl.DateTimeFormat>();

function dayFormat(timeZone: Zone): Intl.DateTimeFormat {
  let format = formats.get(timeZone);
  if (!format) {
    const parts = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    format = new Intl.DateTimeFormat('en-US', { timeZone, ...parts });
    formats.set(timeZone, format);
  }
  return format;
}

/** The plain day (YYYY-MM-DD) that a calendar in the time zone shows at an instant. */
export function dayIn(timeZone: Zone, instant: Date = new Date()): string {
  // Read from the text, because Hermes on iOS may lack formatToParts.
  const [month, day, year] = dayFormat(timeZone).format(instant).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}`;
}

let known = { at: '', day: '' };

/** The same, for callers that ask all the time. A day only ever begins on a whole minute. */
export function todayIn(timeZone: Zone, now: Date = new Date()): string {
  const at = `${timeZone} ${Math.floor(now.getTime() / 60_000)}`;
  if (known.at !== at) known = { at, day: dayIn(timeZone, now) };
  return known.day;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export function addDays(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `to` comes first. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Dates a prescription that was imported without one: the first day, so that it outranks no other. */
export const UNDATED = '1900-01-01';
