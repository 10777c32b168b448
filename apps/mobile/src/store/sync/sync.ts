import {
  COLLECTION_PATHS,
  type Collection,
  type StoredRecord,
  type SyncedCollection,
} from '@crm/domain';
import { Trouble } from '@/services/api';
import type { Stop } from '@/services/device';
import { Lane } from './lane';
import type { SyncParts } from './parts';
import { Puller } from './puller';
import { sendPhotos } from './sendPhotos';
import { sendWrites } from './sendWrites';

const POLL_MS = 30_000;

export type FetchableCollection = Collection & SyncedCollection;

/** Decides when the phone talks to the server. */
export class Sync {
  private readonly parts: SyncParts;
  private readonly puller: Puller;
  private readonly text: Lane;
  private readonly photos: Lane;
  private stopWaking: Stop | null = null;
  private stopPolling: Stop | null = null;

  constructor(parts: SyncParts) {
    this.parts = parts;
    this.puller = new Puller(parts);
    this.text = new Lane(parts, 'text', () => this.sendThenPull());
    this.photos = new Lane(parts, 'photos', () => sendPhotos(parts));
  }

  start(): void {
    this.stopWaking = this.parts.device.onWake(() => this.soon());
    this.poll();
    this.soon();
  }

  stop(): void {
    this.stopWaking?.();
    this.stopPolling?.();
    this.text.stop();
    this.photos.stop();
  }

  /** Sends and pulls. Never rejects: how it went is in the store. */
  async now(): Promise<void> {
    await Promise.all([this.text.run(), this.photos.run()]);
  }

  /** As `now`, for text alone: a caller that waits for the records need not wait for photos. */
  records(): Promise<void> {
    return this.text.run();
  }

  /** After the screen has answered the tap. */
  soon(): void {
    this.parts.device.setTimer(() => void this.now(), 0);
  }

  /** Loads all the records that match into the store, however old. Needs a connection. */
  fetchAll(collection: FetchableCollection, filters: Record<string, string>): Promise<void> {
    return this.puller.fetchOlder(async () => ({
      [collection]: await this.parts.api.list(COLLECTION_PATHS[collection], filters),
    }));
  }

  fetchOne(collection: FetchableCollection, id: string): Promise<void> {
    const url = `${COLLECTION_PATHS[collection]}/${encodeURIComponent(id)}`;
    return this.puller.fetchOlder(async () => ({
      [collection]: [await this.parts.api.get<StoredRecord>(url, {}, 'version')],
    }));
  }

  private poll(): void {
    const { device, store } = this.parts;
    this.stopPolling = device.setTimer(() => {
      // After a failure, the backoff sets the pace.
      for (const lane of ['text', 'photos'] as const) {
        const healthy = store.getState().sync[lane].failures === 0;
        if (healthy && device.isInForeground()) void this[lane].run();
      }
      this.poll();
    }, POLL_MS);
  }

  private async sendThenPull(): Promise<void> {
    try {
      await sendWrites({ ...this.parts, puller: this.puller });
    } catch (error) {
      // One write that the server fails on must not keep everyone else's changes away.
      const reachable = !(error instanceof Trouble) || error.kind === 'server';
      const askedToWait = error instanceof Trouble && error.retryAfterMs > 0;
      if (reachable && !askedToWait) await this.puller.pull();
      throw error;
    }
    await this.puller.pull();
  }
}
