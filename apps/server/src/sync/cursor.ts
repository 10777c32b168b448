import type { MemberCaller } from '../auth/caller';
import { digest } from '../auth/tokens';
import { decodeCursor, encodeCursor } from '../http/paging';

/** `since` of a fresh download: before every row. */
export const BEGINNING = -1;

/** The last row sent from one source. */
export interface Place {
  seq: number;
  id: string;
}

/** A pull in progress. It passes through each source once, sending what changed after `since`. */
export interface Pull {
  since: number;
  /** The counter when the pull began, which is where the next one starts. */
  upTo: number;
  source: number;
  after?: Place;
}

/**
 * A cursor is good only for the member, role and database that it was made for. The version also
 * tells of a role held between two pulls, under which a write's reply may have shown more.
 */
function holderOf({ member, feed }: MemberCaller): string {
  return digest(`${feed.epoch} ${member.id} ${member.role} ${member.version}`).slice(0, 16);
}

export function cursorAfter(caller: MemberCaller, seq: number): string {
  return encodeCursor([holderOf(caller), seq]);
}

export function cursorWithin(caller: MemberCaller, { since, upTo, source, after }: Pull): string {
  return encodeCursor([holderOf(caller), since, upTo, source, after?.seq, after?.id]);
}

/** The pull that a cursor starts or continues, or none if only a fresh download will do. */
export function pullFrom(caller: MemberCaller, cursor = ''): Pull | undefined {
  const [holder, since, upTo = caller.feed.seq, source = 0, seq, id] = decodeCursor(cursor);
  const reached = (count: unknown): count is number =>
    Number.isSafeInteger(count) && (count as number) <= caller.feed.seq;
  if (holder !== holderOf(caller) || !reached(since) || !reached(upTo)) return undefined;
  if (!Number.isSafeInteger(source) || (source as number) < 0) return undefined;
  const placed = Number.isSafeInteger(seq) && typeof id === 'string';
  return {
    since,
    upTo,
    source: source as number,
    after: placed ? { seq: seq as number, id } : undefined,
  };
}
