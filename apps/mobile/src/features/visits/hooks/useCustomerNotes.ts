import { noteHistory, noteOf, type VisitNote } from '@crm/domain';
import { useMemo } from 'react';
import { useRecord, useRecordsWhere } from '@/store';

/**
 * A customer's notes, newest first: those `fetched`, under the last few that each sync brings,
 * under those of the visits on this phone, which may not have been sent yet.
 */
export function useCustomerNotes(
  customerId: string,
  { fetched, except }: { fetched?: VisitNote[]; except?: string } = {},
): VisitNote[] {
  const recent = useRecord('recentNotes', customerId)?.notes;
  const visits = useRecordsWhere(
    'visits',
    (visit) => visit.customerId === customerId && visit.id !== except,
  );
  return useMemo(() => {
    const all = [...(fetched ?? []), ...(recent ?? []), ...visits.map(noteOf)];
    const latest = new Map(all.map((note) => [note.id, note]));
    return noteHistory([...latest.values()].filter(({ id }) => id !== except));
  }, [fetched, recent, visits, except]);
}
