import { conflict, field, parse, Refusal } from '@crm/domain';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { object } from 'yup';
import { digest } from '../auth/tokens';
import type { Db, Tables } from '../db/tables';
import { template } from '../db/template';
import type { Services } from '../services';

export const idempotencyKey = field.filledText('Idempotency-Key', 200);

const keyHeader = object({ 'idempotency-key': idempotencyKey });

/** A write as it was sent; `path` hangs from `/api`. */
export interface SentWrite {
  key?: string;
  method: string;
  path: string;
  body?: unknown;
}

export function sentWrite(request: FastifyRequest): SentWrite {
  return {
    key: parse(keyHeader, request.headers)['idempotency-key'],
    method: request.method,
    path: request.url.replace(/^\/api|\?.*/g, ''),
    body: request.body,
  };
}

function inKeyOrder(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

function fingerprintOf({ method, path, body }: SentWrite): string {
  try {
    return digest(JSON.stringify([method, path, body ?? {}], inKeyOrder));
  } catch {
    throw new Refusal(400, { code: 'invalid', message: 'The body is nested too deeply' });
  }
}

type KeyRow = Tables['idempotencyKeys'];

const selectKey = template<Pick<KeyRow, 'fingerprint' | 'memo'>, Pick<KeyRow, 'userId' | 'key'>>(
  ({ userId, key }) =>
    sql`select fingerprint, memo from "idempotencyKeys" where "userId" = ${userId} and key = ${key}`,
);

const insertKey = template<never, KeyRow>(
  ({ userId, key, fingerprint, memo, createdAt }) => sql`
    insert into "idempotencyKeys" ("userId", key, fingerprint, memo, "createdAt")
    values (${userId}, ${key}, ${fingerprint}, ${memo}, ${createdAt})`,
);

/** The memo stored under the write's key, if it has a key and has run before. */
export async function earlierRun<Memo>(
  db: Db,
  userId: string,
  sent: SentWrite,
): Promise<{ memo: Memo } | undefined> {
  if (sent.key === undefined) return undefined;
  const [stored] = await selectKey(db, { userId, key: sent.key });
  if (stored && stored.fingerprint !== fingerprintOf(sent)) {
    throw conflict('key_reused', 'This Idempotency-Key was already used for another request');
  }
  return stored && { memo: JSON.parse(stored.memo) as Memo };
}

/**
 * Runs `write` in a transaction that also stores the key, with the memo that `write` returns.
 * If the key is stored already, nothing runs and the first run's memo comes back.
 */
export async function writeOnce<Memo>(
  { db, now }: Services,
  userId: string,
  sent: SentWrite,
  write: (trx: Db) => Promise<Memo>,
): Promise<Memo> {
  const { key } = sent;
  if (key === undefined) return db.transaction().execute(write);

  const fingerprint = fingerprintOf(sent);
  const firstRun = (): Promise<{ memo: Memo } | undefined> => earlierRun(db, userId, sent);
  const earlier = await firstRun();
  if (earlier) return earlier.memo;
  try {
    return await db.transaction().execute(async (trx) => {
      const memo = await write(trx);
      const stored = JSON.stringify(memo ?? null);
      await insertKey(trx, { userId, key, fingerprint, memo: stored, createdAt: now() });
      return memo;
    });
  } catch (error) {
    // A duplicate that raced this one and won makes it fail, by a rule or by the key itself.
    const winner = await firstRun();
    if (winner) return winner.memo;
    throw error;
  }
}
