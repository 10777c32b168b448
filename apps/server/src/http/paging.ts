import { field, invalid, LIMITS, type Page } from '@crm/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { number, type AnyObject, type Schema } from 'yup';

const DEFAULT_PAGE_SIZE = 100;

export function limitField(usual: number, max: number): Schema<number, AnyObject, number, 'd'> {
  const range = `Limit must be a whole number from 1 to ${max}`;
  return number()
    .typeError(range)
    .integer(range)
    .min(1, range)
    .max(max, range)
    .defined()
    .default(usual);
}

export const pagingFields = {
  limit: limitField(DEFAULT_PAGE_SIZE, LIMITS.pageSize),
  cursor: field.text('Cursor', 2000),
};

export function encodeCursor(parts: readonly unknown[]): string {
  return Buffer.from(JSON.stringify(parts)).toString('base64url');
}

/** The parts of a cursor, or none if it is not one. Text parts are safe to send to a database. */
export function decodeCursor(cursor: string): unknown[] {
  try {
    const parts: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const holdsNul = (part: unknown): boolean => typeof part === 'string' && part.includes('\0');
    return Array.isArray(parts) && !parts.some(holdsNul) ? parts : [];
  } catch {
    return [];
  }
}

export interface Listing<Item> {
  /** A sort value, then a unique tie-breaker, both text. */
  order: [RawBuilder<unknown>, RawBuilder<unknown>];
  descending: boolean;
  placeOf(item: Item): [string, string];
  /** Fetches the rows that meet `condition`, ending its query with `tail`. */
  fetch(condition: RawBuilder<SqlBool>, tail: RawBuilder<unknown>): Promise<Item[]>;
}

/** One page by keyset, so that writes between pages neither skip nor repeat other rows. */
export async function listPage<Item>(
  { limit, cursor }: { limit: number; cursor?: string },
  { order: [value, id], descending, placeOf, fetch }: Listing<Item>,
): Promise<Page<Item>> {
  let condition = sql<SqlBool>`true`;
  if (cursor) {
    const [lastValue, lastId] = decodeCursor(cursor);
    if (typeof lastValue !== 'string' || typeof lastId !== 'string') {
      throw invalid('cursor', 'Cursor must be the "next" of an earlier page');
    }
    condition = sql`(${value}, ${id}) ${sql.raw(descending ? '<' : '>')} (${lastValue}, ${lastId})`;
  }
  const direction = sql.raw(descending ? 'desc' : 'asc');
  const tail = sql`order by ${value} ${direction}, ${id} ${direction} limit ${limit + 1}`;
  const found = await fetch(condition, tail);
  const items = found.slice(0, limit);
  const last = found.length > limit ? items.at(-1) : undefined;
  return { items, next: last ? encodeCursor(placeOf(last)) : null };
}
