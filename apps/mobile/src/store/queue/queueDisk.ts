import type { AccountScope } from '../accountStore';
import { decode, encode, readUnder, type Keep } from '../stored';
import type { QueuedWrite } from './write';

function readable(text: string): QueuedWrite | undefined {
  const write = decode<Partial<QueuedWrite> | null>(text);
  const whole = write?.id && write.key && write.at && write.call?.path && write.order !== undefined;
  return whole ? (write as QueuedWrite) : undefined;
}

/**
 * The queue in storage: one key for each write. Storing one is a single small atomic step however
 * many wait, tabs cannot overwrite each other's, and a damaged one takes no other with it.
 */
export class QueueDisk {
  readonly prefix: string;
  private readonly scope: AccountScope;
  private readonly keep: Keep;
  /** Each write's text as this tab last saw it in storage. */
  private seen = new Map<string, string>();
  private readonly unreadable = new Set<string>();

  constructor(scope: AccountScope, keep: Keep) {
    this.scope = scope;
    this.keep = keep;
    this.prefix = `${scope.prefix}queue/`;
  }

  async store(write: QueuedWrite): Promise<boolean> {
    const text = encode(write);
    const stored = await this.keep(this.prefix + write.id, text);
    if (stored) this.seen.set(write.id, text);
    return stored;
  }

  /** If this fails, the next launch sends the writes again, and their keys make that harmless. */
  async erase(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.scope.device.storage.multiRemove(ids.map((id) => this.prefix + id)).then(
      () => ids.forEach((id) => this.seen.delete(id)),
      () => undefined,
    );
  }

  /** False if another tab has attempted, changed or removed the write. */
  async isAsSeen(id: string): Promise<boolean> {
    const text = await this.scope.device.storage.getItem(this.prefix + id).catch(() => null);
    return text === this.seen.get(id);
  }

  /** How storage differs from what this tab last saw. */
  async readNews(): Promise<{ changed: QueuedWrite[]; vanished: string[]; unreadable: number }> {
    const texts = await readUnder(this.scope.device.storage, this.prefix);
    const vanished = [...this.seen.keys()].filter((id) => !texts.has(id));
    const changed: QueuedWrite[] = [];
    for (const [id, text] of texts) {
      if (text === this.seen.get(id)) continue;
      const write = readable(text);
      if (write) changed.push(write);
      else this.unreadable.add(id);
    }
    this.seen = texts;
    return { changed, vanished, unreadable: this.unreadable.size };
  }
}
