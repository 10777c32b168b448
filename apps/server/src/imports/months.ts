import { isDay, MONTH_PATTERN, monthOfDay, type Month } from '@crm/domain';
import { quoted, Unreadable } from './rejections';

type Order = 'month first' | 'day first';
type DateParts = [year: string, month: string, day?: string];

const MAX_LENGTH = 60;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_OF_DAY = /[t ]\d\d?:\d\d.*/;
/** The day from which spreadsheets count. */
const SERIAL_START = Date.UTC(1899, 11, 30);

/** A date's words and numbers, and their shape: `y` for 4 digits, `n` for 1 or 2, `m` for a month's name. */
function tokensOf(cell: string): { shape: string; tokens: string[] } {
  const text = cell.length > MAX_LENGTH ? '' : cell.toLowerCase();
  const date = text
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '');
  let shape = '';
  const tokens = (date.match(/\d+|[^\d\s'’.,/_–-]+/g) ?? []).map((token) => {
    const named = token.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(token));
    shape += named >= 0 ? 'm' : /^\d{4}$/.test(token) ? 'y' : /^\d\d?$/.test(token) ? 'n' : '?';
    return named >= 0 ? String(named + 1) : token;
  });
  return { shape, tokens };
}

/** How a file writes dates such as 11/1/2026, where its own dates settle that. */
function orderOf(cells: readonly string[]): Order | undefined {
  const dates = cells
    .map(tokensOf)
    .filter(({ shape }) => shape === 'nny' || shape === 'nnn')
    .map(({ tokens }) => tokens.map(Number));
  const canBeMonths = (at: number): boolean => dates.every((date) => (date[at] ?? 0) <= 12);
  if (canBeMonths(0) !== canBeMonths(1)) return canBeMonths(0) ? 'month first' : 'day first';
  // A spreadsheet turns a month into its first day.
  if (dates.every((date) => date[1] === 1)) return 'month first';
  return dates.every((date) => date[0] === 1) ? 'day first' : undefined;
}

/** 202611, 20261101, or a spreadsheet's count of days to the first of a month. */
function runTogether(digits: string): DateParts | undefined {
  if (!/^\d{5}$/.test(digits)) {
    const [, year, month, day] = /^(\d{4})(\d\d)(\d\d)?$/.exec(digits) ?? [];
    return year && month ? [year, month, day] : undefined;
  }
  const date = new Date(SERIAL_START + Number(digits) * 86_400_000);
  const isPlausible = date.getUTCDate() === 1 && date.getUTCFullYear() >= 2000;
  return isPlausible ? [`${date.getUTCFullYear()}`, `${date.getUTCMonth() + 1}`] : undefined;
}

function partsOf(cell: string, fileOrder: Order | undefined): DateParts | 'ambiguous' | undefined {
  const { shape, tokens } = tokensOf(cell);
  const [first = '', second = '', third = ''] = tokens;
  switch (shape) {
    case '?':
      return runTogether(first);
    case 'yn':
    case 'ym':
      return [first, second];
    case 'ynn':
    case 'ymn':
      return [first, second, third];
    case 'ny':
    case 'my':
    case 'mn':
      return [second, first];
    case 'mny':
    case 'mnn':
      return [third, first, second];
    case 'nmy':
    case 'nmn':
      return [third, second, first];
    case 'nm':
      return 'ambiguous';
    case 'nn':
      // 11/26 is November 2026, but 11/12 and 26-11 could be read either way.
      return Number(first) <= 12 && Number(second) > 12 ? [second, first] : 'ambiguous';
    case 'nny':
    case 'nnn': {
      const dayFirst = Number(first) > 12 || (Number(second) <= 12 && fileOrder === 'day first');
      if (dayFirst) return [third, second, first];
      const settled = fileOrder || Number(second) > 12 || Number(first) === Number(second);
      return settled ? [third, first, second] : 'ambiguous';
    }
  }
  return undefined;
}

function readMonth(cell: string, fileOrder: Order | undefined): Month | Unreadable {
  if (cell === '') return new Unreadable('The month is blank.');
  const parts = partsOf(cell, fileOrder);
  if (Array.isArray(parts)) {
    const [year, month, dayOfMonth = '1'] = parts;
    const fullYear = year.length === 2 ? `20${year}` : year;
    const day = `${fullYear}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
    if (isDay(day) && MONTH_PATTERN.test(monthOfDay(day))) return monthOfDay(day);
  }
  const fault = parts === 'ambiguous' ? 'can be read in two ways' : 'is not a month';
  return new Unreadable(`Month ${quoted(cell)} ${fault}. Write it like 2027-01.`);
}

/** Reads a file's months. It takes all of them, since the clear ones settle the others. */
export function monthReader(cells: readonly string[]): (cell: string) => Month | Unreadable {
  const order = orderOf([...new Set(cells)]);
  const known = new Map<string, Month | Unreadable>();
  return (cell) => {
    const month = known.get(cell) ?? readMonth(cell, order);
    known.set(cell, month);
    return month;
  };
}
