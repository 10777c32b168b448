import { useLocalSearchParams, useNavigation, useRoute } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';

/** The router redraws every navigator, so it hears of the change once the visit is on screen. */
const ROUTE_AFTER_MS = 150;

/** The id of the visit that a route parameter names, or '', and the way to show another instead. */
export function useRoutedVisit(parameter: string): [id: string, open: (id: string) => void] {
  const routed = useLocalSearchParams<Record<string, string>>()[parameter] ?? '';
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { key, name, params } = useRoute();
  const [opened, setOpened] = useState<string>();
  if (opened === routed) setOpened(undefined);

  const route = useEffectEvent((id: string) => {
    if (routed) return navigation.setParams({ [parameter]: id });
    // This screen has only now become a visit's, so what it was goes under it, for Back.
    const before = { key: `${key}/before/${id}`, name, params };
    const now = { key, name, params: { ...params, [parameter]: id } };
    const stack = navigation.getState();
    const routes = stack.routes.flatMap((each) => (each.key === key ? [before, now] : [each]));
    navigation.reset({ ...stack, routes, index: routes.length - 1 });
  });
  useEffect(() => {
    if (opened === undefined) return;
    const timer = setTimeout(() => route(opened), ROUTE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [opened]);
  return [opened ?? routed, setOpened];
}
