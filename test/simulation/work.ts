import {
  commands,
  localDay,
  NEXT_ISSUE_STATUSES,
  Refusal,
  type Command,
  type IssueStatus,
  type SyncedCollection,
} from '@crm/domain';
import type { App } from '../../apps/mobile/test/node/support';
import type { Effect } from './effects';
import type { Intent } from './journal';
import type { Person } from './office';
import type { Handset, World } from './world';

/** One user's turn at their screen, on which they see only what the app shows. */
export class Turn {
  readonly app: App;
  readonly person: Person;
  /** Unlike any other write's, so that the database's log shows which one took effect. */
  readonly number: number;
  readonly text: string;

  constructor(
    readonly world: World,
    readonly handset: Handset,
    readonly kind: string,
    readonly photo?: Blob,
  ) {
    this.app = handset.apps[0]!;
    this.person = world.personOn(this.app)!;
    this.number = world.mark();
    this.text = `Text ${this.number}.`;
  }

  get at() {
    return this.app.account.now();
  }

  /** Does `act` with one of the shown records that suit, if there is any. */
  with(collection: SyncedCollection, suits: (row: any) => boolean, act: (row: any) => void) {
    const row = this.world.random.pick(this.app.allShown(collection).filter(suits));
    if (row) act(row);
  }

  withOwnVisit(suits: (visit: any) => boolean, act: (visit: any) => void) {
    this.with('visits', (visit) => visit.repId === this.person.id && suits(visit), act);
  }

  create(command: Command, input: object) {
    const id = this.app.account.newId();
    this.submit(command, input, { recordId: id, what: 'created', value: '' });
    return id;
  }

  /** `marked` is the field of `input` that tells this write from all others. */
  edit(command: Command, { id }: { id: string }, marked: string, input: Record<string, unknown>) {
    this.submit(command, input, { recordId: id, what: marked, value: String(input[marked]) });
  }

  remove(command: Command, { id }: { id: string }) {
    this.submit(command, {}, { recordId: id, what: 'deleted', value: '' });
  }

  addPhoto() {
    const id = this.app.account.newId();
    this.handset.phone.photoFiles.set(id, this.photo!);
    const storing = this.app.account.submitPhoto(id, '');
    this.queued(storing, { recordId: id, what: 'contentType', value: 'image/jpeg' }, 'photo');
    return id;
  }

  type(visit: { id: string; notes: string }, thenLeave: boolean) {
    const { notes } = this.app.account;
    const before = notes.textOf(visit.id) ?? visit.notes;
    notes.type(visit.id, `${before} ${this.text}`.trimStart(), before);
    const intent = this.record({ recordId: visit.id, what: 'notes', value: this.text });
    const { disk } = this.handset.phone;
    const diskIsSound = !disk.failsWrite && disk.capacity - disk.used > 100_000;
    if (thenLeave) void notes.commit().then(() => (intent.promised ||= diskIsSound));
  }

  private submit(command: Command, input: object, effect: Effect) {
    try {
      this.queued(this.app.account.submit(command, effect.recordId, input), effect);
    } catch (error) {
      // The form shows it, and keeps what was typed.
      if (!(error instanceof Refusal)) throw error;
    }
  }

  private queued(storing: Promise<boolean>, effect: Effect, kind?: string) {
    const intent = this.record(effect, kind, this.app.state.records.queue.at(-1)!.id);
    void storing.then((stored) => (intent.promised ||= stored));
  }

  private record(effect: Effect, kind = this.kind, writeId?: string) {
    const { handset, person, world } = this;
    const intent: Intent = { kind, handset, person, effect, writeId, promised: false };
    world.journal.record(this.app, intent);
    world.options.trace?.(`${handset.name} as ${person.name}: ${kind} ${JSON.stringify(effect)}`);
    return intent;
  }
}

const any = () => true;
const planned = (visit: any) => visit.status === 'planned';
const underWay = (visit: any) => visit.status === 'in_progress';
const nextVisit = (turn: Turn) => ({ id: turn.app.account.newId(), scheduledAt: turn.at });

export function checkOut(turn: Turn, visit: { id: string }) {
  const ending = turn.world.random.chance(0.3)
    ? { outcome: 'rescheduled', next: nextVisit(turn) }
    : { outcome: 'productive' };
  const input = { status: 'completed', checkOutAt: turn.at, ...ending };
  turn.edit(commands.checkOut, visit, 'checkOutAt', input);
}

interface Work {
  /** How often a rep does it, and how often the manager. */
  weights: [rep: number, manager: number];
  act(turn: Turn): void;
}

const work = (rep: number, manager: number, act: Work['act']): Work => ({
  weights: [rep, manager],
  act,
});

