import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { amountReader } from '../src/imports/amounts';
import { monthReader } from '../src/imports/months';
import { Unreadable } from '../src/imports/rejections';

const shown = (value: unknown) => (value instanceof Unreadable ? value.reason : value);

function amounts(cells: string[], delimiter = ';', currency = 'USD') {
  return cells.map(amountReader({ cells, delimiter, currency })).map(shown);
}

const months = (cells: string[]) => cells.map(monthReader(cells)).map(shown);

describe('amounts', () => {
  test.each([
    ['4821.3', 482130],
    ['4,821.30', 482130],
    ['4.821,30', 482130],
    ['4 821,30 €', 482130],
    ['4’821.30', 482130],
    ['US$ 4,821.30', 482130],
    ['4821.30 usd', 482130],
    ['4821.3000', 482130],
    ['4821.299999999999', 482130],
    ['1,234,567', 123456700],
    ['12,34,567.00', 123456700],
    ['.5', 50],
    ['+7', 700],
    ['(61.15)', -6115],
    ['$ (61.15)', -6115],
    ['-$61.15', -6115],
    ['61,15-', -6115],
    ['−61.15', -6115],
    ['61.15 CR', -6115],
    ['$ -', 0],
    ['-0.00', 0],
  ])('reads %s', (cell, cents) => {
    expect(amounts([cell])).toEqual([cents]);
  });

  test.each([
    ['', 'blank'],
    ['-', 'not an amount'],
    ['#N/A', 'not an amount'],
    ['12k', 'not an amount'],
    ['15%', 'not an amount'],
    ['0x1F', 'not an amount'],
    ['12 34', 'not an amount'],
    ['1,23,4', 'not an amount'],
    ['1.11.2026', 'not an amount'],
    ['-(5.00)', 'not an amount'],
    ['(5.00', 'not an amount'],
    ['5.00 EUR', 'not an amount in USD'],
    ['1.2E+05', 'scientific notation'],
    ['0.125', 'more than two decimals'],
    ['1000000000', 'too large'],
    ['4.821', 'thousands or decimals'],
    ['4,821', 'thousands or decimals'],
  ])('rejects "%s": %s', (cell, cause) => {
    expect(amounts([cell])).toEqual([expect.stringContaining(cause)]);
  });

  test('the clear amounts in a file settle the others', () => {
    expect(amounts(['4.821', '9,50'])).toEqual([482100, 950]);
    expect(amounts(['4,821', '9.50'])).toEqual([482100, 950]);
    expect(amounts(['4.821', '9.50'])[0]).toContain('more than two decimals');
    expect(amounts(['4.821', '9.50', '9,50'])[0]).toContain('thousands or decimals');
    expect(amounts(['4,821'], ',')).toEqual([482100]);
    expect(amounts(['$4,821'], '\t')).toEqual([482100]);
  });

  test('knows the dealership’s own abbreviation', () => {
    expect(amounts(['4 821,30 kr'], ';', 'SEK')).toEqual([482130]);
  });

  test('any amount survives a locale’s formatting to the cent', () => {
    const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'nl-NL', 'sv-SE');
    const cents = fc.integer({ min: -2e9, max: 2e9 });
    fc.assert(
      fc.property(locale, cents, (locale, cents) => {
        const format = { style: 'currency', currency: 'EUR', currencySign: 'accounting' } as const;
        const cell = (cents / 100).toLocaleString(locale, format).replace(/\s/g, ' ');
        expect(amounts([cell], ';', 'EUR')).toEqual([cents]);
      }),
    );
  });
});

describe('months', () => {
  test.each([
    ...['2025-03', '2025-3', '2025/03', '202503', '20250301', '03/2025', '3.2025', '3/25'],
    ...['Mar-25', "Mar '25", 'MARCH 2025', '2025 Mar', '1-Mar-25', 'March 1st, 2025'],
    ...['2025-03-01', '2025-03-31T23:30:00-08:00', '3/1/2025 12:00:00 AM', '45717'],
    ...['3/1/25', '01.03.2025', '3/31/2025', '31/03/2025', 'Saturday, March 1, 2025'],
  ])('reads %s', (cell) => {
    expect(months([cell])).toEqual(['2025-03']);
  });

  test.each(['2025-00', '2025-13', '2025', 'March', 'Q1 2025', '2025-02-30', '45720', '0025-03'])(
    'rejects %s',
    (cell) => {
      expect(months([cell])).toEqual([expect.stringContaining('is not a month')]);
    },
  );

  test.each(['3/4/2025', '03/04', '25-Mar'])('does not guess at %s', (cell) => {
    expect(months([cell])).toEqual([expect.stringContaining('two ways')]);
  });

  test('the clear dates in a file settle the others', () => {
    expect(months(['3/4/2025', '3/28/2025'])).toEqual(['2025-03', '2025-03']);
    expect(months(['3/4/2025', '28/3/2025'])).toEqual(['2025-04', '2025-03']);
    expect(months(['1/3/2025', '1/28/2025'])).toEqual(['2025-01', '2025-01']);
    expect(months(['1/1/2025', '1/2/2025'])).toEqual(['2025-01', '2025-02']);
    expect(months(['1/3/2025', '28/3/2025', '3/28/2025'])[0]).toContain('two ways');
  });
});
