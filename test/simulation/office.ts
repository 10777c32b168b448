import { hash } from '@node-rs/argon2';
import { callFor, commands, type Call, type Role } from '@crm/domain';
import type { Backend } from './backend';
import type { Random } from './random';

export const PASSWORD = 'brake pads and rotors';
const TRIES = 20;

// Argon2 at its cheapest, so that the real sign-in costs next to nothing.
const passwordHash = hash(PASSWORD, { memoryCost: 8, timeCost: 1 });

export interface Person {
  name: string;
  id: string;
  email: string;
  role: Role;
  active: boolean;
}

/** Calls on a line that loses nothing, but for a server that is killed meanwhile. */
function lineFor(backend: Backend, random: Random, email: string) {
  let accessToken = '';

  async function call(
    { method, path, body }: Call,
    key = random.uuid(),
    tries = TRIES,
  ): Promise<any> {
    const headers = {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      'idempotency-key': key,
    };
    const request = { method, origin: '', path, query: '', headers, body, timeout: 0 };
    const answer = await backend.send(request).catch(() => undefined);
    if (answer && answer.status < 300) return JSON.parse(answer.text);
    if ((answer && answer.status !== 401) || tries === 0) {
      throw new Error(`${method} ${path} answered ${answer?.text}`);
    }
    if (answer) await signIn();
    return call({ method, path, body }, key, tries - 1);
  }

  const post = (path: string, body: Call['body']) => call({ method: 'POST', path, body });
  async function signIn() {
    ({ accessToken } = await post('/auth/sign-in', { email, password: PASSWORD }));
  }
  return { call, post, signIn };
}

async function newUser(backend: Backend, random: Random, displayName: string) {
  const id = random.uuid();
  const email = `${id}@example.com`;
  const createdAt = new Date(backend.now()).toISOString();
  const user = { id, email, displayName, passwordHash: await passwordHash, createdAt };
  await backend.db.insertInto('users').values(user).execute();
  const line = lineFor(backend, random, email);
  await line.signIn();

  async function asPerson(role: Role): Promise<Person> {
    const member = await backend.db
      .selectFrom('members')
      .select('id')
      .where('authSubject', '=', id)
      .executeTakeFirstOrThrow();
    return { name: displayName, id: member.id, email, role, active: true };
  }
  return { ...line, asPerson };
}

/** A dealership with a manager, a campaign, and two reps who each have a shop and two visits. */
export async function openOffice(backend: Backend, random: Random, now: number) {
  const owner = await newUser(backend, random, 'manager');
  const dealership = await owner.post('/dealerships', { name: 'Lakeside Parts' });
  const manager = await owner.asPerson('manager');
  const scheduledAt = new Date(now).toISOString();
  const dates = { startDate: scheduledAt.slice(0, 10), endDate: '2099-01-01' };
  const calls = [
    callFor(commands.addCampaign, random.uuid(), { title: 'Brakes', body: 'Pads', ...dates }),
  ];

  async function addRep(name: string) {
    const user = await newUser(backend, random, name);
    await user.post('/invites/redeem', { code: (await owner.post('/invites', {})).code });
    const rep = await user.asPerson('rep');
    const customerId = random.uuid();
    const shop = { name, type: 'collision', accountNo: name, assignedRepId: rep.id };
    calls.push(
      callFor(commands.createCustomer, customerId, shop),
      callFor(commands.addContact, random.uuid(), { customerId, name: 'Lee', phone: '555-0142' }),
      callFor(commands.scheduleVisit, random.uuid(), { customerId, scheduledAt }),
      callFor(commands.scheduleVisit, random.uuid(), { customerId, scheduledAt }),
    );
    return rep;
  }
  const reps = [await addRep('riley'), await addRep('dana')] as const;
  await owner.post('/batch', { calls: calls.map((call) => ({ ...call, key: random.uuid() })) });

  return {
    dealershipId: dealership.id as string,
    manager,
    reps,
    people: [manager, ...reps],
    /** Team changes need a connection, so they go past the queue. */
    async change(person: Person, fields: Partial<Pick<Person, 'role' | 'active'>>) {
      await owner.call(callFor(commands.editMember, person.id, fields));
      Object.assign(person, fields);
    },
  };
}

export type Office = Awaited<ReturnType<typeof openOffice>>;
