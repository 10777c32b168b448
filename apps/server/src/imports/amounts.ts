import { quoted, Unreadable } from './rejections';

type Mark = '.' | ',';

/** The largest amount is just under a billion, so that no total outgrows exact arithmetic. */
const MAX_CENTS = 99_999_999_999;
const MAX_LENGTH = 60;

/** What stands before, within and after the number. */
const PARTS = /^([^\d.,]*)([.,]?\d(?:[\d.,'’ ]*\d)?)(\D*)$/;
/** Before and after the number, joined by #, once currency and spaces are gone. */
const SIGNS: Record<string, number> = {
  '#': 1,
  '+#': 1,
  '-#': -1,
  '#-': -1,
  '(#)': -1,
  '#cr': -1,
};

function numberPattern(mark: Mark): RegExp {
  const separator = `[${mark === '.' ? ',' : '.'}'’ ]`;
  const grouped = `[1-9]\\d{0,2}(?:${separator}\\d{2,3})*${separator}\\d{3}`;
  return new RegExp(`^(\\d*|${grouped})(?:[${mark}](\\d+))?$`);
}

const NUMBERS = { '.': numberPattern('.'), ',': numberPattern(',') };

/** In cents, with any fraction of a cent. Undefined if `mark` cannot be the decimal mark. */
function centsIn(digits: string, mark: Mark): number | undefined {
  const [, whole, fraction = '0'] = NUMBERS[mark].exec(digits) ?? [];
  return whole === undefined ? undefined : Number(`${whole.replace(/\D/g, '')}.${fraction}e2`);
}

/** The one decimal mark that the file's unambiguous amounts use, if they agree. */
function decimalMarkOf(cells: readonly string[], delimiter: string): Mark | undefined {
  const marks = new Set<Mark>();
  for (const cell of cells) {
    const mark = /([.,])\d\d?\D*$/.exec(cell.slice(-MAX_LENGTH))?.[1];
    if (mark) marks.add(mark as Mark);
  }
  if (marks.size > 0) return marks.size === 1 ? [...marks][0] : undefined;
  // Where the decimal mark is a comma, files are not comma-separated and $ and £ do not lead.
  const groupsByComma = cells.some(
    (cell) => cell.includes(',') && (delimiter === ',' || /^\D{0,3}[$£]/.test(cell)),
  );
  return groupsByComma ? '.' : undefined;
}

/** Any currency sign, and this currency's code or local abbreviation, such as SEK or kr. */
function currencyPattern(currency: string): RegExp {
  const format = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' } as const;
  const symbol = new Intl.NumberFormat('en', format).format(0).replace(/\P{L}/gu, '');
  const names = [currency, `${currency.slice(0, 2)}(?=\\$)`, symbol].filter(Boolean);
  return new RegExp(`${names.join('|')}|\\p{Sc}| `, 'giu');
}

export interface AmountColumn {
  /** All of them: the clear ones settle what the likes of 1.234 mean. */
  cells: readonly string[];
  delimiter: string;
  currency: string;
}

/** Reads a file's amounts as whole cents. */
export function amountReader(column: AmountColumn): (cell: string) => number | Unreadable {
  const fileMark = decimalMarkOf(column.cells, column.delimiter);
  const currency = currencyPattern(column.currency);

  return (cell) => {
    const refuse = (why: string): Unreadable => new Unreadable(`Amount ${quoted(cell)} ${why}`);
    if (cell === '') return new Unreadable('The amount is blank. Write 0 for no sales.');
    const text = cell.length > MAX_LENGTH ? '' : cell.replace(/[−–]/g, '-');
    // The accounting format's zero.
    if (/^(\p{Sc} *-|- *\p{Sc})$/u.test(text)) return 0;
    if (/\de[+-]?\d+$/i.test(text)) {
      return refuse(
        'is in scientific notation, which drops digits. Format the column as a number.',
      );
    }

    const [, before, digits = '', after] = PARTS.exec(text) ?? [];
    const sign = SIGNS[`${before}#${after}`.replace(currency, '').toLowerCase()];
    const readings = { '.': centsIn(digits, '.'), ',': centsIn(digits, ',') };
    let cents = readings['.'] ?? readings[','];
    if (sign === undefined || cents === undefined) {
      return refuse(`is not an amount in ${column.currency}. Write it like 1234.50.`);
    }
    if (cents !== (readings[','] ?? cents)) {
      cents = fileMark && readings[fileMark];
      if (cents === undefined) {
        return refuse('could hold thousands or decimals. Write it with two decimals.');
      }
    }
    if (cents > MAX_CENTS) return refuse('is too large.');
    // A spreadsheet's sums carry noise, as in 0.30000000000000004.
    if (Math.abs(cents - Math.round(cents)) > 1e-4) return refuse('has more than two decimals.');
    return sign * Math.round(cents) || 0;
  };
}
