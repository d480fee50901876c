import { useLocalSearchParams, useNavigation } from 'expo-router';
import {
  CommonActions,
  type NavigationProp,
  type ParamListBase,
  type TabNavigationState,
} from 'expo-router/react-navigation';
import { useCallback } from 'react';
import type { Place, PlaceName } from '../utils/addresses';
import { useSteady } from './useSteady';
import { useWide } from './useWide';

type TabState = TabNavigationState<ParamListBase>;

/** On a phone a record covers its list, so opening one is a step that Back undoes. */
function withSelection(state: TabState, change: { id?: string }): TabState {
  const route = state.routes[state.index];
  if (!route) return state;
  const params = { ...route.params, ...change };
  const step = (at?: object): TabState['history'][number] => ({
    type: 'route',
    key: route.key,
    params: at,
  });
  const history = state.history.slice(0, -1);
  const wasOpen = Boolean((route.params as typeof change | undefined)?.id);
  if (change.id && !wasOpen) history.push(step(route.params));
  if (!change.id && wasOpen && history.at(-1)?.key === route.key) history.pop();
  const routes = state.routes.map((other) => (other === route ? { ...route, params } : other));
  return { ...state, routes, history: [...history, step(params)] };
}

/** The selection and filters in a screen's address. A change is merged in; `undefined` removes. */
export function usePlace<Name extends PlaceName>(
  _name: Name,
): [Place<Name>, (change: Place<Name>) => void] {
  const navigation = useNavigation<NavigationProp<ParamListBase, string, undefined, TabState>>();
  const wide = useWide();
  const params = Object.entries(useLocalSearchParams());
  // An address typed by hand may repeat a name, which then arrives as a list.
  const place = useSteady(
    Object.fromEntries(params.filter(([, value]) => typeof value === 'string' && value !== '')),
  );
  const change = useCallback(
    (next: Place<Name>) => {
      const selects =
        !wide && 'id' in next && navigation.isFocused() && navigation.getState().type === 'tab';
      if (selects)
        navigation.dispatch((state) => CommonActions.reset(withSelection(state, next as object)));
      else navigation.setParams(next);
    },
    [navigation, wide],
  );
  return [place as Place<Name>, change];
}
