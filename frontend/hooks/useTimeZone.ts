import { isTimeZone } from '@optical-shop/domain/days';
import { useShop } from '../context/account';

const known = new Map<string, boolean>();

function isKnown(zone: string): boolean {
  if (!known.has(zone)) known.set(zone, isTimeZone(zone));
  return known.get(zone) === true;
}

/** The shop's zone. An old tablet may not know its name, and `undefined` then means its own. */
export function useTimeZone(): string | undefined {
  const { time_zone } = useShop();
  return isKnown(time_zone) ? time_zone : undefined;
}
