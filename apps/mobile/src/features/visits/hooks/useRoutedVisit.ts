import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

/** The router redraws every navigator, so it hears of the change once the visit is on screen. */
const ROUTE_AFTER_MS = 150;

/** The id of the visit that a route parameter names, and the way to show another. None is ''. */
export function useRoutedVisit(parameter: string): [id: string, open: (id: string) => void] {
  const routed = useLocalSearchParams<Record<string, string>>()[parameter] ?? '';
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const [opened, setOpened] = useState<string>();
  if (opened === routed) setOpened(undefined);

  useEffect(() => {
    if (opened === undefined) return;
    const route = (): void => navigation.setParams({ [parameter]: opened || undefined });
    const timer = setTimeout(route, ROUTE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation, parameter, opened]);
  return [opened ?? routed, setOpened];
}
