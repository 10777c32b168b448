import { invalid, Refusal, type ImportResult, type RejectedRow } from '@crm/domain';

const QUOTED_CHARACTERS = 40;

/** Why a cell cannot be read. Returned rather than thrown, as a file may hold thousands. */
export class Unreadable {
  constructor(readonly reason: string) {}
}

/** Refuses the whole file. */
export function fileRefusal(message: string): Refusal {
  return invalid('file', message);
}

/** A cell's text, for a message. */
export function quoted(cell: string): string {
  return `"${cell.length > QUOTED_CHARACTERS ? `${cell.slice(0, QUOTED_CHARACTERS)}…` : cell}"`;
}

export type ImportCounts = Pick<ImportResult, 'added' | 'updated' | 'unchanged' | 'repeated'>;

export function importResult(counts: ImportCounts, rejectedRows: RejectedRow[]): ImportResult {
  return {
    imported: counts.added + counts.updated + counts.unchanged + counts.repeated,
    rejected: rejectedRows.length,
    ...counts,
    rejectedRows: rejectedRows.toSorted((a, b) => a.line - b.line),
  };
}
