import {
  callFor,
  commands,
  type Command,
  type Dealership,
  type InputOf,
  type Instant,
  type Member,
} from '@crm/domain';
import type { Api } from '@/services/api';
import type { Device, Stop } from '@/services/device';
import { createAccountStore, nowOn, type AccountScope, type AccountStore } from './accountStore';
import { Drafts } from './drafts/drafts';
import { NoteDrafts } from './drafts/noteDrafts';
import { inGroup, refusedWithDependants, retried } from './queue/notSent';
import { Queue } from './queue/queue';
import { submit, submitUpload, type SubmitOptions } from './queue/submit';
import { isUpload, targetOf } from './queue/write';
import { Cache } from './records/cache';
import { memberPrefix, sizeOf, type Keep } from './stored';
import { Sync } from './sync/sync';

export interface AccountOwner {
  serverUrl: string;
  member: Member;
  dealership: Dealership;
}

/** One member's records, queue and drafts on this device: all that a screen reads or writes. */
export class Account {
  readonly api: Api;
  readonly store: AccountStore;
  readonly cache: Cache;
  readonly drafts: Drafts;
  readonly notes: NoteDrafts;
  readonly sync: Sync;
  private readonly scope: AccountScope;
  private readonly queue: Queue;
  private listeners: (Stop | undefined)[] = [];

  constructor(device: Device, api: Api, { serverUrl, member, dealership }: AccountOwner) {
    this.api = api;
    this.store = createAccountStore(member, dealership);
    const scope = { store: this.store, device, prefix: memberPrefix(serverUrl, member.id) };
    this.scope = scope;
    this.cache = new Cache(scope);
    const keep: Keep = (key, text) => {
      const write = (): Promise<void> => device.storage.setItem(key, text);
      return write()
        .catch(() => this.cache.giveWayTo(write, sizeOf(text)))
        .then(
          () => true,
          () => false,
        );
    };
    this.queue = new Queue(scope, keep);
    this.drafts = new Drafts(scope, keep);
    this.notes = new NoteDrafts(scope, this.drafts, this.queue, (visitId, input) =>
      this.submit(commands.writeNotes, visitId, input, { unjudged: true }),
    );
    this.sync = new Sync({ ...scope, api, queue: this.queue, cache: this.cache });
  }

  /** Opens on what is stored, without waiting for the network. */
  async open(): Promise<void> {
    const { device } = this.scope;
    await this.cache.load();
    // What cannot be read now stays as it is, and the queue is read again before any sending.
    await Promise.allSettled([this.queue.read(), this.drafts.load()]);
    await this.notes.recover();
    this.listeners = [
      device.onHide(() => void Promise.all([this.notes.commit(), this.queue.flush()])),
      device.onOtherTabWrite &&
        device.onWake(() => this.notes.adoptOrphans().catch(() => undefined)),
      device.onOtherTabWrite?.((key) => {
        if (this.queue.owns(key)) this.followOtherTab().catch(() => undefined);
      }),
    ];
    this.sync.start();
  }

  /** The queue and drafts stay on the device for this member's return; the cache does not. */
  async close(): Promise<void> {
    this.sync.stop();
    this.listeners.forEach((stop) => stop?.());
    await this.notes.commit();
    await this.cache.erase();
    await this.queue.close();
  }

  newId(): string {
    return this.scope.device.newId();
  }

  now(): Instant {
    return nowOn(this.scope.device);
  }

  /**
   * Runs a command on the record `id` (a new id, to create one), shows the result and queues it,
   * all before returning. Throws the command's Refusal. Resolves to whether the write is stored.
   */
  submit<C extends Command>(
    command: C,
    id: string,
    input?: InputOf<C>,
    options: SubmitOptions = {},
  ): Promise<boolean> {
    return this.thenSync(submit(this.scope, this.queue, [command, id, input], options));
  }

  /** Queues the upload of a photo that the device keeps under this id. */
  submitPhoto(photoId: string, subject: string): Promise<boolean> {
    return this.thenSync(submitUpload(this.scope, this.queue, photoId, subject));
  }

  /** Runs a command on the server, bypassing the queue. Rejects with a Refusal or Trouble. */
  async sendNow<C extends Command>(command: C, id: string, input?: InputOf<C>): Promise<void> {
    const { method, path: url, body: data } = callFor(command, id, input);
    await this.api.request({ method, url, data, ...(data && { expect: 'id' }) });
    await this.sync.records();
  }

  /** Moves a waiting write, and those that depend on it, to "Not sent". */
  async setAside(writeId: string): Promise<void> {
    const message = 'Set aside, because the server kept failing on it';
    await this.thenSync(
      this.queue.revise((writes) => refusedWithDependants(writes, writeId, message)),
    );
  }

  async retry(group: string): Promise<void> {
    await this.thenSync(
      this.queue.revise((writes) => retried(inGroup(writes, group), this.queue.nextOrder())),
    );
  }

  async discard(group: string): Promise<void> {
    const writes = inGroup(this.queue.writes, group);
    if (!(await this.queue.remove(writes))) return;
    for (const upload of writes.filter(isUpload)) {
      await this.scope.device.photos.release(targetOf(upload));
    }
  }

  private async followOtherTab(): Promise<void> {
    await this.queue.read();
    if (this.queue.writes.some((write) => write.settled)) this.sync.soon();
  }

  private async thenSync(storing: Promise<boolean>): Promise<boolean> {
    const stored = await storing;
    this.sync.soon();
    return stored;
  }
}
