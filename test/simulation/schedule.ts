import { smallPhoto, type App } from '../../apps/mobile/test/node/support';
import type { Backend } from './backend';
import { checkEqual, checkOwnQueue, checkWrites, serverViewOf } from './checks';
import { answerHold, bringToRest, heal } from './heal';
import { mendDisk, MISHAPS } from './mishaps';
import { carry, NETWORK_FAULTS } from './network';
import { openOffice } from './office';
import { randomFrom } from './random';
import { Turn, WORK } from './work';
import { World, type Handset, type Options } from './world';

const STEPS = { least: 40, most: 130 };

/** Each schedule draws its own mix, since a fault that is always present can hide another. */
function planFor({ random }: World) {
  /** Each member works alone on one device, so the server has no reason to refuse anything. */
  const calm = random.chance(0.25);
  const someOf = <T extends { weight: number; unsettles?: true }>(table: Record<string, T>) =>
    Object.entries(table).filter(([, each]) => random.chance(0.7) && !(calm && each.unsettles));
  return {
    calm,
    steps: STEPS.least + random.below(STEPS.most - STEPS.least),
    faultShare: random.pick([0.1, 0.3, 0.5])!,
    networkFaults: someOf(NETWORK_FAULTS),
    mishaps: Object.fromEntries(someOf(MISHAPS).map(([name, { weight }]) => [name, weight])),
  };
}

type Plan = ReturnType<typeof planFor>;

async function moveTraffic(world: World, plan: Plan) {
  const { random } = world;
  const flight = random.pick(world.inFlight);
  if (!flight) return;
  const possible = plan.networkFaults
    .filter(([, { on }]) => !on || on === flight.request.path)
    .map(([name, { weight }]) => [name, weight] as const);
  const struck = possible.length > 0 && random.chance(plan.faultShare);
  const fault = struck ? random.weighted<string>(Object.fromEntries(possible)) : undefined;
  await carry(world, flight, fault, random.chance(0.25));
}

/** The user does some work, or what it takes to be able to. */
async function takeTurn(world: World, plan: Plan, handset: Handset) {
  const { random, office } = world;
  const [app] = handset.apps;
  const person = world.personOn(app);
  if (!app) return world.launch(handset);
  if (!person) {
    const borrowed = !plan.calm && random.chance(0.3);
    if (borrowed) world.note('phone borrowed', handset.name);
    return world.signIn(handset, borrowed ? random.pick(office.people)! : handset.owner);
  }
  if (app.state.sync.heldByVisitId && random.chance(0.5)) return answerHold(world, handset);
  const column = person === office.manager ? 1 : 0;
  if (plan.calm && person === office.manager) return app.device.wake();
  const weights = Object.entries(WORK).map(([kind, { weights }]) => [kind, weights[column]]);
  const kind = random.weighted<string>(Object.fromEntries(weights));
  WORK[kind]!.act(new Turn(world, handset, kind, await smallPhoto()));
}

async function recover(world: World, handset: Handset) {
  const { office, random } = world;
  const { owner, phone, apps } = handset;
  world.options.trace?.(`${handset.name} recovers`);
  if (!owner.active && random.chance(0.5)) await office.change(owner, { active: true });
  if (random.chance(0.6)) mendDisk(handset);
  phone.link.online = true;
  apps[0]?.device.wake();
}

async function step(world: World, plan: Plan) {
  const { random, clock } = world;
  const handset = random.pick(world.handsets)!;
  const traffic = Math.min(45, 15 * world.inFlight.length);
  const move = random.weighted({ use: 45, traffic, mishap: 14, recover: 5, wait: 4 });
  clock.now += move === 'wait' ? random.below(10_000) : 1 + random.below(150);
  if (move === 'use') await takeTurn(world, plan, handset);
  if (move === 'traffic') await moveTraffic(world, plan);
  if (move === 'recover') await recover(world, handset);
  if (move === 'mishap' && Object.keys(plan.mishaps).length > 0) {
    const name = random.weighted(plan.mishaps);
    if ((await MISHAPS[name]!.happen(world, handset)) !== false) world.note(name, handset.name);
  }
  await world.drain();
  for (const { apps } of world.handsets) for (const app of apps) checkOwnQueue(world, app);
}

async function checkPhones(world: World) {
  for (const person of world.office.people) {
    const view = await serverViewOf(world, person);
    for (const handset of world.handsets.filter(({ owner }) => owner === person)) {
      const { name, phone } = handset;
      for (const { state } of handset.apps)
        await checkEqual(world, name, person, state.records.shown, view);
      phone.goOffline();
      phone.kill();
      handset.apps = [];
      world.launch(handset);
      await world.drain();
      const [reopened] = handset.apps as App[];
      // A sign-in that storage failed on lasts only until the app closes.
      if (!reopened || world.personOn(reopened) !== person) continue;
      await checkEqual(world, `${name}’s disk`, person, reopened.state.records.confirmed, view);
      // Notes are exempt: a draft that storage would not erase is queued again, and merges.
      if (reopened.waiting.some(({ call }) => call.body?.notes === undefined)) {
        world.violations.push(`unequal: a confirmed write waits again on ${name}`);
      }
    }
  }
}

async function play(world: World) {
  const { office, random, handsets } = world;
  const plan = planFor(world);
  for (const person of office.people) world.addHandset(person.name, person, random.chance(0.25));
  if (!plan.calm) world.addHandset('second device', office.reps[0], random.chance(0.7));
  for (const handset of handsets) await bringToRest(world, handset, handset.owner);

  for (let count = 0; count < plan.steps; count++) await step(world, plan);

  await checkWrites(world, await heal(world));
  if (plan.calm && world.journal.everRefused.size > 0) {
    world.violations.push('refusal: a write was refused though nothing stood in its way');
  }
  await checkPhones(world);
}

export interface Outcome {
  seed: number;
  violations: string[];
  counts: Record<string, number>;
}

/** Plays one seed in a dealership of its own, heals everything, and checks the promise. */
export async function runSchedule(
  backend: Backend,
  seed: number,
  options: Options = {},
): Promise<Outcome> {
  const clock = backend.begin(seed);
  const office = await openOffice(backend, randomFrom(`office ${seed}`), clock.now);
  const world = new World(seed, backend, clock, office, options);
  await play(world).catch((error: Error) => world.violations.push(error.stack ?? error.message));
  const { violations, counts } = world;
  return { seed, violations, counts };
}
