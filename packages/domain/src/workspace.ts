import { readById, type Reading } from './reads';
import type { Collection, Day, Instant, Member, Records, StoredRecord } from './records';
import { conflict, forbidden, notFound } from './refusal';
import { canSee } from './sight';

/** All that a command may know beyond the records, so that it stays pure. */
export interface Context {
  actor: Member;
  now: Instant;
  /** The day at the dealership (on a phone, its own). */
  today: () => Day;
  newId: () => string;
  /** A phone is redrawing a write it has already accepted; the server will have the last word. */
  redrawing?: boolean;
}

/** `before` is null for a new record, `after` for a removed one. `after` has its new version. */
export type Change = {
  [C in Collection]: {
    collection: C;
    id: string;
    before: Records[C] | null;
    after: Records[C] | null;
  };
}[Collection];

const NOUNS: Record<Collection, string> = {
  members: 'member',
  customers: 'customer',
  contacts: 'contact',
  visits: 'visit',
  issues: 'issue',
  issueComments: 'comment',
  tasks: 'task',
  sales: 'sales record',
  campaigns: 'campaign',
  campaignSends: 'campaign send',
  alerts: 'alert',
};

type Fields<C extends Collection> = Omit<Records[C], keyof StoredRecord>;

/** Collects the changes of one call, and shows them to the commands that follow within it. */
export class Workspace {
  readonly context: Context;
  private readonly changed = new Map<string, Change>();

  constructor(context: Context) {
    this.context = context;
  }

  get actor(): Member {
    return this.context.actor;
  }

  /** In the order made, which is one that foreign keys allow. */
  get changes(): Change[] {
    return [...this.changed.values()];
  }

  /** Any record of the dealership, whether or not the actor may see it. */
  *find<C extends Collection>(collection: C, id: string): Reading<Records[C] | undefined> {
    const change = this.changed.get(`${collection}/${id}`);
    if (change) return (change.after ?? undefined) as Records[C] | undefined;
    return yield* readById(collection, id);
  }

  /** A record that the actor may see. Any other is "not found", whoever's it is. */
  *open<C extends Collection>(collection: C, id: string): Reading<Records[C]> {
    const record = yield* this.find(collection, id);
    if (!record || !(yield* canSee(this.actor, collection, record))) {
      throw notFound(NOUNS[collection]);
    }
    return record;
  }

  *requireUnused(collection: Collection, id: string): Reading<void> {
    if (yield* this.find(collection, id)) {
      throw conflict('id_taken', `Another ${NOUNS[collection]} has this id`, 'id');
    }
  }

  requireManager(action: string): void {
    if (this.actor.role !== 'manager') throw forbidden(`Only a manager can ${action}`);
  }

  create<C extends Collection>(collection: C, id: string, fields: Fields<C>): Records[C] {
    const record = { id, dealershipId: this.actor.dealershipId, version: 1, ...fields };
    this.note(collection, id, null, record);
    return record as Records[C];
  }

  /** Fields that are undefined stay as they are; an update that changes nothing is none. */
  update<C extends Collection>(
    collection: C,
    record: Records[C],
    fields: Partial<Fields<C>>,
  ): Records[C] {
    const differing = Object.entries(fields).filter(
      ([name, value]) => value !== undefined && value !== record[name as keyof Records[C]],
    );
    if (differing.length === 0) return record;
    const version = this.versionAfter(collection, record);
    const after = { ...record, ...Object.fromEntries(differing), version };
    this.note(collection, record.id, record, after);
    return after;
  }

  remove<C extends Collection>(collection: C, record: Records[C]): void {
    this.note(collection, record.id, record, null);
  }

  /** A call raises a record's version once, however many of its commands touch it. */
  versionAfter(collection: Collection, record: StoredRecord): number {
    return this.changed.has(`${collection}/${record.id}`) ? record.version : record.version + 1;
  }

  private note(
    collection: Collection,
    id: string,
    before: StoredRecord | null,
    after: StoredRecord | null,
  ): void {
    const key = `${collection}/${id}`;
    const first = this.changed.get(key) ?? { before };
    this.changed.set(key, { collection, id, before: first.before, after } as Change);
  }
}
