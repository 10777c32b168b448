import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIMITS } from '@crm/domain';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { violationRefusal } from '../src/db/violations';
import { clientOf, createTeam, ON_POSTGRES, serverForFile, type Team } from './harness';

const BUNDLE = `/js/entry-${'0a'.repeat(16)}.js`;
const webDir = mkdtempSync(join(tmpdir(), 'crm-web-'));
mkdirSync(join(webDir, 'js'));
writeFileSync(join(webDir, 'index.html'), '<title>App</title>');
writeFileSync(join(webDir, BUNDLE), 'start();'.repeat(1000));
afterAll(() => rmSync(webDir, { recursive: true }));

const server = serverForFile({ webDir });
let team: Team;
beforeAll(async () => void (team = await createTeam(server)));

describe('the web app', () => {
  test.each(['/', '/visits/7?from=a.b', '/apiary'])(
    'is served at %s, and always revalidated',
    async (path) => {
      const reply = await fetch(server.url + path);
      expect([reply.status, await reply.text()]).toEqual([200, '<title>App</title>']);
      expect(reply.headers.get('cache-control')).toBe('no-cache');
    },
  );

  test('has its hashed files compressed and cached for good', async () => {
    const { headers } = await fetch(server.url + BUNDLE, {
      headers: { 'accept-encoding': 'gzip' },
    });
    expect(headers.get('cache-control')).toContain('immutable');
    expect(headers.get('content-encoding')).toBe('gzip');
  });

  test.each(['/js/gone.js', '/api', '/api/nothing'])('does not stand in for %s', async (path) => {
    const reply = await fetch(server.url + path);
    expect([reply.status, (await reply.json()).code]).toEqual([404, 'not_found']);
  });
});

describe('every error has a code and a message', () => {
  const deep = `{"a":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
  test.each([
    ['malformed JSON', '/tasks', 'application/json', '{"title":', 400],
    ['no body', '/tasks', 'application/json', '', 400],
    ['a list for a body', '/tasks', 'application/json', '[]', 400],
    ['a prototype key', '/tasks', 'application/json', '{"__proto__":{}}', 400],
    ['endless nesting', '/tasks', 'application/json', deep, 400],
    ['another media type', '/tasks', 'application/xml', '<task/>', 400],
    ['too long a body', '/tasks', 'application/json', `"${'x'.repeat(LIMITS.bodyBytes)}"`, 413],
    ['a broken form', '/files', 'multipart/form-data; boundary=x', '--x\r\nbroken', 400],
    ['a malformed path', '/members/%zz/reset-code', 'application/json', '{}', 400],
  ])('%s', async (_, path, type, payload, status) => {
    const headers = {
      authorization: `Bearer ${team.manager.accessToken}`,
      'content-type': type,
      'idempotency-key': 'k',
    };
    const reply = await server.app.inject({ method: 'POST', url: `/api${path}`, headers, payload });
    expect(reply.statusCode).toBe(status);
    expect(reply.json()).toEqual({
      code: expect.stringMatching(/^[a-z_]+$/),
      message: expect.any(String),
    });
  });
});

describe('the database', () => {
  test('keeps records, sign-ins, keys and cursors across a restart', async () => {
    const path = `/visits/${(await team.addVisit(await team.createCustomer())).id}`;
    const checkIn = () => team.rep.patch(path, { status: 'in_progress', notes: 'Kept' }, 'k');
    const visit = await checkIn();
    const { cursor } = await team.rep.get('/sync');
    await server.restart();
    expect(await clientOf(server).get('/health')).toEqual({ status: 'ok' });
    expect(await checkIn()).toEqual(visit);
    expect(await team.rep.get(`/sync?cursor=${cursor}`)).toMatchObject({ cursor, reset: false });
  });

  test('itself refuses what the rules do, in words that become a conflict', async () => {
    const customer = await team.createCustomer();
    const visit = await team.addVisit(customer, { repId: team.manager.id });
    await team.addVisit(await team.createCustomer({ accountNo: 'taken' }), {
      repId: team.manager.id,
    });
    const codes = [];
    for (const breach of [
      sql`update customers set "accountKey" = 'taken' where id = ${customer.id}`,
      sql`update visits set status = 'in_progress' where "repId" = ${visit.repId}`,
      sql`delete from customers where id = ${customer.id}`,
    ]) {
      const error = await server.db
        .transaction()
        .execute((trx) => breach.execute(trx))
        .catch((failure) => failure);
      codes.push(violationRefusal(error)?.body.code);
    }
    expect(codes).toEqual(['account_no_taken', 'visit_in_progress', 'in_use']);
  });

  test.skipIf(ON_POSTGRES)('flushes each commit', async () => {
    expect((await sql`pragma synchronous`.execute(server.db)).rows).toEqual([{ synchronous: 2 }]);
  });
});
