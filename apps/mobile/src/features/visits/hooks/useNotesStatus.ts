import { commands } from '@crm/domain';
import { noteDraftName, runs, targetOf, useAccountState, type AccountState } from '@/store';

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

export function useNotesStatus(visitId: string): NotesStatus {
  return useAccountState((state) => notesStatusIn(state, visitId));
}
