import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { lifecycle } from '@/services/lifecycle';
import { useRemembered, type Fetched } from '@/store';

/** Figures from the server, asked for again whenever their screen or the connection comes back. */
export function useFigures<Answer>(url: string): Fetched<Answer> {
  const figures = useRemembered<Answer>(url, 'month');
  const { reload } = figures;
  const shownBefore = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (shownBefore.current) reload();
      shownBefore.current = true;
      return lifecycle.onWake(reload);
    }, [reload]),
  );
  return figures;
}
