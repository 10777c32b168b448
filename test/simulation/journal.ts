import type { QueuedWrite } from '@/store/queue/write';
import type { Account } from '@/store/account';
import type { App } from '../../apps/mobile/test/node/support';
import type { Effect } from './effects';
import type { Person } from './office';
import type { Handset } from './world';

/** Something that a user did, and the change that it must make in the database. */
export interface Intent {
  kind: string;
  handset: Handset;
  person: Person;
  effect: Effect;
  /** Its queued write's id and key. Typed words have none, as edits collapse. */
  writeId?: string;
  /** The app has stored it, so it must not be lost. */
  promised: boolean;
  /** Storage failed on it at first, so another tab's later write may have gone ahead. */
  storedLate?: boolean;
}

export const isWords = ({ effect }: Intent) => effect.what === 'notes';

export function carries(write: QueuedWrite, intent: Intent) {
  if (!isWords(intent)) return write.id === intent.writeId;
  return String(write.call.body?.notes).includes(intent.effect.value);
}

/** What the users did and were told, to be held against what the database logged. */
export class Journal {
  readonly intents: Intent[] = [];
  readonly authors = new Map<string, Person>();
  /** Writes that have left the strict order: refused, set aside, or dependent on one that was. */
  readonly everRefused = new Set<string>();
  readonly discarded: QueuedWrite[] = [];
  /** Open visits whose check-out was allowed to go ahead of a held check-in. */
  readonly heldBy = new Set<string>();
  private readonly watched = new Map<Account, { app: App; unstored: Intent[] }>();

  record(app: App, intent: Intent) {
    this.intents.push(intent);
    if (intent.writeId) this.authors.set(intent.writeId, intent.person);
    this.watch(app).unstored.push(intent);
  }

  watch(app: App) {
    const watched = this.watched.get(app.account) ?? { app, unstored: [] };
    this.watched.set(app.account, watched);
    return watched;
  }

  /** Notes what the apps now show their users. */
  observe() {
    for (const [account, watched] of this.watched) {
      const { records, sync } = account.store.getState();
      for (const write of records.queue) if (write.refused) this.everRefused.add(write.id);
      const { device, session, phone } = watched.app;
      const showsStored = device.alive && session.account === account && !sync.queueUnsaved;
      for (const intent of watched.unstored) {
        intent.promised ||= isWords(intent)
          ? JSON.stringify(phone.disk.dump('/draft/')).includes(intent.effect.value)
          : showsStored;
        if (!intent.promised) intent.storedLate = true;
      }
      watched.unstored = watched.unstored.filter(({ promised }) => !promised);
    }
  }
}
