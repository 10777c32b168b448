import { createHash, createHmac, randomBytes } from 'node:crypto';
import { CODE_ALPHABET, type Instant } from '@crm/domain';
import jwt from '@fastify/jwt';
import type { FastifyInstance } from 'fastify';
import type { Db } from '../db/tables';

const DEFAULT_ACCESS_SECONDS = 15 * 60;
const REMEMBERED_TOKENS = 2000;

interface Claims {
  sid: string;
  exp: number;
}

export interface Tokens {
  accessSeconds: number;
  accessToken(sessionId: string, now: Instant): string;
  /** The session that an access token stands for, unless it is forged or has expired. */
  sessionOf(accessToken: string, now: Instant): string | undefined;
  /** Bytes that only this server can compute from `seed`, and always the same ones. */
  derive(purpose: 'refresh' | 'reset', seed: string): Buffer;
}

export function randomSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function digest(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('base64url');
}

/** A code to read out, from 4 bytes of `entropy` for each character. */
export function spokenCode(entropy: Buffer, length: number): string {
  const character = (_: unknown, at: number): string =>
    CODE_ALPHABET.charAt(entropy.readUInt32BE(at * 4) % CODE_ALPHABET.length);
  return Array.from({ length }, character).join('');
}

/** Made at the first start and kept in the database, so every process on it shares the key. */
async function signingKey(db: Db): Promise<string> {
  await db
    .insertInto('secrets')
    .values({ name: 'signingKey', value: randomSecret() })
    .onConflict((existing) => existing.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'signingKey')
    .executeTakeFirstOrThrow();
  return value;
}

export async function setUpTokens(
  app: FastifyInstance,
  db: Db,
  accessSeconds = DEFAULT_ACCESS_SECONDS,
): Promise<Tokens> {
  const secret = await signingKey(db);
  // Expiry is checked below, against the server's own clock.
  await app.register(jwt, { secret, verify: { algorithms: ['HS256'], ignoreExpiration: true } });

  // Only signatures are remembered. Whether the sign-in still stands is asked on every request.
  const verified = new Map<string, Claims>();
  function claimsOf(accessToken: string): Claims {
    if (verified.size >= REMEMBERED_TOKENS) verified.clear();
    const claims = verified.get(accessToken) ?? app.jwt.verify<Claims>(accessToken);
    verified.set(accessToken, claims);
    return claims;
  }

  return {
    accessSeconds,
    accessToken: (sid, now) =>
      app.jwt.sign({ sid, exp: Math.ceil(Date.parse(now) / 1000) + accessSeconds }),
    sessionOf(accessToken, now) {
      try {
        const { sid, exp } = claimsOf(accessToken);
        return Date.parse(now) < exp * 1000 ? sid : undefined;
      } catch {
        return undefined;
      }
    },
    derive: (purpose, seed) => createHmac('sha256', secret).update(`${purpose} ${seed}`).digest(),
  };
}
