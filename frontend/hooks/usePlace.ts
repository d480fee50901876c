import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import type { Place, PlaceName } from '../utils/addresses';

/** The selection and filters in a screen's address. A change is merged in; `undefined` removes. */
export function usePlace<Name extends PlaceName>(
  _name: Name,
): [Place<Name>, (change: Place<Name>) => void] {
  const navigation = useNavigation<{ setParams: (change: Place<Name>) => void }>();
  const params = Object.entries(useLocalSearchParams());
  // An address typed by hand may repeat a name, which then arrives as a list.
  const place = Object.fromEntries(
    params.filter(([, value]) => typeof value === 'string' && value !== ''),
  );
  const change = useCallback((next: Place<Name>) => navigation.setParams(next), [navigation]);
  return [place as Place<Name>, change];
}
