/** Android's AsyncStorage holds this much in all. */
export const DISK_BYTES = 6 * 1024 * 1024;
/** Android stores a larger value, but then fails every read that includes it. */
export const READABLE_BYTES = 2 * 1024 * 1024;

const bytesOf = (key: string, value?: string) =>
  value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);

/** A phone's key-value storage, with Android's limits. It outlives the app. */
export class Disk {
  capacity = DISK_BYTES;
  used = 0;
  /** Set to make chosen writes (and removals), or chosen reads, fail. */
  failsWrite: ((key: string) => boolean) | null = null;
  failsRead: ((key: string) => boolean) | null = null;
  private readonly values = new Map<string, string>();

  /** The keys that contain `part`, such as `/queue/`. */
  keys(part = '') {
    return [...this.values.keys()].filter((key) => key.includes(part));
  }

  /** All that is stored under keys that contain `part`, whatever is set to fail. */
  dump(part = ''): Record<string, string> {
    return Object.fromEntries([...this.values].filter(([key]) => key.includes(part)));
  }

  read(key: string) {
    const value = this.values.get(key);
    if (this.failsRead?.(key)) throw new Error('disk I/O error');
    if (bytesOf('', value) > READABLE_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return value ?? null;
  }

  write(key: string, value: string) {
    if (this.failsWrite?.(key)) throw new Error('disk I/O error');
    const growth = bytesOf(key, value) - bytesOf(key, this.values.get(key));
    if (growth > 0 && this.used + growth > this.capacity) throw new Error('disk is full');
    this.used += growth;
    this.values.set(key, value);
  }

  remove(key: string) {
    if (this.failsWrite?.(key)) throw new Error('disk I/O error');
    this.used -= bytesOf(key, this.values.get(key));
    this.values.delete(key);
  }

  /** Takes up all the room that is left but `spareBytes`, as other data would. */
  fill(spareBytes = 0) {
    this.capacity = this.used + spareBytes;
  }
}
