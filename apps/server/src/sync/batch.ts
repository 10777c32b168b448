import { setImmediate } from 'node:timers/promises';
import { field, LIMITS, type BatchReply, type CallResult, type KeyedCall } from '@crm/domain';
import type { FastifyBaseLogger } from 'fastify';
import { array, mixed, object } from 'yup';
import type { MemberCaller } from '../auth/caller';
import { failureOf } from '../http/errors';
import { idempotencyKey } from '../http/idempotency';
import { bodyOf, changesOf, performCall } from '../records/calls';
import type { Services } from '../services';

const keyedCall = object({
  key: idempotencyKey.required('Each call needs a key'),
  method: field.choice('Method', ['POST', 'PATCH', 'DELETE']).required(),
  path: field.requiredText('Path', 200),
  // Judged by the call's command, so that a bad body refuses that call and not the whole batch.
  body: mixed().nullable(),
})
  .typeError('Each call must be an object')
  .required();

export const batchSchema = object({
  calls: array(keyedCall)
    .typeError('Calls must be a list')
    .max(LIMITS.batchCalls, `A batch holds at most ${LIMITS.batchCalls} calls`)
    .required('Calls must be a list'),
});

export async function runBatch(
  services: Services,
  caller: MemberCaller,
  calls: KeyedCall[],
  log: FastifyBaseLogger,
): Promise<BatchReply> {
  const results: CallResult[] = [];
  for (const call of calls) {
    try {
      const done = await performCall(services, caller, call);
      const body = (await bodyOf(services.db, done)) ?? null;
      results.push({ status: done.status, body, changes: await changesOf(services.db, done) });
    } catch (error) {
      results.push(failureOf(error, log));
      break;
    }
    // SQLite's calls never wait, so without this a long batch would hold up every other request.
    await setImmediate();
  }
  return { results };
}
