import { setImmediate } from 'node:timers/promises';

const TURN_MS = 15;

/** Cuts long work into turns, between which other requests are served. */
export class Turn {
  private endsAt = performance.now() + TURN_MS;

  get isOver(): boolean {
    return performance.now() > this.endsAt;
  }

  restart(): void {
    this.endsAt = performance.now() + TURN_MS;
  }

  async next(): Promise<void> {
    await setImmediate();
    this.restart();
  }
}
