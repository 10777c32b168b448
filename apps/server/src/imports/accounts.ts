import { quoted, Unreadable } from './rejections';

/** Refuses an account number that is blank, or that a spreadsheet has damaged. */
export function readAccountNo(cell: string | undefined): string | Unreadable {
  if (cell === undefined) return new Unreadable('The account number is blank.');
  if (!/^\d([.,]\d+)?E\+\d+$/i.test(cell)) return cell;
  return new Unreadable(
    `Account number ${quoted(cell)} was shortened by a spreadsheet. Format the column as text.`,
  );
}
