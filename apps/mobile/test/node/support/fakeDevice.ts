import type { AxiosAdapter } from 'axios';
import type { Device, KeyValueStorage } from '@/services/device';
import type { Phone } from './phone';

const never = <T>() => new Promise<T>(() => {});

function listeners<Args extends unknown[]>() {
  const all = new Set<(...args: Args) => void>();
  return {
    add(listener: (...args: Args) => void) {
      all.add(listener);
      return () => void all.delete(listener);
    },
    tell: (...args: Args) => [...all].forEach((listener) => listener(...args)),
  };
}

/** One run of the app, or one browser tab. Once killed, nothing that it waits for ever happens. */
export class FakeDevice implements Device {
  alive = true;
  /** Storage writes so far. Each key of a removal counts, since only Android removes them at once. */
  writes = 0;
  readonly onOtherTabWrite?: Device['onOtherTabWrite'];
  private readonly phone: Phone;
  private foreground = true;
  private writesBeforeKill = Infinity;
  private readonly timers = new Set<{ dueAt: number; run: () => void }>();
  private readonly heldLocks = new Set<() => void>();
  private readonly waking = listeners<[]>();
  private readonly hiding = listeners<[]>();
  private readonly otherTabWrites = listeners<[key: string]>();

  constructor(phone: Phone) {
    this.phone = phone;
    if (phone.options.browser) this.onOtherTabWrite = this.otherTabWrites.add;
  }

  readonly storage: KeyValueStorage = {
    getItem: (key) => this.whileAlive(() => this.phone.disk.read(key)),
    getAllKeys: () => this.whileAlive(() => this.phone.disk.keys()),
    multiGet: (keys) =>
      this.whileAlive(() => keys.map((key) => [key, this.phone.disk.read(key)] as const)),
    setItem: (key, value) =>
      this.whileAlive(() => this.change(key, () => this.phone.disk.write(key, value))),
    multiRemove: (keys) =>
      this.whileAlive(() => {
        for (const key of keys) this.change(key, () => this.phone.disk.remove(key));
      }),
  };

  readonly photos: Device['photos'] = {
    read: (id) => this.whileAlive(() => this.phone.photoFiles.get(id) ?? null),
    release: (id) => this.whileAlive(() => void this.phone.photoFiles.delete(id)),
  };

  readonly adapter: AxiosAdapter = (config) =>
    this.whileAlive(() => (this.phone.options.adapter ?? this.phone.link.adapter)(config));

  newId = () => this.phone.newId();
  random = () => (this.phone.options.random ?? Math.random)();
  now = () => this.phone.uptime() + this.phone.clockAheadMs;
  isInForeground = () => this.foreground;
  onWake = this.waking.add;
  onHide = this.hiding.add;

  setTimer = (run: () => void, ms: number) => {
    const timer = { dueAt: this.phone.uptime() + ms, run };
    if (this.alive) this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  withLock = async <T>(name: string, work: () => Promise<T>): Promise<T> => {
    const release = await this.phone.takeLock(name);
    if (!this.alive) release();
    this.heldLocks.add(release);
    try {
      return await this.whileAlive(work);
    } finally {
      this.heldLocks.delete(release);
      release();
    }
  };

  /** Comes to the foreground. */
  wake() {
    this.foreground = true;
    if (this.alive) this.waking.tell();
  }

  hide() {
    this.foreground = false;
    if (this.alive) this.hiding.tell();
  }

  /** With no warning to the app. */
  kill() {
    this.alive = false;
    this.timers.clear();
    this.heldLocks.forEach((release) => release());
    this.phone.running.delete(this);
  }

  /** Lets `count` more storage writes through, and dies in place of the next. */
  killAfterWrites(count: number) {
    this.writesBeforeKill = count;
  }

  get diedWriting() {
    return this.writesBeforeKill < 0;
  }

  /** How long each pending timer has yet to wait. */
  timerWaits() {
    return [...this.timers].map(({ dueAt }) => Math.max(0, dueAt - this.phone.uptime()));
  }

  fireTimers() {
    const due = [...this.timers].filter(({ dueAt }) => dueAt <= this.phone.uptime());
    for (const timer of due.sort((a, b) => a.dueAt - b.dueAt)) {
      if (this.timers.delete(timer)) timer.run();
    }
    return due.length > 0;
  }

  private change(key: string, apply: () => void) {
    if (this.writesBeforeKill-- <= 0) this.kill();
    if (!this.alive) return;
    apply();
    this.writes++;
    for (const other of this.phone.running) {
      if (other !== this) other.setTimer(() => other.otherTabWrites.tell(key), 0);
    }
  }

  private async whileAlive<T>(work: () => T | Promise<T>): Promise<T> {
    if (!this.alive) return never();
    try {
      return await work();
    } finally {
      if (!this.alive) await never();
    }
  }
}
