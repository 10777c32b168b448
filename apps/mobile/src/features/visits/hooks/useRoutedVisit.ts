import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

/** The router redraws every navigator, so it hears of the change once the visit is on screen. */
const ROUTE_AFTER_MS = 150;

/** The id of the visit to show, and the way to show another in its place. */
export function useRoutedVisit(): [id: string, open: (id: string) => void] {
  const { id: routed } = useLocalSearchParams<{ id: string }>();
  const navigation = useNavigation<{ setParams(params: { id: string }): void }>();
  const [opened, setOpened] = useState<string>();
  if (opened === routed) setOpened(undefined);

  useEffect(() => {
    if (opened === undefined) return;
    const timer = setTimeout(() => navigation.setParams({ id: opened }), ROUTE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation, opened]);
  return [opened ?? routed, setOpened];
}
