import type { Dealership, Instant, SyncedCollection } from '@crm/domain';
import type { AccountScope } from '../accountStore';
import { decode, encode, keysUnder, readUnder, sizeOf } from '../stored';
import { syncNoted } from '../sync/state';
import { recordsRevised } from './state';
import { EMPTY_SHARD, EMPTY_TABLE, type Row, type Shard, type Tables } from './table';

/** Half of Android's 6 MB and within a browser's 5, leaving the rest to the queue and drafts. */
const BUDGET_BYTES = 3_000_000;
/** Android can store, but not read back, a value over about 2 MB. */
const VALUE_BYTES = 1_000_000;
const HEADROOM_BYTES = 100_000;
const MANIFEST = 'manifest';
/** Renewed before each save where tabs share the storage, so that each notices the other's. */
const STAMP = 'stamp';
const ANY_MEMBERS_CACHE = /^crm\/[^/]*\/[^/]+\/cache\//;

/** What is needed most comes first; what comes last is the first to give way. */
const BY_NEED: readonly SyncedCollection[] = [
  'members',
  'alerts',
  'campaigns',
  'tasks',
  'customers',
  'visits',
  'issues',
  'contacts',
  'issueComments',
  'recentNotes',
  'campaignSends',
];

/** Where the confirmed records stand in the server's change feed. */
export interface Position {
  cursor: string;
  /** When the last fresh download ended, by the device's clock. */
  downloadedAt: number;
}

interface Manifest {
  position: Position | null;
  /** Unless all of these can be read, the position is void and a fresh download follows. */
  shards: string[];
  dealership: Dealership;
  lastSyncAt: Instant | null;
}

/** What is no shard, such as a remembered answer, is needed least. */
function needOf(name: string): number {
  if (name === STAMP) return -1;
  if (name === MANIFEST) return BY_NEED.length + 1;
  const rank = BY_NEED.findIndex((collection) => name.startsWith(`${collection}/`));
  return rank < 0 ? 0 : BY_NEED.length - rank;
}

function shardsOf(tables: Tables): [name: string, shard: Shard<Row>][] {
  const shards: [string, Shard<Row>][] = [];
  for (const collection of BY_NEED) {
    tables[collection].forEach((shard, index) => {
      if (shard !== EMPTY_SHARD) shards.push([`${collection}/${index}`, shard]);
    });
  }
  return shards;
}

/** Keeps the confirmed records on disk, as far as they fit. Nothing here is irreplaceable. */
export class Cache {
  position: Position | null = null;
  private readonly scope: AccountScope;
  private readonly prefix: string;
  private readonly onDisk = new Map<string, { shard: Shard<Row>; bytes: number }>();
  private stamp: string | null = null;
  /** Storage may hold records that memory does not, until they have been cleared out. */
  private outOfStep = false;
  private closed = false;

  constructor(scope: AccountScope) {
    this.scope = scope;
    this.prefix = `${scope.prefix}cache/`;
  }

  async load(): Promise<void> {
    const { store, device } = this.scope;
    const texts = await this.locked(() => readUnder(device.storage, this.prefix));
    if (!texts) return;
    const readShard = (name: string): Shard<Row> => {
      const text = texts.get(name);
      const shard = text === undefined ? undefined : decode<Shard<Row>>(text);
      if (!text || typeof shard !== 'object' || shard === null) return EMPTY_SHARD;
      this.onDisk.set(name, { shard, bytes: sizeOf(text) });
      return shard;
    };
    const tables: Record<string, unknown> = {};
    for (const collection of BY_NEED) {
      tables[collection] = EMPTY_TABLE.map((_, index) => readShard(`${collection}/${index}`));
    }
    this.stamp = texts.get(STAMP) ?? null;
    const manifest = decode<Partial<Manifest>>(texts.get(MANIFEST));
    const whole = manifest?.shards?.every((name) => this.onDisk.has(name));
    this.position = (whole && manifest?.position) || null;
    const loaded = this.onDisk.size > 0;
    const confirmed = tables as Tables;
    store.dispatch(recordsRevised({ confirmed, dealership: manifest?.dealership, loaded }));
    store.dispatch(syncNoted({ lastSyncAt: manifest?.lastSyncAt ?? null }));
  }

