import { characterCount, commands, LIMITS, mergeNotes, type InputOf } from '@crm/domain';
import type { Stop } from '@/services/device';
import { nowOn, type AccountScope } from '../accountStore';
import type { Queue } from '../queue/queue';
import { runs, targetOf } from '../queue/write';
import type { Drafts } from './drafts';

const QUEUE_AFTER_IDLE_MS = 1500;
const RETRY_AFTER_MS = 5000;
const NAME_PREFIX = 'notes/';

export const noteDraftName = (visitId: string): string => NAME_PREFIX + visitId;

interface NoteDraft {
  text: string;
  /** The text that this edit began from, as far as the stored queue has it. */
  base: string;
  /** Absent from drafts that version 0.1.0 stored. */
  typedAt?: number;
}

type QueueNotes = (visitId: string, input: InputOf<typeof commands.writeNotes>) => Promise<boolean>;

/**
 * Carries visit notes from the keyboard to the queue. They are a draft from the first keystroke,
 * and the draft goes only once a queued write holds the same text.
 */
export class NoteDrafts {
  private readonly scope: AccountScope;
  private readonly drafts: Drafts;
  private readonly queue: Queue;
  private readonly queueNotes: QueueNotes;
  /** Each draft's text as last queued. Its next write starts there, so it never meets itself. */
  private readonly queued = new Map<string, string>();
  private cancelIdle: Stop | null = null;

  constructor(scope: AccountScope, drafts: Drafts, queue: Queue, queueNotes: QueueNotes) {
    this.scope = scope;
    this.drafts = drafts;
    this.queue = queue;
    this.queueNotes = queueNotes;
  }

  /** What has been typed for a visit and is not yet part of its record. */
  textOf(visitId: string): string | undefined {
    return this.draftOf(visitId)?.text;
  }

  /** `before` is what the editor held before this keystroke. */
  type(visitId: string, text: string, before: string): void {
    const base = this.draftOf(visitId)?.base ?? before;
    const typedAt = this.scope.device.now();
    this.drafts.set(noteDraftName(visitId), { text, base, typedAt } satisfies NoteDraft);
    this.commitAfter(QUEUE_AFTER_IDLE_MS);
  }

  /** Stores every draft and queues the notes, at once: on blur, back, check-out and hiding. */
  async commit(): Promise<void> {
    this.cancelIdle?.();
    this.cancelIdle = null;
    await Promise.all([this.drafts.flush(), ...this.visitIds().map((id) => this.enqueue(id))]);
  }

  /** Queues the drafts that a killed app left behind. */
  recover(): Promise<void> {
    for (const visitId of this.visitIds()) {
      const last = this.queue.writes.findLast(
        (write) =>
          targetOf(write) === visitId && !write.refused && runs(write, commands.writeNotes),
      );
      if (!last) continue;
      const notes = last.call.body?.notes as string;
      const { text, base, typedAt = Infinity } = this.draftOf(visitId)!;
      const queuedAt = Date.parse(last.at);
      this.queued.set(visitId, notes);
      if (text === notes || typedAt >= queuedAt) continue;
      // Other text, queued after the draft was typed, is not in it.
      const merged = { text: mergeNotes(base, notes, text), base: notes, typedAt: queuedAt };
      this.drafts.set(noteDraftName(visitId), merged satisfies NoteDraft);
    }
    return this.commit();
  }

  /** Queues what a crashed browser tab left behind, before typing here can overwrite it. */
  async adoptOrphans(): Promise<void> {
    await this.drafts.load(NAME_PREFIX);
    await this.commit();
  }

  visitIds(): string[] {
    const names = this.drafts.names().filter((name) => name.startsWith(NAME_PREFIX));
    return names.map((name) => name.slice(NAME_PREFIX.length));
  }

  private commitAfter(ms: number): void {
    this.cancelIdle?.();
    this.cancelIdle = this.scope.device.setTimer(() => void this.commit(), ms);
  }

  private draftOf(visitId: string): NoteDraft | undefined {
    return this.drafts.get(noteDraftName(visitId));
  }

  private async enqueue(visitId: string): Promise<void> {
    const draft = this.draftOf(visitId);
    // Text past the limit is never cut: it stays a draft until the rep shortens it.
    if (!draft || characterCount(draft.text) > LIMITS.notes) return;
    const notes = draft.text;
    const baseNotes = this.queued.get(visitId) ?? draft.base;
    this.queued.set(visitId, notes);
    const stored = await (notes === baseNotes
      ? this.queue.flush()
      : this.queueNotes(visitId, { notes, baseNotes, editedAt: nowOn(this.scope.device) }));
    const latest = this.draftOf(visitId);
    // Room may be made, or the server may take the write, with no further keystroke to notice it.
    if (!stored && !this.cancelIdle) this.commitAfter(RETRY_AFTER_MS);
    if (!stored || !latest || this.queued.get(visitId) !== notes) return;
    if (latest.text === notes) {
      this.queued.delete(visitId);
      await this.drafts.clear(noteDraftName(visitId));
    } else {
      this.drafts.set(noteDraftName(visitId), { ...latest, base: notes } satisfies NoteDraft);
      await this.drafts.flush();
    }
  }
}
