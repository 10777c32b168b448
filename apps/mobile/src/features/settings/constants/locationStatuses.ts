import type { LocationPermission } from '@/services/location';
import type { Tone } from '@/theme';

const STILL_WORKS = 'You can still check in, but without a location.';

/** `fixable`: the system's settings are the way out. */
export const LOCATION_STATUSES: Record<
  LocationPermission,
  { label: string; tone: Tone; detail: string; fixable?: true }
> = {
  granted: {
    label: 'Allowed',
    tone: 'green',
    detail: 'It is read only when you check in, never in the background.',
  },
  will_ask: { label: 'Not allowed yet', tone: 'grey', detail: 'Your next check-in asks for it.' },
  denied: { label: 'Denied', tone: 'amber', detail: STILL_WORKS, fixable: true },
  denied_for_good: { label: 'Denied', tone: 'amber', detail: STILL_WORKS, fixable: true },
  services_off: { label: 'Turned off', tone: 'amber', detail: STILL_WORKS, fixable: true },
  device_error: {
    label: 'Unknown',
    tone: 'grey',
    detail: 'This device did not say. You can check in either way.',
    fixable: true,
  },
};
