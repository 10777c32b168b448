import type { Instant } from '@crm/domain';
import type { Tokens } from './auth/tokens';
import type { Db } from './db/tables';

/** What every route works with. */
export interface Services {
  db: Db;
  tokens: Tokens;
  now(): Instant;
}
