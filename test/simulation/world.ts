import {
  App,
  Phone,
  runReadyWork,
  type Answer,
  type Sent,
} from '../../apps/mobile/test/node/support';
import type { Backend, Clock } from './backend';
import { Journal } from './journal';
import { PASSWORD, type Office, type Person } from './office';
import { randomFrom, type Random } from './random';

const SERVER_URL = 'http://crm.invalid';

export interface Handset {
  name: string;
  phone: Phone;
  owner: Person;
  /** Who has been signed in here, and so may have left work behind. */
  users: Set<Person>;
  /** The running app, or the open tabs with the one in front first. */
  apps: App[];
}

/** A request on its way, or with `answer`, its reply on the way back. */
export interface InFlight {
  handset: Handset;
  request: Sent;
  answer?: Answer;
  /** Without an answer, the connection breaks. */
  finish(answer?: Answer): void;
}

export interface Options {
  /** Gives every call a new key on its way, so that the server cannot know a repeat. */
  withoutIdempotency?: boolean;
  /** Hears of each event, in words. */
  trace?: (line: string) => void;
}

/** All that one schedule plays with. Nothing in it moves unless the schedule moves it. */
export class World {
  readonly random: Random;
  readonly handsets: Handset[] = [];
  readonly inFlight: InFlight[] = [];
  /** Requests that their phones have given up on, and that may yet reach the server. */
  readonly stragglers: InFlight[] = [];
  readonly journal = new Journal();
  readonly counts: Record<string, number> = {};
  readonly violations: string[] = [];
  /** Whose each access token is. */
  readonly bearers = new Map<string, Person>();
  private readonly signingIn = new Set<App>();
  private marks = 0;

  constructor(
    readonly seed: number,
    readonly backend: Backend,
    readonly clock: Clock,
    readonly office: Office,
    readonly options: Options,
  ) {
    this.random = randomFrom(`schedule ${seed}`);
  }

  /** A number that no other write of this schedule has. */
  mark() {
    return ++this.marks;
  }

  /** Counts something that happened, so that a run can show what it reached. */
  note(event: string, detail = '') {
    this.counts[event] = (this.counts[event] ?? 0) + 1;
    this.options.trace?.(`${event} ${detail}`);
  }

  addHandset(name: string, owner: Person, browser: boolean) {
    const { uuid, next } = randomFrom(`${name} ${this.seed}`);
    const phone = new Phone({
      browser,
      newId: uuid,
      random: next,
      trueTime: () => this.clock.now,
      transport: (request) =>
        new Promise((resolve, reject) => {
          const finish = (answer?: Answer) => (answer ? resolve(answer) : reject(new Error('Cut')));
          this.inFlight.push({ handset, request, finish });
        }),
    });
    const handset: Handset = { name, phone, owner, users: new Set(), apps: [] };
    this.handsets.push(handset);
  }

  launch(handset: Handset) {
    handset.apps[0]?.device.hide();
    const app = new App(handset.phone, SERVER_URL);
    handset.apps.unshift(app);
    void app.session.start();
  }

  signIn(handset: Handset, person: Person) {
    const [app] = handset.apps;
    if (!app || this.signingIn.has(app)) return;
    handset.users.add(person);
    this.signingIn.add(app);
    void app.session
      .signIn({ email: person.email, password: PASSWORD })
      .catch(() => this.note('sign-in failed', handset.name))
      .finally(() => this.signingIn.delete(app));
  }

  personOn(app: App | undefined) {
    const id = app?.session.account?.store.getState().records.me.id;
    return this.office.people.find((person) => person.id === id);
  }

  /** Lets every app do what it can without the network or more time. */
  async drain() {
    const isBusy = (handset: Handset) => this.clearAwayDead(handset) || handset.phone.fireTimers();
    do await runReadyWork();
    while (this.handsets.filter(isBusy).length > 0);
    this.journal.observe();
  }

  /** True if that brings another tab to the front. */
  private clearAwayDead(handset: Handset) {
    const [front] = handset.apps;
    for (const { device } of handset.apps) {
      if (device.diedWriting) this.note('killed between two storage writes', handset.name);
    }
    handset.apps = handset.apps.filter((app) => app.device.alive);
    const [next] = handset.apps;
    if (!next || next === front) return false;
    next.device.wake();
    return true;
  }
}
