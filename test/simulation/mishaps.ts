import { DISK_BYTES } from '../../apps/mobile/test/node/support';
import { deliveryIn } from './network';
import type { Handset, World } from './world';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

interface Mishap {
  weight: number;
  /** It can rightly lead to a refusal, so a calm schedule goes without it. */
  unsettles?: true;
  /** False if there was nothing for it to happen to. */
  happen(world: World, handset: Handset): unknown;
}

export function mendDisk({ phone }: Handset) {
  phone.disk.failsWrite = null;
  phone.disk.capacity = DISK_BYTES;
}

function withNotSent(act: (world: World, handset: Handset, group: string) => void) {
  return (world: World, handset: Handset) => {
    const [app] = handset.apps;
    const write = world.personOn(app) && world.random.pick(app!.notSent);
    return write ? act(world, handset, write.refused!.group) : false;
  };
}

/** All that happens beside the users' work and the fate of single requests. */
export const MISHAPS: Record<string, Mishap> = {
  'signal lost': { weight: 6, happen: (_, { phone }) => phone.goOffline() },
  'app killed': {
    weight: 3,
    happen: ({ random }, { apps }) => apps.length > 0 && random.pick(apps)!.device.kill(),
  },
  'kill set for a coming storage write': {
    weight: 8,
    happen: ({ random }, { apps }) =>
      apps.length > 0 && random.pick(apps)!.device.killAfterWrites(random.below(12)),
  },
  'wrong clock': {
    weight: 3,
    happen({ random }, { phone }) {
      const scale = random.pick([MINUTE_MS, 60 * MINUTE_MS, DAY_MS, 400 * DAY_MS])!;
      phone.clockAheadMs = Math.round((random.next() * 2 - 1) * 9 * scale);
    },
  },
  'tokens run out': { weight: 1.5, happen: ({ clock }) => (clock.now += 16 * MINUTE_MS) },
  'late arrival': {
    weight: 6,
    async happen(world) {
      const [straggler] = world.stragglers.splice(world.random.below(world.stragglers.length), 1);
      if (!straggler) return false;
      world.options.trace?.(`  ${straggler.handset.name} → ${straggler.request.path} (late)`);
      return deliveryIn(world)(straggler.request).catch(() => undefined);
    },
  },
  'server restart': { weight: 0.3, happen: ({ backend }) => backend.restart() },
  'new epoch': {
    weight: 0.5,
    happen: ({ backend: { db }, office, random }) =>
      db
        .updateTable('dealerships')
        .set({ epoch: random.uuid() })
        .where('id', '=', office.dealershipId)
        .execute(),
  },
  deactivation: {
    weight: 1,
    happen: ({ office, random }) => office.change(random.pick(office.reps)!, { active: false }),
  },
  'sign-out': {
    weight: 1.5,
    happen: (world, { apps: [app] }) =>
      world.personOn(app) !== undefined && void app!.session.signOut(),
  },
  'role change': {
    weight: 1.5,
    unsettles: true,
    happen({ office, random }) {
      const person = random.pick(office.reps)!;
      return office.change(person, { role: person.role === 'rep' ? 'manager' : 'rep' });
    },
  },
  'second tab': {
    weight: 8,
    unsettles: true,
    happen(world, handset) {
      const { apps, phone } = handset;
      if (!phone.options.browser || apps.length === 0) return false;
      if (apps.length === 1) return world.launch(handset);
      apps.reverse()[1]!.device.hide();
      return apps[0]!.device.wake();
    },
  },
  'storage writes fail': {
    weight: 2,
    unsettles: true,
    happen({ random }, { phone }) {
      const share = random.pick([0.2, 0.5, 1])!;
      phone.disk.failsWrite = () => random.chance(share);
    },
  },
  'disk full': {
    weight: 1,
    unsettles: true,
    happen: ({ random }, { phone }) => phone.disk.fill(random.below(2000)),
  },
  'set aside': {
    weight: 2,
    unsettles: true,
    happen(world, { apps: [app] }) {
      const write = world.personOn(app) && app!.waiting[0];
      if (!write) return false;
      world.journal.everRefused.add(write.id);
      return void app!.account.setAside(write.id);
    },
  },
  retry: {
    weight: 8,
    unsettles: true,
    happen: withNotSent((_, { apps }, group) => void apps[0]!.account.retry(group)),
  },
  discard: {
    weight: 3,
    unsettles: true,
    happen: withNotSent(({ journal }, { apps: [app] }, group) => {
      journal.discarded.push(...app!.notSent.filter(({ refused }) => refused!.group === group));
      void app!.account.discard(group);
    }),
  },
};
