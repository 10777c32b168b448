import { Trouble } from '@/services/api';
import type { Stop } from '@/services/device';
import { nowOn, type AccountScope } from '../accountStore';
import { syncNoted, type LaneStatus } from './state';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;
const LONGEST_RETRY_AFTER_MS = 3_600_000;

/** Doubles up to a cap; the jitter keeps a team's phones from all returning at once. */
export function backoffMs(failures: number, random: number): number {
  return Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1)) * (0.5 + random / 2);
}

/** Runs one job at a time, and again after each failure, without ever giving up. */
export class Lane {
  private readonly scope: AccountScope;
  private readonly name: 'text' | 'photos';
  private readonly job: () => Promise<void>;
  private running: Promise<void> | null = null;
  private askedAgain = false;
  private stopped = false;
  private cancelRetry: Stop | null = null;
  /** The span for which the server asked to be left alone. */
  private quiet = { from: 0, until: 0 };

  constructor(scope: AccountScope, name: Lane['name'], job: () => Promise<void>) {
    this.scope = scope;
    this.name = name;
    this.job = job;
  }

  /** Resolves, never rejects, once a run that began after this call has ended. */
  run(): Promise<void> {
    this.askedAgain = true;
    this.running ??= Promise.resolve().then(() => this.runWhileAsked());
    return this.running;
  }

  stop(): void {
    this.stopped = true;
    this.cancelRetry?.();
  }

  private async runWhileAsked(): Promise<void> {
    while (this.askedAgain && !this.stopped && !this.isQuiet()) {
      this.askedAgain = false;
      this.cancelRetry?.();
      this.note({ running: true });
      await this.job().then(
        () => this.note({ running: false, trouble: null, failures: 0 }),
        (error: unknown) => this.failed(error),
      );
    }
    this.running = null;
  }

  private isQuiet(): boolean {
    const now = this.scope.device.now();
    return this.quiet.from <= now && now < this.quiet.until;
  }

  private failed(error: unknown): void {
    const { device, store } = this.scope;
    const { kind, message, retryAfterMs } =
      error instanceof Trouble ? error : new Trouble('server', (error as Error).message);
    const failures = store.getState().sync[this.name].failures + 1;
    this.note({ running: false, trouble: { kind, message, at: nowOn(device) }, failures });
    if (this.stopped) return;
    const quietMs = Math.min(retryAfterMs, LONGEST_RETRY_AFTER_MS);
    this.quiet = { from: device.now(), until: device.now() + quietMs };
    this.cancelRetry = device.setTimer(
      () => {
        this.quiet = { from: 0, until: 0 };
        void this.run();
      },
      quietMs + backoffMs(failures, device.random()),
    );
  }

  private note(status: Partial<LaneStatus>): void {
    const { store } = this.scope;
    store.dispatch(syncNoted({ [this.name]: { ...store.getState().sync[this.name], ...status } }));
  }
}
