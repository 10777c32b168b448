import type { Stop } from '@/services/device';
import type { AccountScope } from '../accountStore';
import { decode, encode, readUnder, type Keep } from '../stored';
import { draftNoted, type DraftStatus } from './state';

/** Counted from the first unsaved keystroke, so that steady typing cannot put it off. */
const SAVE_AFTER_MS = 200;

/** Sets apart, in its key, a draft that was typed while the stored ones could not be read. */
const APART = '#apart-';

/** Text that has been typed but not yet submitted, each draft under a storage key of its own. */
export class Drafts {
  private readonly scope: AccountScope;
  private readonly keep: Keep;
  private readonly prefix: string;
  private readonly values = new Map<string, unknown>();
  private readonly unsaved = new Set<string>();
  private readonly keys = new Map<string, string>();
  private hasRead = false;
  private cancelSave: Stop | null = null;

  constructor(scope: AccountScope, keep: Keep) {
    this.scope = scope;
    this.keep = keep;
    this.prefix = `${scope.prefix}draft/`;
  }

  /**
   * Takes in the stored drafts whose names start so, but for those that it holds already. Of two
   * with one name, the other stays stored until a later load.
   */
  async load(start = ''): Promise<void> {
    for (const [key, text] of await readUnder(this.scope.device.storage, this.prefix)) {
      const [name = key] = key.split(APART);
      const value = decode(text);
      if (value === undefined || !name.startsWith(start) || this.values.has(name)) continue;
      this.values.set(name, value);
      this.keys.set(name, key);
      this.note(name, 'saved');
    }
    if (start === '') this.hasRead = true;
  }

  names(): string[] {
    return [...this.values.keys()];
  }

  get<Value>(name: string): Value | undefined {
    return this.values.get(name) as Value | undefined;
  }

  set(name: string, value: unknown): void {
    this.values.set(name, value);
    this.unsaved.add(name);
    if (this.statusOf(name) === undefined) this.note(name, 'saving');
    this.cancelSave ??= this.scope.device.setTimer(() => void this.flush(), SAVE_AFTER_MS);
  }

  /** Hands every unsaved draft to storage before returning, as a page that is closing needs. */
  async flush(): Promise<void> {
    this.cancelSave?.();
    this.cancelSave = null;
    const names = [...this.unsaved];
    this.unsaved.clear();
    await Promise.all(names.map((name) => this.save(name)));
  }

  async clear(name: string): Promise<void> {
    if (!this.values.delete(name)) return;
    this.unsaved.delete(name);
    this.note(name, null);
    await this.erase(this.keyOf(name));
  }

  private keyOf(name: string): string {
    if (!this.keys.has(name)) {
      this.keys.set(name, this.hasRead ? name : name + APART + this.scope.device.newId());
    }
    return this.prefix + this.keys.get(name);
  }

  private erase(key: string): Promise<void> {
    return this.scope.device.storage.multiRemove([key]).catch(() => undefined);
  }

  private async save(name: string): Promise<void> {
    const value = this.values.get(name);
    const key = this.keyOf(name);
    const stored = await this.keep(key, encode(value));
    // A write that had to make room first may have landed after a removal, or on a newer write.
    if (!this.values.has(name)) return this.erase(key);
    if (!stored || this.values.get(name) !== value) this.unsaved.add(name);
    this.note(name, stored ? 'saved' : 'failed');
  }

  private statusOf(name: string): DraftStatus | undefined {
    return this.scope.store.getState().drafts[name];
  }

  private note(name: string, status: DraftStatus | null): void {
    if (this.statusOf(name) !== status) this.scope.store.dispatch(draftNoted({ name, status }));
  }
}
