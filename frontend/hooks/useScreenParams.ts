import { router, useLocalSearchParams, useNavigation, useRoute } from 'expo-router';
import {
  addresses,
  isRecordRoute,
  type ListName,
  type ScreenName,
  type ScreenParams,
} from '../utils/addresses';
import { useLatest } from './useLatest';
import { useSteady } from './useSteady';
import { useWide } from './useWide';

type Params<Name extends ScreenName> = [ScreenParams<Name>, (change: ScreenParams<Name>) => void];

/** The filters in a screen's address. A change is merged in; `undefined` removes. */
export function useScreenParams<Name extends ScreenName>(_name: Name): Params<Name> {
  const navigation = useNavigation<{ setParams: (change: object) => void }>();
  const entries = Object.entries(useLocalSearchParams());
  // An address typed by hand may repeat a name, which then arrives as a list.
  const params = useSteady(
    Object.fromEntries(entries.filter(([, value]) => typeof value === 'string' && value !== '')),
  );
  return [params as ScreenParams<Name>, (change) => navigation.setParams(change)];
}

/**
 * The same for a list whose `id` is the open record: beside the list when wide, and otherwise on
 * the record's own route. The third value is what Back does, where there is a way back.
 */
export function useListParams<Name extends ListName>(name: Name): [...Params<Name>, (() => void)?] {
  const [params, setParams] = useScreenParams<ListName>(name);
  const onOwnRoute = isRecordRoute(useRoute().name);
  const wide = useWide();
  const change = useLatest((next: ScreenParams<ListName>) => {
    const merged = { ...params, ...next };
    if (onOwnRoute && !merged.id) router.dismissTo(addresses[name](merged));
    else if (!onOwnRoute && !wide && next.id) router.navigate(addresses[name](merged));
    else setParams(next);
  });
  const back = (): void =>
    onOwnRoute && router.canDismiss() ? router.dismiss() : change({ id: undefined });
  return [params, change, onOwnRoute || (!wide && params.id) ? back : undefined];
}
