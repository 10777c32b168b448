import { resolveCall } from '@crm/domain';
import type { AccountScope } from '../accountStore';
import { decode, encode, readUnder, type Keep } from '../stored';
import { isUpload, type QueuedWrite } from './write';

function readable(text: string): QueuedWrite | undefined {
  const write = decode<QueuedWrite | null>(text);
  if (!write?.id || !write.key || !write.at || typeof write.order !== 'number') return undefined;
  try {
    return isUpload(write) || resolveCall(write.call) ? write : undefined;
  } catch {
    return undefined;
  }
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
  private readonly unerased = new Set<string>();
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

  /**
   * Also erases what earlier calls could not. Should the app close first, the next launch sends
   * those writes again, and their keys make that harmless.
   */
  async erase(ids: readonly string[] = []): Promise<boolean> {
    for (const id of ids) this.unerased.add(id);
    if (this.unerased.size === 0) return true;
    try {
      await this.scope.device.storage.multiRemove([...this.unerased].map((id) => this.prefix + id));
    } catch {
      return false;
    }
    for (const id of this.unerased) this.seen.delete(id);
    this.unerased.clear();
    return true;
  }

  get hasUnerased(): boolean {
    return this.unerased.size > 0;
  }

  holds(id: string): boolean {
    return this.seen.has(id);
  }

  /** False if another tab has attempted, changed or removed the write. */
  async isAsSeen(id: string): Promise<boolean> {
    const text = await this.scope.device.storage.getItem(this.prefix + id).catch(() => null);
    return text === this.seen.get(id);
  }

  /** How storage differs from what this tab last saw. */
  async readNews(): Promise<{ changed: QueuedWrite[]; vanished: string[]; unreadable: number }> {
    const texts = await readUnder(this.scope.device.storage, this.prefix).catch(() => {
      throw new Error('The work that waits on this phone could not be read from its storage');
    });
    const vanished = [...this.seen.keys()].filter((id) => !texts.has(id));
    const changed: QueuedWrite[] = [];
    for (const [id, text] of texts) {
      if (text === this.seen.get(id)) continue;
      this.unerased.delete(id);
      const write = readable(text);
      if (write) changed.push(write);
      else this.unreadable.add(id);
    }
    this.seen = texts;
    return { changed, vanished, unreadable: this.unreadable.size };
  }
}
