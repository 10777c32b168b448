import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { betterPin, distanceM, locationVerdict, pointOf, type Point } from '../src';

const RADIUS_M = 6_371_008.8;
const HALF_WAY_ROUND_M = Math.round(Math.PI * RADIUS_M);
const METRES_PER_DEGREE = (Math.PI * RADIUS_M) / 180;

const degrees = (limit: number) =>
  fc.oneof(
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6),
    fc.double({ min: -limit, max: limit, noNaN: true }),
    fc.constantFrom(0, -0, limit, -limit),
  );
const point = fc.record({ lat: degrees(90), lng: degrees(180) });

/** The angle between two unit vectors: another formula, accurate at every distance. */
function byVectors(from: Point, to: Point) {
  const [a, b] = [from, to].map(({ lat, lng }) => {
    const [phi, lambda] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
    return [Math.cos(phi) * Math.cos(lambda), Math.cos(phi) * Math.sin(lambda), Math.sin(phi)];
  });
  const cross = [0, 1, 2].map(
    (i) => a[(i + 1) % 3] * b[(i + 2) % 3] - a[(i + 2) % 3] * b[(i + 1) % 3],
  );
  return RADIUS_M * Math.atan2(Math.hypot(...cross), a[0] * b[0] + a[1] * b[1] + a[2] * b[2]);
}

const always = (property: fc.IProperty<any>) => fc.assert(property, { numRuns: 2000 });

describe('haversine', () => {
  test('agrees with vector geometry, in whole metres, whichever way it is measured', () => {
    always(
      fc.property(point, point, (a, b) => {
        const metres = distanceM(a, b);
        expect(Number.isInteger(metres)).toBe(true);
        expect(Math.abs(metres - byVectors(a, b))).toBeLessThan(1);
        expect(distanceM(b, a)).toBe(metres);
      }),
    );
  });

  test('is 0 from a point to itself and half way round to its opposite', () => {
    always(
      fc.property(point, (a) => {
        expect(distanceM(a, a)).toBe(0);
        const opposite = { lat: -a.lat, lng: a.lng > 0 ? a.lng - 180 : a.lng + 180 };
        expect(Math.abs(distanceM(a, opposite) - HALF_WAY_ROUND_M)).toBeLessThanOrEqual(1);
      }),
    );
  });

  test('ignores longitude at the poles, and which side names the date line', () => {
    always(
      fc.property(point, degrees(180), fc.constantFrom(90, -90), ({ lat, lng }, other, pole) => {
        expect(distanceM({ lat: pole, lng }, { lat: pole, lng: other })).toBe(0);
        expect(distanceM({ lat, lng: 180 }, { lat, lng: -180 })).toBe(0);
      }),
    );
  });

  test('takes the short way across the date line', () => {
    expect(distanceM({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBe(222);
  });

  test('treats latitude or longitude 0 as a place', () => {
    expect(pointOf(0, 0)).toEqual({ lat: 0, lng: 0 });
    expect(pointOf(0, null)).toBeNull();
    expect(distanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBe(111_195);
    expect(locationVerdict({ checkInLat: 0, checkInDistanceM: 0, checkInAccuracyM: 0 })).toBe(
      'at_shop',
    );
  });
});

describe('a check-in', () => {
  const north = (metres: number) => ({ lat: metres / METRES_PER_DEGREE, lng: 0 });

  test.each([
    [500, 10, 'at_shop'],
    [500.4, 10, 'at_shop'],
    [500, 3000, 'at_shop'],
    [500.6, 0, 'far'],
    [2000, null, 'far'],
    [2000, 1499, 'far'],
    [2000, 1500, 'far_approximate'],
  ])('%d m away, give or take %s m, is %s', (metres, checkInAccuracyM, verdict) => {
    const checkInDistanceM = distanceM(north(0), north(metres));
    expect(locationVerdict({ checkInLat: 1, checkInDistanceM, checkInAccuracyM })).toBe(verdict);
  });

  test('has no distance without a fix or without a pin', () => {
    const none = { checkInDistanceM: null, checkInAccuracyM: null };
    expect(locationVerdict({ ...none, checkInLat: null })).toBe('unavailable');
    expect(locationVerdict({ ...none, checkInLat: 1 })).toBe('no_pin');
  });

  test('offers its fix as the pin only if it is accurate, real and needed', () => {
    const visit = { checkInLat: 0, checkInLng: 0, checkInAccuracyM: 100, checkInMocked: false };
    const unpinned = { lat: null, lng: null };
    expect(betterPin(visit, unpinned)).toEqual({ lat: 0, lng: 0 });
    expect(betterPin(visit, north(501))).toEqual({ lat: 0, lng: 0 });
    expect(betterPin(visit, north(500))).toBeNull();
    expect(betterPin({ ...visit, checkInAccuracyM: 101 }, unpinned)).toBeNull();
    expect(betterPin({ ...visit, checkInAccuracyM: null }, unpinned)).toBeNull();
    expect(betterPin({ ...visit, checkInMocked: true }, unpinned)).toBeNull();
  });
});