/** Every kind of write that queues. */
export const WORK: Record<string, Work> = {
  'add customer': work(2, 1, (turn) => {
    const accountNo = `N-${turn.number}`;
    turn.create(commands.createCustomer, { name: turn.text, type: 'collision', accountNo });
  }),
  'edit customer': work(2, 1, (turn) =>
    turn.with('customers', any, (shop) =>
      turn.edit(commands.editCustomer, shop, 'address', { address: turn.text }),
    ),
  ),
  'reassign customer': work(0, 5, (turn) =>
    turn.with('customers', any, (shop) => {
      const { random, office } = turn.world;
      turn.edit(commands.editCustomer, shop, 'address', {
        address: turn.text,
        assignedRepId: random.pick(office.reps.filter(({ id }) => id !== shop.assignedRepId))!.id,
        moveOpenItems: random.chance(0.6),
      });
    }),
  ),
  'add contact': work(1, 0, (turn) =>
    turn.with('customers', any, ({ id: customerId }) =>
      turn.create(commands.addContact, { customerId, name: turn.text, phone: '555-0143' }),
    ),
  ),
  'edit contact': work(1, 0, (turn) =>
    turn.with('contacts', any, (contact) =>
      turn.edit(commands.editContact, contact, 'name', { name: turn.text }),
    ),
  ),
  'delete contact': work(0.5, 1, (turn) =>
    turn.with('contacts', any, (contact) => turn.remove(commands.deleteContact, contact)),
  ),
  'schedule visit': work(3, 1, (turn) =>
    turn.with('customers', any, ({ id: customerId }) =>
      turn.create(commands.scheduleVisit, { customerId, scheduledAt: turn.at }),
    ),
  ),
  'move visit': work(1, 1, (turn) =>
    turn.with('visits', planned, (visit) =>
      turn.edit(commands.editVisit, visit, 'purpose', { purpose: turn.text, scheduledAt: turn.at }),
    ),
  ),
  'cancel visit': work(0.5, 3, (turn) =>
    turn.with('visits', planned, (visit) =>
      turn.edit(commands.cancelVisit, visit, 'purpose', {
        purpose: turn.text,
        status: 'cancelled',
        next: turn.world.random.chance(0.5) ? nextVisit(turn) : null,
      }),
    ),
  ),
  'delete visit': work(0.5, 2, (turn) =>
    turn.with('visits', planned, (visit) => turn.remove(commands.deleteVisit, visit)),
  ),
  'check in': work(8, 0, (turn) =>
    turn.withOwnVisit(planned, (visit) =>
      turn.edit(commands.checkIn, visit, 'checkInAt', {
        status: 'in_progress',
        checkInAt: turn.at,
      }),
    ),
  ),
  'check-in location': work(3, 0, (turn) =>
    turn.withOwnVisit(underWay, (visit) =>
      turn.edit(commands.attachLocation, visit, 'checkInAccuracyM', {
        checkInLat: 41.9,
        checkInLng: -87.6,
        checkInAccuracyM: turn.number,
      }),
    ),
  ),
  notes: work(12, 0, (turn) => {
    const { random } = turn.world;
    turn.withOwnVisit(random.chance(0.7) ? underWay : any, (visit) =>
      turn.type(visit, random.chance(0.6)),
    );
  }),
  'check out': work(5, 1, (turn) => turn.with('visits', underWay, (open) => checkOut(turn, open))),
  'log issue': work(2, 0, (turn) =>
    turn.withOwnVisit(any, ({ id: visitId, customerId }) =>
      turn.create(commands.logIssue, {
        customerId,
        visitId,
        category: 'damaged',
        description: turn.text,
        photoIds: turn.world.random.chance(0.4) ? [turn.addPhoto()] : [],
        at: turn.at,
      }),
    ),
  ),
  'edit issue': work(2, 1, (turn) =>
    turn.with('issues', any, (issue) =>
      turn.edit(commands.editIssue, issue, 'description', {
        description: turn.text,
        status: turn.world.random.pick(NEXT_ISSUE_STATUSES[issue.status as IssueStatus]),
        at: turn.at,
      }),
    ),
  ),
  comment: work(2, 1, (turn) =>
    turn.with('issues', any, ({ id: issueId }) =>
      turn.create(commands.commentOnIssue, { issueId, text: turn.text, at: turn.at }),
    ),
  ),
  'add task': work(2, 2, (turn) =>
    turn.with('customers', any, (shop) =>
      turn.create(commands.addTask, {
        title: turn.text,
        customerId: shop.id,
        assigneeId: shop.assignedRepId ?? turn.person.id,
        dueDate: localDay(turn.at),
        createdOn: localDay(turn.at),
      }),
    ),
  ),
  'edit task': work(3, 1, (turn) =>
    turn.with('tasks', any, (task) =>
      turn.edit(commands.editTask, task, 'title', {
        title: turn.text,
        status: task.status === 'open' ? 'done' : 'open',
        at: turn.at,
      }),
    ),
  ),
  'delete task': work(1, 1, (turn) =>
    turn.with('tasks', any, (task) => turn.remove(commands.deleteTask, task)),
  ),
  'share campaign': work(1, 0, (turn) =>
    turn.with('campaigns', any, ({ id: campaignId }) =>
      turn.with('contacts', any, ({ id: contactId }) =>
        turn.create(commands.logCampaignSend, { campaignId, contactId, sentAt: turn.at }),
      ),
    ),
  ),
};
