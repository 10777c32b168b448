import { randomUUID } from 'node:crypto';
import type { AxiosAdapter } from 'axios';
import { Disk } from './disk';
import { FakeDevice } from './fakeDevice';
import { Link, overHttp, type Transport } from './link';

export interface PhoneOptions {
  /** A browser: several tabs may run at once, and each hears of the others' storage writes. */
  browser?: boolean;
  /** How requests reach the server. Real HTTP unless given. */
  transport?: Transport;
  /** Replaces the link altogether, as the stand-in does. */
  adapter?: AxiosAdapter;
  /** The true time. Unless given, it stands still at the moment the phone was made. */
  trueTime?: () => number;
  newId?: () => string;
  random?: () => number;
}

/** Lets everything run that waits for neither a timer nor the network. */
export const runReadyWork = () => new Promise<void>((resolve) => setImmediate(resolve));

/** What outlives the app: storage, photo files, the clock and the link to the server. */
export class Phone {
  readonly options: PhoneOptions;
  readonly disk = new Disk();
  readonly photoFiles = new Map<string, Blob>();
  readonly link: Link;
  /** The running app, or in a browser each open tab. */
  readonly running = new Set<FakeDevice>();
  /** How wrong the clock is. Changing it does not affect timers, as on a real phone. */
  clockAheadMs = 0;
  private passedMs = 0;
  private readonly trueTime: () => number;
  private readonly lockTails = new Map<string, Promise<void>>();

  constructor(options: PhoneOptions = {}) {
    const madeAt = Date.now();
    this.options = options;
    this.trueTime = options.trueTime ?? (() => madeAt);
    this.link = new Link(options.transport ?? overHttp);
  }

  /** Starts the app's process, or opens one more tab. Hand the result to `new Session`. */
  launch() {
    if (!this.options.browser) this.kill();
    const device = new FakeDevice(this);
    this.running.add(device);
    return device;
  }

  kill() {
    for (const device of [...this.running]) device.kill();
  }

  newId() {
    return this.options.newId?.() ?? randomUUID();
  }

  /** The time that timers go by. */
  uptime() {
    return this.trueTime() + this.passedMs;
  }

  /** Waits for a named lock, and resolves to the function that releases it. */
  async takeLock(name: string) {
    const earlier = this.lockTails.get(name);
    let release = () => {};
    this.lockTails.set(name, new Promise((resolve) => (release = resolve)));
    await earlier;
    return release;
  }

  /** Runs the timers that are due, and tells whether there were any. */
  fireTimers() {
    return [...this.running].filter((device) => device.fireTimers()).length > 0;
  }

  /** Waits until the app has nothing left to do without time passing. Stalled requests stay so. */
  async settle() {
    do await runReadyWork();
    while (this.fireTimers() || (await this.link.finishOne()));
  }

  /** Lets time pass, settling after each timer that falls due. */
  async advance(ms: number) {
    const end = this.passedMs + ms;
    do {
      await this.settle();
      const waits = [...this.running].flatMap((device) => device.timerWaits());
      this.passedMs = Math.min(end, this.passedMs + Math.min(...waits));
    } while (this.passedMs < end);
    await this.settle();
  }

  goOffline() {
    this.link.online = false;
  }

  /** The network comes back, and the app hears of it. */
  async reconnect() {
    this.link.online = true;
    for (const device of this.running) device.wake();
    await this.settle();
  }
}
