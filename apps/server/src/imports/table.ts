import { pipeline } from 'node:stream/promises';
import { LIMITS, Refusal, type RejectedRow } from '@crm/domain';
import { CsvError, parse } from 'csv-parse';
import type { Layout } from './columns';
import { decodeFile } from './decode';
import { CSV_OPTIONS, findHeader, linesIn, type Header } from './header';
import { fileRefusal } from './rejections';
import { Turn } from './turns';

const PIECE_BYTES = 1024;
const MAX_ROW_BYTES = 100_000;
/** Empty rows are free, up to a point. */
const MAX_LINES = 5 * LIMITS.importRows;

/** A cell is missing where it is blank, or where the file has no such column. */
export type Cells<Name extends string> = Partial<Record<Name, string>>;

export interface Row<Name extends string> {
  line: number;
  cells: Cells<Name>;
}

export interface Table<Name extends string> {
  delimiter: string;
  rows: Row<Name>[];
  /** Those whose cells do not line up with the header. */
  rejectedRows: RejectedRow[];
}

interface RawRow {
  line: number;
  cells: string[];
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

function tidy(cell: string): string {
  // ="0123" is how an export keeps a spreadsheet from dropping the zero.
  const text = cell.trim().replace(/^="(.*)"$/, '$1');
  return text
    .replace(/\u200b|\ufeff/g, '')
    .replace(/\s/g, ' ')
    .trim();
}

function tooManyRows(): Refusal {
  const message = `The file has more than ${LIMITS.importRows.toLocaleString('en-US')} rows, so nothing was imported. Split it into smaller files.`;
  return new Refusal(413, { code: 'too_many_rows', message, fields: { file: message } });
}

function unclosedQuote(line: number): Refusal {
  return fileRefusal(
    `A quotation mark on line ${line} is never closed, so nothing was imported. Close or remove it.`,
  );
}

function overlongRow(line: number): Refusal {
  return fileRefusal(
    `The row on line ${line} is too long, so nothing was imported. Look for a quotation mark that is never closed.`,
  );
}

/** A spreadsheet may save a million empty rows below the last filled one. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && ' \t\r\n,;|'.includes(text.charAt(end - 1))) end--;
  const lineEnd = text.slice(end).search(/[\r\n]/);
  return lineEnd < 0 ? text : text.slice(0, end + lineEnd);
}

async function* piecesOf(text: string): AsyncGenerator<Buffer> {
  const bytes = Buffer.from(text);
  const turn = new Turn();
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    if (turn.isOver) await turn.next();
    yield bytes.subarray(start, start + PIECE_BYTES);
  }
}

/** The rows below the header, without the empty ones and the header's repeats on later pages. */
async function rowsUnder(header: Header<string>, text: string): Promise<RawRow[]> {
  const rows: RawRow[] = [];
  const titles = text.split('\n', header.line - 1);
  const body = text.slice(titles.reduce((length, title) => length + title.length + 1, 0));
  let line = header.line;

  const parser = parse({
    ...CSV_OPTIONS,
    delimiter: header.delimiter,
    max_record_size: MAX_ROW_BYTES,
  });
  parser.on('data', (cells: string[]) => {
    const isHeader = header.cells.every((heading, position) => heading === cells[position]);
    if (!isHeader && cells.some(isFilled)) rows.push({ line, cells });
    if (rows.length > LIMITS.importRows || line > MAX_LINES) parser.destroy(tooManyRows());
    // An open quote that ran on to a later row's quote has swallowed the rows between.
    if (cells.some((cell) => cell.startsWith('"') && cell.includes('\n'))) {
      parser.destroy(unclosedQuote(line));
    }
    line += linesIn(cells);
  });
  await pipeline(piecesOf(body), parser).catch((error: unknown) => {
    if (!(error instanceof CsvError)) throw error;
    throw error.code === 'CSV_MAX_RECORD_SIZE' ? overlongRow(line) : unclosedQuote(line);
  });
  return rows;
}

/** Cells past the last heading mean that an unquoted delimiter has split one, as in 1,234.50. */
function spillTest({ cells: headings }: Header<string>, rows: RawRow[]): (row: RawRow) => boolean {
  const named = headings.findLastIndex(isFilled) + 1;
  // Some exports end every row but the header with a delimiter.
  const shortest = Math.min(...rows.map(({ cells }) => cells.length));
  const widest = Math.max(headings.length, shortest);
  return ({ cells }) => cells.length > widest || cells.slice(named).some(isFilled);
}

/** A file's rows by column name. Refuses a file that cannot be read as a whole. */
export async function readTable<Name extends string>(
  bytes: Buffer,
  layout: Layout<Name>,
): Promise<Table<Name>> {
  const text = withoutEmptyEnd(await decodeFile(bytes)).replace(/\r\n?/g, '\n');
  if (!isFilled(text)) throw fileRefusal('The file is empty.');
  const header = findHeader(text, layout);
  const rawRows = await rowsUnder(header, text);
  if (rawRows.length === 0) throw fileRefusal('The file has no rows below its header.');

  const { delimiter, positions } = header;
  const table: Table<Name> = { delimiter, rows: [], rejectedRows: [] };
  const spills = spillTest(header, rawRows);
  const turn = new Turn();
  for (const raw of rawRows) {
    if (turn.isOver) await turn.next();
    if (spills(raw)) {
      const reason = `The row has more cells than the header. Put quotation marks around any value that holds ${JSON.stringify(delimiter)}.`;
      table.rejectedRows.push({ line: raw.line, reason });
      continue;
    }
    const cells: Cells<Name> = {};
    for (const [name, position] of positions) {
      const cell = tidy(raw.cells[position] ?? '');
      if (cell) cells[name] = cell;
    }
    table.rows.push({ line: raw.line, cells });
  }
  return table;
}
