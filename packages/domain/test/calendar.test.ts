import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  addDays,
  isScheduledIn,
  localDay,
  localInstant,
  localSpan,
  localTime,
  mondayOf,
  movedToDay,
  type Visit,
} from '../src';

const inZone = (zone: string) => vi.stubEnv('TZ', zone);
const hoursOf = (day: string) => {
  const { from, to } = localSpan(day);
  return (Date.parse(to) - Date.parse(from)) / 3_600_000;
};

afterEach(() => vi.unstubAllEnvs());

describe('across a daylight-saving change', () => {
  it.each([
    ['America/Chicago', '2027-03-12T16:00:00.000Z', '2027-03-15', '2027-03-15T15:00:00.000Z'],
    ['America/Chicago', '2027-11-05T15:00:00.000Z', '2027-11-08', '2027-11-08T16:00:00.000Z'],
    ['Europe/Berlin', '2027-03-29T08:00:00.000Z', '2027-03-26', '2027-03-26T09:00:00.000Z'],
    ['Australia/Lord_Howe', '2027-04-01T23:00:00.000Z', '2027-04-05', '2027-04-04T23:30:00.000Z'],
  ])('a 10:00 visit in %s moved from %s to %s stays at 10:00', (zone, from, day, to) => {
    inZone(zone);
    expect(localTime(from)).toBe('10:00');
    expect(movedToDay(from, day)).toBe(to);
  });

  it('a visit moved into the skipped hour lands an hour later on that day', () => {
    inZone('America/Chicago');
    const moved = movedToDay(localInstant('2027-03-13', '02:30'), '2027-03-14');
    expect([localDay(moved), localTime(moved)]).toEqual(['2027-03-14', '03:30']);
  });

  it('a day runs from midnight to midnight', () => {
    inZone('America/Chicago');
    expect(['2027-03-13', '2027-03-14', '2027-11-07'].map(hoursOf)).toEqual([24, 23, 25]);
  });

  it('a day with no midnight starts at its first minute', () => {
    inZone('America/Santiago');
    const { from } = localSpan('2027-09-05');
    expect([localDay(from), localTime(from)]).toEqual(['2027-09-05', '01:00']);
  });

  it('counting days neither skips nor repeats one', () => {
    inZone('America/Chicago');
    expect([addDays('2027-03-13', 2), addDays('2027-11-08', -2)]).toEqual([
      '2027-03-15',
      '2027-11-06',
    ]);
  });
});

it('a visit at midnight belongs to the day that starts then', () => {
  inZone('Pacific/Auckland');
  const visit = { scheduledAt: '2027-01-06T11:00:00.000Z' } as Visit;
  expect(isScheduledIn(visit, localSpan('2027-01-06'))).toBe(false);
  expect(isScheduledIn(visit, localSpan('2027-01-07'))).toBe(true);
});

it('a week runs from Monday to Sunday, also over the new year', () => {
  inZone('America/Los_Angeles');
  expect(['2026-12-28', '2027-01-03', '2027-01-04'].map(mondayOf)).toEqual([
    '2026-12-28',
    '2026-12-28',
    '2027-01-04',
  ]);
});
