import type { QueuedWrite } from '@/store/queue/write';
import type { App } from '../../apps/mobile/test/node/support';
import { mendDisk } from './mishaps';
import { carry } from './network';
import type { Person } from './office';
import { checkOut, Turn } from './work';
import type { Handset, World } from './world';

const ROUNDS = 30;
const LONGER_THAN_A_BACKOFF_MS = 90_000;

/** Carries every request, and those that follow from them, with no fault. */
export async function carryAll(world: World) {
  await world.drain();
  for (let carried = 0; world.inFlight[0]; carried++) {
    if (carried > 1000) throw new Error('stuck: the requests never end');
    await carry(world, world.inFlight[0]);
    await world.drain();
  }
}

/** Gives the outcome of the open visit that holds up a check-in, as the app asks its user to. */
export function answerHold(world: World, handset: Handset) {
  const id = handset.apps[0]!.state.sync.heldByVisitId;
  if (id) checkOut(new Turn(world, handset, 'check out'), { id });
}

function isAtRest({ state: { sync, records } }: App) {
  const lanesRest = [sync.text, sync.photos].every((lane) => !lane.running && !lane.trouble);
  return lanesRest && !sync.queueUnsaved && records.queue.every((write) => write.refused);
}

/** Does what a user would to get going again, until nothing waits on this handset. */
export async function bringToRest(world: World, handset: Handset, person: Person) {
  for (let round = 0; round < ROUNDS; round++) {
    const [app] = handset.apps;
    const signedIn = world.personOn(app);
    if (!app) world.launch(handset);
    else if (!signedIn) world.signIn(handset, person);
    else if (signedIn !== person) void app.session.signOut();
    else if (handset.apps.every((each) => world.personOn(each) === person && isAtRest(each)))
      return;
    else {
      answerHold(world, handset);
      if (round > 3) world.clock.now += LONGER_THAN_A_BACKOFF_MS;
      for (const each of handset.apps) each.device.wake();
    }
    await carryAll(world);
  }
  const sync = JSON.stringify(
    handset.apps.map(({ session }) => session.account?.store.getState().sync),
  );
  throw new Error(`stuck: ${handset.name} never came to rest for ${person.name}: ${sync}`);
}

/** Ends every fault and sends all that waits. Gives what then remains in each "Not sent". */
export async function heal(world: World) {
  const { office, handsets } = world;
  world.options.trace?.('healing');
  for (const rep of office.reps) if (!rep.active) await office.change(rep, { active: true });
  for (const handset of handsets) {
    mendDisk(handset);
    handset.phone.link.online = true;
    for (const { device } of handset.apps) device.killAfterWrites(Infinity);
  }
  await carryAll(world);

  const notSent: QueuedWrite[] = [];
  for (const handset of handsets) {
    const borrowers = [...handset.users].filter((person) => person !== handset.owner);
    for (const person of [...borrowers, handset.owner]) {
      await bringToRest(world, handset, person);
      for (const { session, device } of handset.apps) {
        void session.account?.notes.commit();
        device.wake();
      }
      await carryAll(world);
      await bringToRest(world, handset, person);
      // Before the Retry, or a refusal met by an app that was launched just now would go unseen.
      world.journal.watch(handset.apps[0]!);
      world.journal.observe();
      // One Retry settles whatever was set aside, or refused, and had arrived all the same.
      const groups = new Set(handset.apps[0]!.notSent.map(({ refused }) => refused!.group));
      for (const group of groups) {
        void handset.apps[0]!.account.retry(group);
        await carryAll(world);
        await bringToRest(world, handset, person);
      }
      world.journal.watch(handset.apps[0]!);
      notSent.push(...storedQueue(handset, person));
    }
  }

  // A refresh token that a failing disk lost can still end a sign-in here.
  for (const handset of handsets) {
    for (const { device } of handset.apps) device.wake();
    await carryAll(world);
    await bringToRest(world, handset, handset.owner);
  }
  return notSent;
}

/** "Not sent" as it is both shown and stored. */
function storedQueue({ apps, phone }: Handset, person: Person) {
  const stored = phone.disk.keys(`${person.id}/queue/`).join();
  return apps[0]!.notSent.filter(({ id }) => stored.includes(id));
}
