import type { Customer, Visit } from './records';

export interface Point {
  lat: number;
  lng: number;
}

/** A check-in further than this from the shop is warned about. */
export const AT_SHOP_M = 500;
/** A fix this accurate or better may become the shop's location. */
export const PIN_ACCURACY_M = 100;

const EARTH_RADIUS_M = 6_371_008.8;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Haversine, in whole metres, so that the number compared is the number shown. */
export function distanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  // Rounding can take opposite points a hair past 1, where asin has no answer.
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

export function pointOf(lat?: number | null, lng?: number | null): Point | null {
  return lat == null || lng == null ? null : { lat, lng };
}

export type LocationVerdict = 'at_shop' | 'far' | 'far_approximate' | 'no_pin' | 'unavailable';

export function locationVerdict(
  visit: Pick<Visit, 'checkInLat' | 'checkInDistanceM' | 'checkInAccuracyM'>,
): LocationVerdict {
  const { checkInLat, checkInDistanceM, checkInAccuracyM } = visit;
  if (checkInLat === null) return 'unavailable';
  if (checkInDistanceM === null) return 'no_pin';
  if (checkInDistanceM <= AT_SHOP_M) return 'at_shop';
  return checkInDistanceM - (checkInAccuracyM ?? 0) <= AT_SHOP_M ? 'far_approximate' : 'far';
}

/** A check-in's fix, where it is good enough to become the location of a shop that needs one. */
export function betterPin(
  visit: Pick<Visit, 'checkInLat' | 'checkInLng' | 'checkInAccuracyM' | 'checkInMocked'>,
  customer: Pick<Customer, 'lat' | 'lng'>,
): Point | null {
  const fix = pointOf(visit.checkInLat, visit.checkInLng);
  if (!fix || visit.checkInMocked || (visit.checkInAccuracyM ?? Infinity) > PIN_ACCURACY_M) {
    return null;
  }
  const pin = pointOf(customer.lat, customer.lng);
  return !pin || distanceM(fix, pin) > AT_SHOP_M ? fix : null;
}
