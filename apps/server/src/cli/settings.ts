import { isIP } from 'node:net';
import { resolve } from 'node:path';
import type { DatabasePlace } from '../db/open';

const LOG_LEVELS = ['error', 'warn', 'info', 'silent'];
const NAMED_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

export interface Settings extends DatabasePlace {
  host: string;
  port: number;
  trustProxy: string[];
  logLevel: string;
}

function portFrom(text: string): number {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new Error(`PORT must be a number from 0 to 65535, not "${text}".`);
}

function databaseUrlFrom(text: string): string {
  if (/^postgres(ql)?:\/\//.test(text) && URL.canParse(text)) return text;
  // It may hold a password, so it is not repeated.
  throw new Error('DATABASE_URL must look like postgres://user:password@host:5432/database.');
}

function isNetwork(text: string): boolean {
  const [, address = '', prefix] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const version = isIP(address);
  return version !== 0 && Number(prefix ?? 0) <= (version === 4 ? 32 : 128);
}

function proxiesFrom(text: string): string[] {
  const proxies = text.split(',').map((proxy) => proxy.trim());
  const wrong = proxies.find((proxy) => !NAMED_NETWORKS.includes(proxy) && !isNetwork(proxy));
  if (wrong === undefined) return proxies;
  throw new Error(
    `TRUST_PROXY must list your proxies' addresses, such as "loopback" or "10.0.0.0/24", not "${wrong}".`,
  );
}

function logLevelFrom(text: string): string {
  if (LOG_LEVELS.includes(text)) return text;
  throw new Error(`LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}, not "${text}".`);
}

/** An empty setting counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const { HOST, PORT, DATA_DIR, DATABASE_URL, TRUST_PROXY, LOG_LEVEL } = env;
  return {
    host: HOST || '127.0.0.1',
    port: portFrom(PORT || '3000'),
    dataDir: resolve(DATA_DIR || 'data'),
    databaseUrl: DATABASE_URL ? databaseUrlFrom(DATABASE_URL) : undefined,
    trustProxy: TRUST_PROXY ? proxiesFrom(TRUST_PROXY) : [],
    logLevel: logLevelFrom(LOG_LEVEL || 'warn'),
  };
}
