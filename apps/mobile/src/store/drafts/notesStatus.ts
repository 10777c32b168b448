import { commands } from '@crm/domain';
import type { AccountState } from '../accountStore';
import { runs, targetOf } from '../queue/write';
import { noteDraftName } from './noteDrafts';

export type NotesStatus = 'saving' | 'saved' | 'failed' | 'not_sent' | 'unsynced' | 'synced';

/** How far a visit's notes have got. Where parts of them differ, the part that is furthest behind. */
export function notesStatusIn(state: AccountState, visitId: string): NotesStatus {
  const draft = state.drafts[noteDraftName(visitId)];
  const writes = state.records.queue.filter(
    (write) => targetOf(write) === visitId && !write.settled && runs(write, commands.writeNotes),
  );
  if (draft === 'failed') return draft;
  if (writes.some((write) => write.refused)) return 'not_sent';
  return draft ?? (writes.length > 0 ? 'unsynced' : 'synced');
}
