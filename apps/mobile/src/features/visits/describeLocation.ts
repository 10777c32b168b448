import { AT_SHOP_M, locationVerdict, type NoFixReason, type Visit } from '@crm/domain';
import type { ToastKind } from '@/services/toast';
import type { Look } from './constants/looks';

export type LocationWords = Required<Look> & { kind: ToastKind; message: string };

const NO_FIX_WORDS: Record<NoFixReason | 'unknown', string> = {
  denied: 'Permission to use the location was declined.',
  denied_for_good: 'Location is blocked for this app in the device’s settings.',
  services_off: 'Location services were turned off on the device.',
  no_fix_in_time: 'The device found no position in time, as often happens indoors.',
  prompt_unanswered: 'The request for permission was not answered.',
  device_error: 'The device could not tell where it was.',
  unknown: 'No position arrived. The app may have been closed while it was looking.',
};

const WHOLE_METRES_UP_TO = 10_000;

/** Unrounded anywhere near the limit, so that 501 m never reads as 500. */
export function formatDistance(metres: number): string {
  return metres < WHOLE_METRES_UP_TO
    ? `${metres.toLocaleString('en-US')} m`
    : `${(Math.round(metres / 100) / 10).toLocaleString('en-US')} km`;
}

export const LOCATING: LocationWords = {
  label: 'Finding your location…',
  message: 'You are checked in. No need to wait.',
  kind: 'info',
  tone: 'blue',
  icon: 'locate-outline',
};

const WARNING = { kind: 'warning', tone: 'amber', icon: 'warning-outline' } as const;
const NEUTRAL = { kind: 'info', tone: 'grey', icon: 'location-outline' } as const;

/** A check-in's location in the words that its rep and their manager both see. */
export function describeLocation(visit: Visit): LocationWords {
  const distance = formatDistance(visit.checkInDistanceM ?? 0);
  const accuracy = visit.checkInAccuracyM === null ? null : formatDistance(visit.checkInAccuracyM);
  const give = accuracy ? ` (±${accuracy})` : '';
  const limit = formatDistance(AT_SHOP_M);
  switch (locationVerdict(visit)) {
    case 'at_shop':
      return {
        label: 'At the shop',
        message: `Checked in ${distance} away${give}.`,
        kind: 'success',
        tone: 'green',
        icon: 'location-outline',
      };
    case 'far':
      return {
        ...WARNING,
        label: `${distance} from the shop`,
        message: `Checked in more than ${limit} away${give}. The distance is saved with the visit.`,
      };
    case 'far_approximate':
      return {
        ...WARNING,
        label: `About ${distance} from the shop`,
        message: `That is more than ${limit} away, but the location is approximate: it may be off by ${accuracy}.`,
      };
    case 'no_pin':
      return {
        ...NEUTRAL,
        label: 'Distance unknown',
        message: `The position was recorded${give}, but the shop had no saved location to measure from.`,
      };
    case 'unavailable':
      return {
        ...NEUTRAL,
        label: 'location unavailable',
        message: NO_FIX_WORDS[visit.checkInNoFixReason ?? 'unknown'],
      };
  }
}
