export const IMPORT_MAX_BYTES = 10_000_000;

export interface RejectedRow {
  /** In the file, counted from 1. */
  line: number;
  reason: string;
}

/** The reply to an import. Each row of the file is either imported or rejected. */
export interface ImportResult {
  imported: number;
  rejected: number;
  rejectedRows: RejectedRow[];
  /** The imported rows by what they did: these four add up to `imported`. */
  added: number;
  updated: number;
  unchanged: number;
  /** Rows that a later row of the same file repeats. */
  repeated: number;
}
