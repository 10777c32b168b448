import { LIMITS } from './limits';
import type { VisitNote } from './protocol';
import type { Visit } from './records';

type NotedVisit = Pick<
  Visit,
  'id' | 'customerId' | 'repId' | 'notes' | 'checkInAt' | 'scheduledAt' | 'outcome'
>;

export function noteOf(visit: NotedVisit): VisitNote {
  return {
    id: visit.id,
    customerId: visit.customerId,
    authorId: visit.repId,
    text: visit.notes,
    at: visit.checkInAt ?? visit.scheduledAt,
    outcome: visit.outcome,
  };
}

/** The non-empty notes, newest first. */
export function noteHistory(notes: VisitNote[]): VisitNote[] {
  return notes
    .filter((note) => note.text.trim() !== '')
    .sort((a, b) => (a.at + a.id < b.at + b.id ? 1 : -1));
}

export function lastNotes(notes: VisitNote[]): VisitNote[] {
  return noteHistory(notes).slice(0, LIMITS.recentNotes);
}
