import { useEffect } from 'react';
import { lifecycle } from '@/services/lifecycle';
import { readLocationPermission, type LocationPermission } from '@/services/location';
import { useFetched } from '@/store';

/** Read again when the user comes back, perhaps from the system's settings. */
export function useLocationPermission(): LocationPermission | undefined {
  const { answer, reload } = useFetched('locationPermission', readLocationPermission);
  useEffect(() => lifecycle.onWake(reload), [reload]);
  return answer;
}
