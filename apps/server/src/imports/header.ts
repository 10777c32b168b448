import { parse, type Options } from 'csv-parse/sync';
import type { Layout } from './columns';
import { fileRefusal, quoted } from './rejections';

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down the header may stand, below titles and empty rows. */
const SEARCHED = { rows: 50, characters: 20_000 };

export const CSV_OPTIONS = {
  record_delimiter: '\n',
  relax_column_count: true,
  // An inch mark within a cell is text.
  relax_quotes: true,
} satisfies Options;

export interface Header<Name extends string> {
  delimiter: string;
  /** Counted from 1. */
  line: number;
  cells: string[];
  /** Where each column that the file has stands. */
  positions: [Name, number][];
}

/** A quoted cell may hold line breaks. */
export function linesIn(cells: readonly string[]): number {
  let lines = 1;
  for (const cell of cells) if (cell.includes('\n')) lines += cell.split('\n').length - 1;
  return lines;
}

/** "Account No.", "ACCOUNT_NO" and "Account #" come out alike, as do "Amount" and "Amount (USD)". */
function headingKey(cell: string): string {
  return cell
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?<=\w\s?)\([^()]*\)/g, '')
    .replace('#', 'no')
    .replace(/[^a-z\d]/g, '');
}

function candidatesFor(headings: readonly string[], keys: string[]): number[] {
  const among = (wanted: readonly string[]): number[] =>
    keys.flatMap((key, position) => (wanted.includes(key) ? [position] : []));
  const own = among(headings.slice(0, 1));
  return own.length > 0 ? own : among(headings);
}

type Match<Name extends string> = Omit<Header<Name>, 'positions'> & { found: [Name, number[]][] };

function* matchesIn<Name extends string>(
  text: string,
  { headings }: Layout<Name>,
): Generator<Match<Name>> {
  const names = Object.keys(headings) as Name[];
  for (const delimiter of DELIMITERS) {
    const options = { ...CSV_OPTIONS, delimiter, to: SEARCHED.rows, skip_records_with_error: true };
    let line = 1;
    for (const cells of parse(text.slice(0, SEARCHED.characters), options)) {
      const keys = cells.map(headingKey);
      const found = names
        .map((name): [Name, number[]] => [name, candidatesFor(headings[name], keys)])
        .filter(([, positions]) => positions.length > 0);
      yield { delimiter, line, cells, found };
      line += linesIn(cells);
    }
  }
}

/** The row, and the delimiter, under which most of the layout's columns appear. */
export function findHeader<Name extends string>(text: string, layout: Layout<Name>): Header<Name> {
  let best: Match<Name> | undefined;
  for (const match of matchesIn(text, layout)) {
    if (match.found.length > (best?.found.length ?? 0)) best = match;
  }
  if (!best) {
    const columns = Object.keys(layout.headings).join(', ');
    throw fileRefusal(
      `The file has no header row. Add a first row that names its columns: ${columns}.`,
    );
  }

  const { found, ...header } = best;
  const missing = layout.required.filter((name) => !found.some(([has]) => has === name));
  if (missing.length > 0) {
    throw fileRefusal(
      `The header on line ${header.line} has no ${missing.join(' or ')} column. Add or rename one, and import the file again.`,
    );
  }
  const positions = found.map(([name, [position = 0, rival]]): [Name, number] => {
    if (rival === undefined) return [name, position];
    const both = [position, rival].map((each) => quoted(header.cells[each] ?? '')).join(' and ');
    throw fileRefusal(`Both ${both} could be the ${name} column. Name only the right one ${name}.`);
  });
  return { ...header, positions };
}
