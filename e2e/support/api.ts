import { randomUUID } from 'node:crypto';

export const PASSWORD = 'brake pads and rotors';

/** Where `createCustomer` puts a shop. */
export const SHOP_POSITION = { latitude: 41.8781, longitude: -87.6298 };

/** A position this many metres north of the shop, for `context.setGeolocation`. */
export function metresFromShop(metres: number, accuracy = 10) {
  return { ...SHOP_POSITION, latitude: SHOP_POSITION.latitude + metres / 111_195, accuracy };
}

async function send(serverUrl: string, token: string, method: string, path: string, body?: object) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const reply = await fetch(`${serverUrl}/api${path}`, {
    method,
    headers: {
      // A kept connection would be dead after the server restarts.
      connection: 'close',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const text = await reply.text();
  if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** A user with no dealership yet. Their calls take paths under /api, and throw on a refusal. */
export async function signUp(serverUrl: string, displayName: string) {
  const details = { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName };
  const { accessToken } = await send(serverUrl, '', 'POST', '/auth/sign-up', details);
  const call = (method: string) => (path: string, body?: object) =>
    send(serverUrl, accessToken, method, path, body);
  return {
    ...details,
    accessToken: accessToken as string,
    get: call('GET'),
    post: call('POST'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

export type User = Awaited<ReturnType<typeof signUp>>;

/** A user in a dealership. `id` is their member id. */
export type Account = User & { id: string };

async function asMember(user: User): Promise<Account> {
  return { ...user, id: (await user.get('/me')).member.id };
}

/** A fresh dealership with a manager and one rep, and ways to add more. */
export async function createDealership(serverUrl: string) {
  const owner = await signUp(serverUrl, 'Morgan Hale');
  const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  await owner.post('/dealerships', { name: 'Lakeside Parts', timeZone });
  const manager = await asMember(owner);

  async function addMember(displayName: string, role: 'rep' | 'manager' = 'rep') {
    const user = await signUp(serverUrl, displayName);
    const { code } = await manager.post('/invites', { role });
    await user.post('/invites/redeem', { code });
    return asMember(user);
  }

  const rep = await addMember('Riley Stone');
  let accountNo = 1000;

  /** A collision shop at SHOP_POSITION, assigned to `rep`. */
  function createCustomer(fields: object = {}) {
    return manager.post('/customers', {
      name: 'Harbor Collision',
      type: 'collision',
      accountNo: String(++accountNo),
      address: '410 Canal Street',
      phone: '312-555-0142',
      lat: SHOP_POSITION.latitude,
      lng: SHOP_POSITION.longitude,
      assignedRepId: rep.id,
      ...fields,
    });
  }

  /** A visit planned for now, for the customer's rep. */
  function addVisit(customer: { id: string; assignedRepId: string | null }, fields: object = {}) {
    return manager.post('/visits', {
      customerId: customer.id,
      repId: customer.assignedRepId ?? manager.id,
      scheduledAt: new Date().toISOString(),
      durationMin: 30,
      purpose: 'Weekly call',
      ...fields,
    });
  }

  return { manager, rep, addMember, createCustomer, addVisit };
}

export type Dealership = Awaited<ReturnType<typeof createDealership>>;
