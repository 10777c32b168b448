import type { BatchReply, Delta, KeyedCall, SyncedCollection } from '@crm/domain';
import {
  answering,
  faults,
  pagesOf,
  type Answer,
  type Sent,
  type Transport,
} from '../../apps/mobile/test/node/support';
import type { Person } from './office';
import type { InFlight, World } from './world';

/** The field by which a record is a rep's own. Stated here apart from the product's rules. */
const OWNERS: Partial<Record<SyncedCollection, string>> = {
  customers: 'assignedRepId',
  visits: 'repId',
  tasks: 'assigneeId',
  campaignSends: 'repId',
  alerts: 'memberId',
};

function checkSight(world: World, reader: Person, { records }: Delta) {
  for (const [collection, rows] of Object.entries<any[]>(records)) {
    const owner = reader.role === 'rep' && OWNERS[collection as SyncedCollection];
    for (const row of rows) {
      const foreign = row.dealershipId && row.dealershipId !== world.office.dealershipId;
      if (foreign || (owner && row[owner] !== reader.id)) {
        world.violations.push(`leak: ${reader.name} was sent ${collection} ${row.id}`);
      }
    }
  }
}

function watchBatch(world: World, sender: Person, calls: KeyedCall[], { results }: BatchReply) {
  const { journal } = world;
  results.forEach(({ status, body, changes }, index) => {
    const { key, method, path } = calls[index]!;
    const author = journal.authors.get(key) ?? sender;
    if (author !== sender) {
      world.violations.push(`leak: ${author.name}’s write was sent as ${sender.name}`);
    }
    world.options.trace?.(`    ${status} ${method} ${path} ${JSON.stringify(calls[index]!.body)}`);
    if (changes) return checkSight(world, sender, changes);
    const { code, visitId } = body as { code: string; visitId?: string };
    if (status >= 500) world.violations.push(`server error: ${method} ${path}`);
    if (visitId) journal.heldBy.add(visitId);
    else journal.everRefused.add(key);
    world.note(visitId ? 'check-in held' : 'write refused', code);
  });
}

/** Takes a request to the server, and checks what comes back. */
export function deliveryIn(world: World): Transport {
  return async (request) => {
    const calls: KeyedCall[] | undefined = request.body?.calls;
    const rekeyed = world.options.withoutIdempotency &&
      calls && { calls: calls.map((call) => ({ ...call, key: world.random.uuid() })) };
    const answer = await world.backend.send({ ...request, body: rekeyed || request.body });
    if (answer.status >= 500) world.violations.push(`server error: ${request.path}`);
    if (answer.status === 401) world.note('token refused');
    if (answer.status >= 300 || answer.text === '') return answer;

    const reply = JSON.parse(answer.text);
    if (reply.accessToken) {
      const person = world.office.people.find(({ id }) => id === reply.member.id)!;
      world.bearers.set(`Bearer ${reply.accessToken}`, person);
    }
    const sender = world.bearers.get(request.headers.authorization ?? '')!;
    if (request.path === '/sync') checkSight(world, sender, reply);
    if (calls) watchBatch(world, sender, calls, reply);
    return answer;
  };
}

type Passage = (flight: InFlight, deliver: Transport, world: World) => Promise<Answer>;

const plainly =
  (fault: (request: Sent, deliver: Transport) => Promise<Answer>): Passage =>
  ({ request }, deliver) =>
    fault(request, deliver);

/** The server gets through only some of a batch's calls. */
async function deliverPart({ request }: InFlight, deliver: Transport, { random }: World) {
  const calls = request.body.calls.slice(0, random.below(request.body.calls.length));
  const answer = await deliver({ ...request, body: { calls } });
  return { answer, count: calls.length };
}

/** What can befall a request, on which paths, and how often. */
export const NETWORK_FAULTS: Record<string, { on?: string; weight: number; pass: Passage }> = {
  'lost request': { weight: 3, pass: plainly(faults.lostRequest) },
  'lost reply': { weight: 5, pass: plainly(faults.lostReply) },
  'lost refresh reply': { on: '/auth/refresh', weight: 20, pass: plainly(faults.lostReply) },
  duplicate: { weight: 2, pass: plainly(faults.duplicate) },
  'racing duplicate': {
    on: '/batch',
    weight: 3,
    pass: async ({ request }, deliver) => {
      const [first] = await Promise.allSettled([deliver(request), deliver(request)]);
      return first.status === 'fulfilled' ? first.value : faults.lostRequest();
    },
  },
  'timeout, then late arrival': {
    weight: 3,
    pass(flight, _, world) {
      world.stragglers.push(flight);
      return faults.lostRequest();
    },
  },
  '5xx before the write': { weight: 2, pass: plainly(answering(503)) },
  '5xx after the write': {
    weight: 2,
    pass: ({ request }, deliver) => deliver(request).then(() => answering(504)(request, deliver)),
  },
  '5xx within a batch': {
    on: '/batch',
    weight: 3,
    async pass(...given) {
      const { answer, count } = await deliverPart(...given);
      const { results } = JSON.parse(answer.text) as Partial<BatchReply>;
      if (!results || results.filter(({ changes }) => changes).length < count) return answer;
      const failure = { status: 500, body: { code: 'server_error', message: 'Error 500' } };
      return { ...answer, text: JSON.stringify({ results: [...results, failure] }) };
    },
  },
  'crash within a batch': {
    on: '/batch',
    weight: 3,
    pass: (...given) => deliverPart(...given).then(faults.lostRequest),
  },
  '429': { weight: 2, pass: plainly(answering(429, { 'retry-after': '20' })) },
  'Wi-Fi login page': { weight: 2, pass: faults.wifiLogin },
  'token expired early': {
    weight: 2,
    pass: ({ request }, deliver) =>
      deliver({ ...request, headers: { ...request.headers, authorization: 'Bearer expired' } }),
  },
  'small pages': { on: '/sync', weight: 8, pass: plainly(pagesOf(3)) },
};

/** Moves one request or reply along. With `slowly`, the reply is then on its way back. */
export async function carry(world: World, flight: InFlight, fault?: string, slowly = false) {
  const { handset, request } = flight;
  world.inFlight.splice(world.inFlight.indexOf(flight), 1);
  if (flight.answer) return flight.finish(flight.answer);

  if (fault) world.note(fault);
  world.options.trace?.(`  ${handset.name} → ${request.path}${slowly ? ' (slow reply)' : ''}`);
  const deliver = deliveryIn(world);
  const passing = fault ? NETWORK_FAULTS[fault]!.pass(flight, deliver, world) : deliver(request);
  const answer = await passing.catch(() => undefined);
  if (answer && slowly) world.inFlight.push({ ...flight, answer });
  else flight.finish(answer);
}
