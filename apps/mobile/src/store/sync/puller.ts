import type { Dealership, Delta, SyncPage } from '@crm/domain';
import { nowOn } from '../accountStore';
import { withDelta } from '../records/delta';
import { recordsRevised } from '../records/state';
import { EMPTY_TABLES, type Tables } from '../records/table';
import type { SyncParts } from './parts';
import { syncNoted } from './state';

/** Deltas only add, so a periodic fresh download is what drops records that have aged out. */
const DOWNLOAD_LIFE_MS = 7 * 86_400_000;

/** A fresh download under way. It survives a dropped connection and shows only when whole. */
interface Download {
  cursor: string;
  tables: Tables;
  dealership?: Dealership;
}

const removesAny = ({ removed }: Delta): boolean => Object.keys(removed).length > 0;

/** Brings in what changed on the server. It never touches a waiting write. */
export class Puller {
  private readonly parts: SyncParts;
  private download: Download | null = null;
  /** Rises whenever the server takes records away. */
  private removals = 0;

  constructor(parts: SyncParts) {
    this.parts = parts;
  }

  async pull(): Promise<void> {
    const { api, cache, device, queue, store } = this.parts;
    const settledElsewhere = queue.writes.filter((write) => write.settled);
    let page: SyncPage;
    let fresh = false;
    do {
      page = await api.get<SyncPage>('/sync', { cursor: this.cursor() }, 'cursor');
      if (page.reset || this.download) fresh = this.takeDownloadPage(page);
      else this.takeChanges(page);
    } while (page.more);
    store.dispatch(syncNoted({ lastSyncAt: nowOn(device) }));
    await cache.save({ fresh });
    if (settledElsewhere.length > 0) await queue.remove(settledElsewhere);
  }

  /** The confirmed records with what the server said of some writes. */
  withReplies(deltas: readonly Delta[]): Tables {
    if (deltas.some(removesAny)) this.removals++;
    // A download under way may have passed these records already.
    if (this.download) this.download.tables = deltas.reduce(withDelta, this.download.tables);
    return deltas.reduce(withDelta, this.parts.store.getState().records.confirmed);
  }

  /** Adds records from outside the phone's window, such as a customer's older visits. */
  async fetchOlder(fetchRecords: () => Promise<Delta['records']>): Promise<void> {
    const { store } = this.parts;
    const removalsBefore = this.removals;
    const records = await fetchRecords();
    // An answer that a removal overtook could bring back what the member may no longer see.
    if (this.removals !== removalsBefore) return this.fetchOlder(fetchRecords);
    const confirmed = withDelta(store.getState().records.confirmed, { removed: {}, records });
    store.dispatch(recordsRevised({ confirmed }));
  }

  private cursor(): string | undefined {
    const { position } = this.parts.cache;
    const age = position ? Math.abs(this.parts.device.now() - position.downloadedAt) : Infinity;
    return this.download?.cursor ?? (age < DOWNLOAD_LIFE_MS ? position?.cursor : undefined);
  }

  private takeChanges(page: SyncPage): void {
    const { cache, store } = this.parts;
    if (removesAny(page)) this.removals++;
    const confirmed = withDelta(store.getState().records.confirmed, page);
    cache.position &&= { ...cache.position, cursor: page.cursor };
    store.dispatch(recordsRevised({ confirmed, dealership: page.dealership, loaded: true }));
  }

  /** True once the download is whole and has replaced what the phone held. */
  private takeDownloadPage(page: SyncPage): boolean {
    const { cache, device, store } = this.parts;
    const soFar = page.reset ? null : this.download;
    const tables = withDelta(soFar?.tables ?? EMPTY_TABLES, page);
    const { cursor, dealership = soFar?.dealership } = page;
    this.download = page.more ? { cursor, tables, dealership } : null;
    if (page.more) return false;
    this.removals++;
    cache.position = { cursor, downloadedAt: device.now() };
    store.dispatch(recordsRevised({ confirmed: tables, dealership, loaded: true }));
    return true;
  }
}
