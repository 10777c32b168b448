import { commands } from '@crm/domain';
import type { AccountScope } from '../accountStore';
import type { Drawing } from '../records/draw';
import { queueAnnotated, recordsRevised, writeAdded } from '../records/state';
import type { Keep } from '../stored';
import { syncNoted } from '../sync/state';
import { QueueDisk } from './queueDisk';
import { isWaiting, runs, type QueuedWrite } from './write';

/** Keeps the queue in the store and the queue in storage the same. */
export class Queue {
  private readonly scope: AccountScope;
  private readonly disk: QueueDisk;
  /** In the order in which they must reach storage. */
  private readonly unsaved = new Map<string, QueuedWrite>();
  private hasRead = false;
  private closed = false;

  constructor(scope: AccountScope, keep: Keep) {
    this.scope = scope;
    this.disk = new QueueDisk(scope, keep);
  }

  get writes(): readonly QueuedWrite[] {
    return this.scope.store.getState().records.queue;
  }

  /** After every write so far, even if the clock has been set back. The time orders two tabs. */
  nextOrder(): number {
    return Math.max(this.scope.device.now(), (this.writes.at(-1)?.order ?? 0) + 1);
  }

  owns(storageKey: string): boolean {
    return storageKey.startsWith(this.disk.prefix);
  }

  /** Shows the write at once, and resolves to whether it has been stored. */
  add(write: QueuedWrite, drawing: Drawing): Promise<boolean> {
    this.unsaved.set(write.id, write);
    this.scope.store.dispatch(writeAdded({ write, drawing }));
    return this.flush();
  }

  /** Replaces the writes that `revise` returns, given the queue as it stands. */
  revise(revise: (writes: readonly QueuedWrite[]) => QueuedWrite[]): Promise<boolean> {
    return this.locked(async () => {
      if (this.closed) return false;
      await this.catchUpIfReadable();
      const put = revise(this.writes);
      for (const write of put) this.unsaved.set(write.id, write);
      this.scope.store.dispatch(recordsRevised({ put }));
      return this.saveAll();
    });
  }

  /** The ids of these writes, but for any that another tab has given new text since. */
  idsUnchanged(writes: readonly QueuedWrite[]): string[] {
    const keys = new Map(this.writes.map(({ id, key }) => [id, key]));
    return writes.filter(({ id, key }) => (keys.get(id) ?? key) === key).map(({ id }) => id);
  }

  /** Removes writes for good. Resolves to whether they have left storage too. */
  remove(writes: readonly QueuedWrite[]): Promise<boolean> {
    return this.locked(async () => {
      if (this.closed) return false;
      await this.catchUpIfReadable();
      const ids = this.idsUnchanged(writes);
      const removed = this.writes.map(({ id }) => id).filter((id) => ids.includes(id));
      for (const id of ids) this.unsaved.delete(id);
      this.scope.store.dispatch(recordsRevised({ removed }));
      const erased = await this.disk.erase(ids);
      await this.saveAll();
      return erased;
    });
  }

  /**
   * The writes that `pick` chooses from those waiting, stored as attempted before they are sent.
   * Where storage fails they are sent all the same: the server is then their only safe place.
   */
  take(pick: (waiting: QueuedWrite[]) => QueuedWrite[]): Promise<QueuedWrite[]> {
    return this.locked(async () => {
      if (this.closed) return [];
      await this.catchUp();
      await this.saveAll();
      const picked = pick(this.writes.filter(isWaiting));
      const put = picked
        .filter((write) => !write.attempted)
        .map((write): QueuedWrite => ({ ...write, attempted: true }));
      if (put.length > 0) {
        for (const write of put) this.unsaved.set(write.id, write);
        this.scope.store.dispatch(queueAnnotated({ put }));
        await this.saveAll();
      }
      return picked;
    });
  }

  /** Stores what is not stored yet. Resolves to whether all is. */
  flush(): Promise<boolean> {
    return this.locked(async () => {
      // A change that storage failed on must not land on top of what another tab did since.
      const overwrites = [...this.unsaved.keys()].some((id) => this.disk.holds(id));
      if (overwrites || this.disk.hasUnerased || !this.hasRead) await this.catchUpIfReadable();
      await this.disk.erase();
      return this.saveAll();
    });
  }

  /** The member's next sign-in owns the stored writes now: a late reply changes none of them. */
  async close(): Promise<void> {
    this.closed = true;
    await this.flush();
  }

  /** Reads the stored queue: at launch, and when another tab has changed it. */
  read(): Promise<void> {
    return this.locked(() => this.catchUp());
  }

  private catchUpIfReadable(): Promise<void> {
    return this.catchUp().catch(() => undefined);
  }

  private async catchUp(): Promise<void> {
    const { store, device } = this.scope;
    if (this.hasRead && !device.onOtherTabWrite) return;
    const { changed, vanished, unreadable } = await this.disk.readNews();
    this.hasRead = true;
    store.dispatch(syncNoted({ unreadableWrites: unreadable }));
    if (changed.length + vanished.length === 0) return;
    const gone = this.writes.filter((write) => vanished.includes(write.id));
    for (const { id } of [...gone, ...changed]) this.unsaved.delete(id);
    const settled = gone
      .filter(isWaiting)
      .map((write): QueuedWrite => ({ ...write, settled: true }));
    const removed = gone.filter((write) => write.refused).map((write) => write.id);
    store.dispatch(recordsRevised({ put: [...changed, ...settled], removed }));
  }

  private async saveAll(): Promise<boolean> {
    for (const [id, write] of this.unsaved) {
      if (!(await this.saveCollapsed(write)) && !(await this.disk.store(write))) break;
      this.unsaved.delete(id);
    }
    const queueUnsaved = this.unsaved.size > 0;
    const { store } = this.scope;
    if (store.getState().sync.queueUnsaved !== queueUnsaved) {
      store.dispatch(syncNoted({ queueUnsaved }));
    }
    return !queueUnsaved;
  }

  /** Stores a notes edit in the place of the unattempted one that it continues, if there is one. */
  private async saveCollapsed(write: QueuedWrite): Promise<boolean> {
    const isOpenEdit = (each: QueuedWrite): boolean =>
      !each.attempted && isWaiting(each) && runs(each, commands.writeNotes);
    if (!isOpenEdit(write) || this.disk.holds(write.id)) return false;
    const { path, body } = write.call;
    const earlier = this.writes.findLast(
      (each) =>
        each.call.path === path && each.order < write.order && runs(each, commands.writeNotes),
    );
    if (!earlier || !isOpenEdit(earlier) || earlier.call.body?.notes !== body?.baseNotes) {
      return false;
    }
    if (!(await this.disk.isAsSeen(earlier.id))) return false;
    const collapsed: QueuedWrite = {
      ...earlier,
      key: write.key,
      at: write.at,
      call: {
        ...earlier.call,
        body: { ...earlier.call.body, notes: body?.notes, editedAt: body?.editedAt },
      },
    };
    if (!(await this.disk.store(collapsed))) return false;
    this.scope.store.dispatch(queueAnnotated({ put: [collapsed], removed: [write.id] }));
    return true;
  }

  private locked<T>(work: () => Promise<T>): Promise<T> {
    return this.scope.device.withLock('queue', work);
  }
}
