import { execFileSync } from 'node:child_process';
import { appendFileSync, chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findProgram } from './find-program';
import { freePort } from './free-port';

export type Postgres = { url: string; stop: () => Promise<void> };

/** Debian and Ubuntu keep PostgreSQL's programs off PATH. */
function debianFolders(): string[] {
  const home = '/usr/lib/postgresql';
  return existsSync(home) ? readdirSync(home).map((version) => `${home}/${version}/bin`) : [];
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']).toString());
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * The server named by TEST_DATABASE_URL, or else a throw-away one on loopback.
 * Benchmarks want it `durable`; tests run faster without flushing each commit.
 */
export async function providePostgres({ durable }: { durable: boolean }): Promise<Postgres> {
  const given = process.env.TEST_DATABASE_URL;
  if (given) return { url: given, stop: async () => {} };

  const pgCtl = findProgram(['pg_ctl'], debianFolders());
  if (!pgCtl)
    throw new Error('Install PostgreSQL, or set TEST_DATABASE_URL to a server for tests.');

  const folder = mkdtempSync(path.join(tmpdir(), 'crm-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const control = (...args: string[]): void => {
    execFileSync(pgCtl, [...args, '--silent', '--pgdata', folder], {
      ...user,
      cwd: tmpdir(),
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  };

  const port = await freePort();
  control('initdb', '-o', '--username=crm --auth=trust --encoding=UTF8 --locale=C --no-sync');
  appendFileSync(
    path.join(folder, 'postgresql.conf'),
    `port = ${port}
     listen_addresses = '127.0.0.1'
     unix_socket_directories = ''
     max_connections = 200
     fsync = ${durable ? 'on' : 'off'}\n`,
  );
  control('start', '--wait', '--log', path.join(folder, 'server.log'));

  // pg_ctl detaches the server, which would otherwise outlive a Ctrl-C.
  const stop = (): void => {
    if (!existsSync(folder)) return;
    control('stop', '--mode', 'immediate');
    rmSync(folder, { recursive: true });
  };
  process.once('exit', stop);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

  return { url: `postgres://crm@127.0.0.1:${port}/postgres`, stop: async () => stop() };
}