  /** Shards first, the position last: if this is cut short, the next pull repeats a little. */
  async save({ fresh = false } = {}): Promise<void> {
    const { storage } = this.scope.device;
    await this.locked(async () => {
      this.outOfStep ||= fresh;
      const { records, sync } = this.scope.store.getState();
      const { position } = this;
      const shards = shardsOf(records.confirmed);
      const names = shards.map(([name]) => name);
      await this.takeOver(names);

      let room = BUDGET_BYTES;
      const written: string[] = [];
      for (const [name, shard] of shards) {
        const bytes = await this.write(name, shard, room);
        if (bytes === null) break;
        room -= bytes;
        written.push(name);
      }
      await this.remove(names.slice(written.length));
      const { dealership } = records;
      const manifest: Manifest = {
        position,
        shards: names,
        dealership,
        lastSyncAt: sync.lastSyncAt,
      };
      await storage.setItem(this.prefix + MANIFEST, encode(manifest));
    });
  }

  /** Frees room for a write that matters more, and makes it before a save can fill the room. */
  giveWayTo(write: () => Promise<void>, bytes: number): Promise<void> {
    const { device } = this.scope;
    return device.withLock('cache', async () => {
      const leastNeededFirst = (await keysUnder(device.storage, this.prefix))
        .map((key) => key.slice(this.prefix.length))
        .sort((a, b) => needOf(a) - needOf(b));
      const dropped: string[] = [];
      let wanted = bytes + HEADROOM_BYTES;
      for (const name of leastNeededFirst) {
        if (wanted <= 0) break;
        wanted -= this.onDisk.get(name)?.bytes ?? 0;
        dropped.push(name);
      }
      await this.remove(dropped).catch(() => undefined);
      await write();
    });
  }

  /** Keeps a server's answer, such as sales figures, until the next fresh download. */
  async remember(name: string, answer: unknown): Promise<void> {
    const key = `${this.prefix}answers/${name}`;
    await this.locked(() => this.scope.device.storage.setItem(key, encode(answer)));
  }

  async recall<Answer>(name: string): Promise<Answer | undefined> {
    const key = `${this.prefix}answers/${name}`;
    return decode(await this.locked(() => this.scope.device.storage.getItem(key)));
  }

  async erase(): Promise<void> {
    await this.locked(async () => {
      this.closed = true;
      await this.forgetAllBut([]);
    });
  }

  /** Clears out whatever an earlier download or another tab has left in storage. */
  private async takeOver(shardNames: string[]): Promise<void> {
    const { device } = this.scope;
    const key = this.prefix + STAMP;
    if (device.onOtherTabWrite)
      this.outOfStep ||= (await device.storage.getItem(key)) !== this.stamp;
    if (this.outOfStep) await this.forgetAllBut(shardNames);
    this.outOfStep = false;
    if (!device.onOtherTabWrite) return;
    const stamp = device.newId();
    await device.storage.setItem(key, stamp);
    this.stamp = stamp;
  }

  /** The shard's size once it is on disk, or null if it does not fit. */
  private async write(name: string, shard: Shard<Row>, room: number): Promise<number | null> {
    const held = this.onDisk.get(name);
    if (held?.shard === shard) return held.bytes <= room ? held.bytes : null;
    const text = encode(shard);
    const bytes = sizeOf(text);
    if (bytes > Math.min(room, VALUE_BYTES)) return null;
    try {
      await this.scope.device.storage.setItem(this.prefix + name, text);
    } catch {
      return null;
    }
    this.onDisk.set(name, { shard, bytes });
    return bytes;
  }

  private async remove(names: string[]): Promise<void> {
    if (names.length === 0) return;
    for (const name of names) this.onDisk.delete(name);
    await this.scope.device.storage.multiRemove(names.map((name) => this.prefix + name));
  }

  /** Voids the stored position. The shards named stay, to be overwritten. */
  private async forgetAllBut(shardNames: string[]): Promise<void> {
    this.onDisk.clear();
    await this.remove([STAMP, MANIFEST]);
    const { storage } = this.scope.device;
    const kept = new Set(shardNames.map((name) => this.prefix + name));
    // One member is signed in at a time, so another's cache is left from a sign-out cut short.
    const keys = (await storage.getAllKeys()).filter((key) => ANY_MEMBERS_CACHE.test(key));
    const dropped = keys.filter((key) => !kept.has(key));
    if (dropped.length > 0) await storage.multiRemove(dropped);
  }

  /** A storage failure here costs a download at worst, so it is not passed on. */
  private locked<T>(work: () => Promise<T>): Promise<T | undefined> {
    return this.scope.device
      .withLock('cache', async () => (this.closed ? undefined : work()))
      .catch(() => undefined);
  }
}
